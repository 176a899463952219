import { isDeepStrictEqual } from 'node:util';
import { selectRecords } from '@leadlark/mobile/src/sync/recordSelectors.js';
import { selectUnsyncedCount } from '@leadlark/mobile/src/sync/syncSelectors.js';
import { readDeviceStorage } from '../devices/storedRows.js';
import { filterVisibleRows, findRow } from './serverRows.js';

function compareRows(location, actualRows, expectedRows) {
  const violations = [];
  for (const expectedRow of expectedRows) {
    if (!findRow(actualRows, expectedRow.id)) {
      violations.push({ kind: 'missing_row', message: `${location} lacks ${expectedRow.id}` });
    }
  }
  for (const row of actualRows) {
    const expectedRow = findRow(expectedRows, row.id);
    const message = `${location} has ${JSON.stringify(row)}`;
    if (!expectedRow) {
      violations.push({ kind: 'row_outside_scope', message });
    } else if (findRow(actualRows, row.id) !== row) {
      violations.push({ kind: 'duplicate_row', message });
    } else if (!isDeepStrictEqual(row, { ...row, ...expectedRow })) {
      violations.push({ kind: 'stale_row', message });
    }
  }
  return violations;
}

/** Compares what device has stored, and what its screens show, with the rows in its user's scope. */
export async function checkDevice(device, serverRows) {
  const { displayName, userId } = device.member;
  const { rows: storedRows } = await readDeviceStorage(device);
  const shownRecords = device.select(selectRecords);
  const violations = [];
  for (const [entity, expectedRows] of Object.entries(filterVisibleRows(serverRows, userId))) {
    const location = `${displayName}'s ${entity}`;
    violations.push(...compareRows(`${location} storage`, storedRows[entity], expectedRows));
    if (shownRecords[entity]) {
      const shownRows = [...shownRecords[entity].values()];
      violations.push(...compareRows(`${location} state`, shownRows, expectedRows));
    }
  }
  if (device.select(selectUnsyncedCount) > 0) {
    violations.push({ kind: 'unsynced_change', message: `${displayName} has unsynced changes` });
  }
  return violations;
}
