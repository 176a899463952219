import { MAX_ID_LIST_LENGTH } from '@leadlark/domain/limits';
import { changeLeadStatus } from '@leadlark/domain/leadStatus';
import { chooseAssignee, isActiveUser } from './leadDistribution.js';
import { createEditor } from './serverEdits.js';

/** Returns a function from the name of a tag or category to its id. It creates missing records. */
function createNameResolver(workingSet, applyEdit, entity) {
  const records = workingSet.listRecords(entity).filter(record => !record.deleted);
  const idsByName = new Map(records.map(record => [record.name.toLowerCase(), record.id]));

  return function resolveName(name) {
    const key = name.toLowerCase();
    if (!idsByName.has(key)) {
      idsByName.set(key, applyEdit({ entity, payload: { name } }).id);
    }
    return idsByName.get(key);
  };
}

/** Adds the rows' leads and follow-ups to workingSet. Returns the new round-robin position. */
export function createImportedLeads(write, workingSet, { leadImport, rows }) {
  const { actor, assigneeIds, tagIds } = leadImport.settings;
  const applyEdit = createEditor(write, workingSet, actor);
  // The parser has authorized the names. An agent's can be missing only if deleted since then.
  const applyManagerEdit = createEditor(write, workingSet, { ...actor, role: 'manager' });
  const resolveTagName = createNameResolver(workingSet, applyManagerEdit, 'tag');
  const resolveCategoryName = createNameResolver(workingSet, applyManagerEdit, 'category');
  const memberships = workingSet.listRecords('membership');
  let { distributedCount } = leadImport;

  function resolveAssigneeId({ assigneeId }) {
    if (isActiveUser(memberships, assigneeId)) {
      return assigneeId;
    }
    distributedCount += 1;
    return chooseAssignee(memberships, assigneeIds, distributedCount - 1);
  }

  for (const row of rows) {
    const { tagNames, categoryName, createdAt, convertedAt, nextFollowUpAt, ...values } = row.lead;
    const payload = {
      ...values,
      assigneeId: resolveAssigneeId(row.lead),
      categoryId: categoryName === null ? null : resolveCategoryName(categoryName),
      tagIds: [...tagIds, ...tagNames.map(resolveTagName)].slice(0, MAX_ID_LIST_LENGTH),
      updatedAt: createdAt ?? write.now,
    };
    const lead = applyEdit({ entity: 'lead', payload });
    if (convertedAt) {
      workingSet.saveRecord('lead', changeLeadStatus(lead, 'converted', convertedAt));
    }
    if (nextFollowUpAt) {
      // As part of a bulk action, the follow-up reminds only the lead's assignee.
      const bulk = { id: leadImport.id, itemCount: leadImport.rowCount };
      applyEdit({ entity: 'followUp', payload: { leadId: lead.id, dueAt: nextFollowUpAt }, bulk });
    }
  }
  return distributedCount;
}
