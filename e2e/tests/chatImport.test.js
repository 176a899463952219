import { expect, test } from '../support/fixtures.js';
import { chooseFile, getHeading } from '../support/importScreens.js';
import { getButton, getVisibleText, openLeadLink } from '../support/leadScreens.js';

const CHAT_LINES = [
  '13/04/26, 10:05 am - Priya: Price for 3 kW?',
  '13/04/26, 10:07 am - Acme: About 1.9 lakh',
];

async function openMessageLog({ api, openDevice }) {
  const owner = await api.createOwner();
  const lead = await api.createLead(owner);
  const device = await openDevice({ user: owner });
  await openLeadLink(device, lead);
  await device.page.getByRole('tab', { name: 'Messages' }).click();
  return { owner, device };
}

async function importChat(device, lines) {
  await getButton(device.page, 'Import chat').click();
  await chooseFile(device, 'WhatsApp Chat with Priya.txt', lines.join('\n'));
  await device.page.getByRole('radio', { name: 'Acme' }).click();
  await getButton(device.page, 'Import messages').click();
}

test('imports a chat with its directions and original times', async ({ api, openDevice }) => {
  const { owner, device } = await openMessageLog({ api, openDevice });

  await importChat(device, CHAT_LINES);

  await getButton(device.page, 'View messages').click();
  await expect(getVisibleText(device.page, 'Price for 3 kW?')).toBeVisible();
  const { message } = await api.pullRecords(owner);
  expect(message.map(({ at, direction, body }) => [at, direction, body]).sort()).toEqual([
    ['2026-04-13T04:35:00.000Z', 'in', 'Price for 3 kW?'],
    ['2026-04-13T04:37:00.000Z', 'out', 'About 1.9 lakh'],
  ]);
});

test('the same chat with two more messages adds only those', async ({ api, openDevice }) => {
  const { owner, device } = await openMessageLog({ api, openDevice });
  await importChat(device, CHAT_LINES);
  await getButton(device.page, 'View messages').click();

  await importChat(device, [
    ...CHAT_LINES,
    '14/04/26, 9:00 am - Priya: Can you visit?',
    '14/04/26, 9:02 am - Acme: Yes, on Saturday',
  ]);

  await expect(getHeading(device.page, '2 messages added')).toBeVisible();
  expect((await api.pullRecords(owner)).message).toHaveLength(4);
});
