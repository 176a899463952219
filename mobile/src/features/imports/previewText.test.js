import { describeDuplicate, listPreviewNotices } from './previewText.js';
import { buildImportPreview } from './testing/importFactories.js';

test.each([
  [{ rowNumber: 2, name: 'Meera' }, 'Same number as Meera in row 2'],
  [{ name: 'Meera', assigneeDisplayName: 'Ravi' }, 'Same number as the lead Meera'],
  [{ name: null, assigneeDisplayName: 'Ravi' }, 'Same number as a lead of Ravi'],
  [{ name: null, assigneeDisplayName: null }, 'Same number as an unassigned lead'],
])('describes the duplicate %j', (duplicate, expectedText) => {
  expect(describeDuplicate(duplicate)).toBe(expectedText);
});

test('lists at most five new tags', () => {
  const preview = buildImportPreview({ newTagNames: ['A', 'B', 'C', 'D', 'E', 'F', 'G'] });

  expect(listPreviewNotices(preview)).toEqual([
    { label: 'Creates 7 tags', description: 'A, B, C, D, E and 2 more' },
  ]);
});
