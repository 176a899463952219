import { waitUntil } from './waitUntil.js';

export async function requestResetToken(server, { email }) {
  const { sentMessages } = server.mailer;
  const previousCount = sentMessages.length;
  await server.request('POST', '/auth/reset').send({ email }).expect(202);
  const message = await waitUntil(() =>
    sentMessages.slice(previousCount).find(({ to }) => to === email),
  );
  return message.text.match(/token=([\w-]+)/)[1];
}

export function submitForm(server, path, fields) {
  return server.request('POST', path).type('form').send(fields);
}
