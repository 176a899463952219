import { randomUUID } from 'node:crypto';

/** Registers a new token. Returns the installation: the account with `pushToken`. */
export async function registerInstallation(server, account, pushToken = randomUUID()) {
  await server.request('POST', '/push-tokens', account).send({ token: pushToken }).expect(204);
  return { ...account, pushToken };
}

export function requestMessages(server, installation) {
  return server.request('GET', `/push-tokens/${installation.pushToken}/messages`, installation);
}

export async function readMessages(server, installation) {
  const { body } = await requestMessages(server, installation).expect(200);
  return body.messages;
}

export async function acknowledgeMessages(server, installation, messages) {
  await server
    .request('POST', `/push-tokens/${installation.pushToken}/acknowledgements`, installation)
    .send({ messageIds: messages.map(message => message.id) })
    .expect(204);
}

export function changeSettings(server, account, changes) {
  return server.request('PATCH', '/notification-settings', account).send(changes);
}
