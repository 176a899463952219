import { saveChanges } from '../../sync/outboxThunks.js';

/** The argument comes from planLeadMerge. */
export function mergeLeads({ source, target, values }) {
  return saveChanges([
    { entity: 'lead', id: target.id, values, original: target },
    { entity: 'lead', op: 'merge', id: source.id, values: { mergedIntoId: target.id } },
  ]);
}

function saveDistinctLeadIds(leads) {
  return saveChanges(
    leads.map(({ id, distinctLeadIds }) => ({ entity: 'lead', id, values: { distinctLeadIds } })),
  );
}

export function markLeadsDistinct([first, second]) {
  return saveDistinctLeadIds([
    { id: first.id, distinctLeadIds: [...first.distinctLeadIds, second.id] },
    { id: second.id, distinctLeadIds: [...second.distinctLeadIds, first.id] },
  ]);
}

/** originalLeads is the pair that was passed to markLeadsDistinct. */
export function unmarkLeadsDistinct(originalLeads) {
  return saveDistinctLeadIds(originalLeads);
}
