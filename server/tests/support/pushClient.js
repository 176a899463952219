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

export async function listAlertTitles(server, member) {
  const { rows } = await server.pool.query(
    'SELECT title FROM inbox_messages WHERE user_id = $1 ORDER BY created_at',
    [member.userId],
  );
  return rows.map(row => row.title);
}
