import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { selectUnloggedMessages } from '../../src/imports/loggedMessages.js';

function buildMessage(time, body, direction = 'out') {
  return { direction, body, at: `2026-04-13T${time}:00.000Z` };
}

test('matches a message that was logged four minutes after it was sent', () => {
  const messages = selectUnloggedMessages(
    [buildMessage('10:00', 'Hi')],
    [buildMessage('10:04', 'Hi')],
  );

  assert.deepEqual(messages, []);
});

test('matches one logged message with the closer of two equal messages', () => {
  const chatMessages = [buildMessage('10:00', 'ok'), buildMessage('10:05', 'ok')];

  const messages = selectUnloggedMessages(chatMessages, [buildMessage('10:05', 'ok')]);

  assert.deepEqual(messages, [buildMessage('10:00', 'ok')]);
});

test('does not match equal text in the other direction', () => {
  const messages = selectUnloggedMessages(
    [buildMessage('10:00', 'ok', 'in')],
    [buildMessage('10:00', 'ok')],
  );

  assert.equal(messages.length, 1);
});

test('does not match a short text that was repeated hours later', () => {
  const messages = selectUnloggedMessages(
    [buildMessage('15:00', 'ok')],
    [buildMessage('10:00', 'ok')],
  );

  assert.equal(messages.length, 1);
});

test('matches a long reply that was pasted hours later with other spacing', () => {
  const chatMessage = buildMessage('10:00', 'Roof size: 400 sq ft\nFacing south', 'in');
  const loggedMessage = buildMessage('15:00', 'Roof size: 400 sq ft Facing south ', 'in');

  assert.deepEqual(selectUnloggedMessages([chatMessage], [loggedMessage]), []);
});

test('selects nothing once the selected messages are logged', () => {
  const messagesArbitrary = fc.array(
    fc
      .tuple(fc.integer({ min: 10, max: 59 }), fc.constantFrom('ok', 'yes'))
      .map(([minute, body]) => buildMessage(`10:${minute}`, body)),
  );

  fc.assert(
    fc.property(messagesArbitrary, messagesArbitrary, (chatMessages, loggedMessages) => {
      const addedMessages = selectUnloggedMessages(chatMessages, loggedMessages);

      assert.deepEqual(
        selectUnloggedMessages(chatMessages, [...loggedMessages, ...addedMessages]),
        [],
      );
    }),
    { seed: 20260413, numRuns: 1000 },
  );
});
