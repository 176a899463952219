import {
  countImportedSamePhoneRows,
  getColumnTarget,
  IGNORED_TARGET,
  listMissingFields,
  setColumnTarget,
  setValueMapping,
  UNMAPPED_TARGET,
} from './importOptions.js';
import { buildImportPreview, buildMapping } from './testing/importFactories.js';

test('unmaps the previous column of a field that moves to another column', () => {
  const preview = buildImportPreview();

  const options = setColumnTarget(preview, {}, { columnIndex: 2, target: 'name' });

  const targets = [0, 1, 2].map(index => getColumnTarget(preview, options, index));
  expect(targets).toEqual(['unmapped', 'phone', 'name']);
});

test('sends null for the field of an ignored column', () => {
  const options = setColumnTarget(
    buildImportPreview(),
    {},
    { columnIndex: 0, target: IGNORED_TARGET },
  );

  expect(options).toMatchObject({ mapping: { name: null }, ignoredColumns: [0] });
});

test('stops ignoring a column that is added to the notes', () => {
  const preview = buildImportPreview({ ignoredColumns: [2] });

  const options = setColumnTarget(preview, {}, { columnIndex: 2, target: UNMAPPED_TARGET });

  expect(options.ignoredColumns).toEqual([]);
});

test('clears the chosen date order of a field that moves to another column', () => {
  const dateOrders = { createdAt: 'month_first', convertedAt: 'month_first' };

  const options = setColumnTarget(
    buildImportPreview(),
    { dateOrders },
    { columnIndex: 2, target: 'createdAt' },
  );

  expect(options.dateOrders).toEqual({ convertedAt: 'month_first' });
});

test('replaces an earlier choice for the same text', () => {
  const valueMappings = { status: [{ text: 'Callback', value: 'new' }] };

  const options = setValueMapping(
    { valueMappings },
    { field: 'status', text: 'Callback', value: 'contacted' },
  );

  expect(options.valueMappings).toEqual({ status: [{ text: 'Callback', value: 'contacted' }] });
});

test.each([
  [{ name: null, firstName: 0 }, []],
  [{ name: null, phone: null }, ['name', 'phone']],
])('lists the required fields that the mapping %j lacks', (overrides, expectedFields) => {
  expect(listMissingFields(buildMapping(overrides))).toEqual(expectedFields);
});

test.each([
  ['skip', [2], 1],
  ['import', [2], 599],
  ['skip', [9], 0],
])(
  'counts the same-phone rows to import for %s except %j',
  (samePhoneAction, samePhoneExceptions, expectedCount) => {
    const preview = { samePhoneCount: 600, samePhoneRows: [{ rowNumber: 2 }, { rowNumber: 3 }] };

    expect(countImportedSamePhoneRows(preview, { samePhoneAction, samePhoneExceptions })).toBe(
      expectedCount,
    );
  },
);
