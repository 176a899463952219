import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildBoardColumns } from './boardColumns.js';
import { buildLead } from './testing/recordFactories.js';

test('counts and sums the leads of every status', () => {
  const leads = [
    buildLead({ value: '1000.50' }),
    buildLead({ value: '250.00' }),
    buildLead({ value: null }),
    buildLead({ status: 'lost', value: '99.00' }),
  ];

  const columns = buildBoardColumns(leads, []);

  assert.deepEqual(
    columns.map(column => [column.status, column.leads.length, column.totalValue]),
    [
      ['new', 3, 1250.5],
      ['contacted', 0, 0],
      ['qualified', 0, 0],
      ['proposal', 0, 0],
      ['converted', 0, 0],
      ['lost', 1, 99],
    ],
  );
});

test('has only the filtered statuses, in pipeline order', () => {
  const statuses = buildBoardColumns([], ['proposal', 'new']).map(column => column.status);

  assert.deepEqual(statuses, ['new', 'proposal']);
});
