import { describeUnknownPlaceholders, insertPlaceholder } from './templateEditing.js';

test.each([
  ['appends without a selection', 'Hi ', null, 'Hi {name}'],
  ['adds a space after a word', 'नमस्ते', null, 'नमस्ते {name}'],
  ['inserts at the cursor', 'Hi !', { start: 3, end: 3 }, 'Hi {name}!'],
  ['replaces the selected text', 'Hi there!', { start: 3, end: 8 }, 'Hi {name}!'],
])('insertPlaceholder %s', (title, body, selection, expectedBody) => {
  expect(insertPlaceholder(body, selection, 'name').body).toBe(expectedBody);
});

test('insertPlaceholder moves the selection behind the placeholder', () => {
  expect(insertPlaceholder('Hi !', { start: 3, end: 3 }, 'name').selection).toEqual({
    start: 9,
    end: 9,
  });
});

test('has no warning for known placeholders', () => {
  expect(describeUnknownPlaceholders('Hi {name}')).toBeNull();
});

test('names every unknown placeholder', () => {
  expect(describeUnknownPlaceholders('{nmae} {name} {price}')).toBe(
    '{nmae}, {price} are not placeholders, so they will be sent as typed.',
  );
});
