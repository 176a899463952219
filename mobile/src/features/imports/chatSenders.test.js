import { detectOwnSender } from './chatSenders.js';

const context = {
  displayName: 'Asha Verma',
  lead: { name: 'Priya Sharma', phone: '+919800000001' },
  defaultCountry: 'IN',
};

test.each([
  [['priya sharma', 'Acme'], 'Acme'],
  [['Acme', '+91 98000 00001'], 'Acme'],
  [['Priya', 'Asha Verma', 'Dev'], 'Asha Verma'],
  [['Priya', 'Acme'], undefined],
  [['Priya'], undefined],
])('among the senders %j, detects %s as the user', (senderNames, expectedSender) => {
  expect(detectOwnSender(senderNames, context)).toBe(expectedSender);
});
