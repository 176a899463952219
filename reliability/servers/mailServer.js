import { once } from 'node:events';
import { createServer } from 'node:net';
import { startMailReceiver } from '@leadlark/dev/backend/mailReceiver.js';

/** Accepts connections and never greets, which holds a job in the middle of sending. */
async function startUnresponsiveListener(port) {
  const sockets = [];
  const server = createServer(socket => sockets.push(socket.on('error', () => {})));
  await once(server.listen(port, '127.0.0.1'), 'listening');

  async function close() {
    server.close();
    sockets.forEach(socket => socket.destroy());
    await once(server, 'close');
  }

  return { hasConnection: () => sockets.length > 0, close };
}

/** An SMTP receiver that can stop or hang, and then resume on the same port. */
export async function startMailServer() {
  let listener = await startMailReceiver();
  const receivers = [listener];
  const { url } = listener;
  const port = Number(new URL(url).port);

  async function stop() {
    await listener?.close();
    listener = null;
  }

  return {
    url,
    stop,
    /** Returns `{ hasConnection }`. */
    async hang() {
      await stop();
      listener = await startUnresponsiveListener(port);
      return listener;
    },
    async resume() {
      await stop();
      listener = await startMailReceiver({ port });
      receivers.push(listener);
    },
    listRecipients: () => receivers.flatMap(receiver => receiver.messages).map(({ to }) => to),
  };
}
