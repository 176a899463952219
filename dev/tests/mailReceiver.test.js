import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSmtpMailer } from '@leadlark/server/mail/createSmtpMailer';
import { startMailReceiver } from '../backend/mailReceiver.js';

test('stores the decoded message that the SMTP mailer sends', async testContext => {
  const receiver = await startMailReceiver();
  testContext.after(receiver.close);
  const mailer = createSmtpMailer({ smtpUrl: receiver.url, mailFrom: 'leadlark@example.com' });

  await mailer.sendMail({ to: 'asha@example.com', subject: 'Quote', text: '₹2,50,000\n' });

  assert.deepEqual(receiver.messages, [
    { to: 'asha@example.com', subject: 'Quote', text: '₹2,50,000\n' },
  ]);
});
