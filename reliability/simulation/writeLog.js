// The simulation's own record of what users saved. A write is one field of one saved change:
// `{ author, itemId, entity, recordId, field, value, previousValue, savedAt }`.
import { selectOutboxEntries } from '@leadlark/mobile/src/sync/recordSelectors.js';

const VALUES_BY_OPERATION = { delete: { deleted: true }, restore: { deleted: false } };

function getWrittenValues({ op, values }, previousRecord) {
  if (previousRecord) {
    return VALUES_BY_OPERATION[op] ?? values;
  }
  // The server chooses a new lead's assignee by the author's role on arrival.
  const { assigneeId, ...createdValues } = values;
  return createdValues;
}

export function describeWrite({ author, entity, recordId, field, value }) {
  return `${author} set ${field} of ${entity} ${recordId} to ${JSON.stringify(value)}`;
}

/** records are those that the device showed before the changes. */
export function logSavedChanges(simulation, device, { changes, records }) {
  const entries = device.select(selectOutboxEntries);
  for (const change of changes) {
    const previousRecord = records[change.entity]?.get(change.id);
    for (const [field, value] of Object.entries(getWrittenValues(change, previousRecord))) {
      const write = {
        author: device.member.displayName,
        itemId: entries.findLast(entry => entry.item.payload.id === change.id)?.id,
        entity: change.entity,
        recordId: change.id,
        field,
        value,
        previousValue: previousRecord?.[field],
        savedAt: new Date().toISOString(),
      };
      simulation.writes.push(write);
      simulation.trace.push(`  ${describeWrite(write)}`);
    }
  }
}
