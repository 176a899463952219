import { buildLead } from '@leadlark/domain/testing/recordFactories';
import { screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../../../dev/fakes/inMemoryServer.js';
import { ROUTES } from '../../../navigation/routeNames.js';
import { renderApp } from '../../../testing/renderApp.jsx';
import { pressButton, pressControl } from '../../../testing/screenActions.js';

function buildPreviewResponse(senderNames) {
  const body = {
    senders: senderNames.map(name => ({ name, messageCount: 1 })),
    messageCount: senderNames.length,
    omittedCount: 0,
    firstMessageAt: '2026-04-13T04:30:00.000Z',
    lastMessageAt: '2026-04-14T04:30:00.000Z',
    lastMessages: [],
    dateOrder: 'day_first',
    isDateOrderAmbiguous: false,
  };
  return { body };
}

async function pickChatFile(previewResponse) {
  const lead = buildLead();
  const route = { name: ROUTES.chatImport, params: { leadId: lead.id } };
  const { server, controls } = await renderApp({ records: { lead: [lead] }, route });
  server.registerHandler(`POST /leads/${lead.id}/chat-imports/preview`, () => previewResponse);
  controls.setNextPickedFile({ name: 'chat.txt', content: 'chat' });
  await pressButton('Choose file');
}

test('disables the import until a sender is chosen', async () => {
  await pickChatFile(buildPreviewResponse(['Acme', 'Dev']));

  expect(screen.getByRole('button', { name: 'Import messages' })).toBeDisabled();
});

test('also requires the lead in a group chat', async () => {
  await pickChatFile(buildPreviewResponse(['Acme', 'Dev', 'Meera']));

  await pressControl('radio', 'Acme');

  expect(screen.getByText('Which sender is the lead?')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import messages' })).toBeDisabled();
});

test('reports a file without messages', async () => {
  await pickChatFile(buildErrorResponse(422, 'chat_has_no_messages'));

  expect(screen.getByText(/^This file has no WhatsApp messages/)).toBeOnTheScreen();
});
