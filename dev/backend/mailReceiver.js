import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server on 127.0.0.1 that stores each message in `messages` and relays none. */
export async function startMailReceiver({ port = 0 } = {}) {
  const messages = [];

  async function storeMessage(stream, session) {
    const { subject, text = '' } = await simpleParser(stream);
    const to = session.envelope.rcptTo.map(({ address }) => address).join(', ');
    messages.push({ to, subject, text });
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1000,
    onData(stream, session, callback) {
      storeMessage(stream, session).then(() => callback(), callback);
    },
  });
  await new Promise((resolve, reject) => {
    smtpServer.on('error', reject);
    smtpServer.listen(port, '127.0.0.1', resolve);
  });

  return {
    url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    messages,
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
