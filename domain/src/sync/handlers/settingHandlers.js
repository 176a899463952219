// Settings are the records that belong to no lead: categories, tags, templates, saved views and the
// organization itself.
import { reportConflicts } from '../activities.js';
import { applyFieldValues, resolveFieldConflicts } from '../fieldConflicts.js';
import { OutboxItemError } from '../OutboxItemError.js';
import { assertCreatable } from '../validateOutboxItem.js';
import { assertManager, requireRecord } from './leadAccess.js';

function assertEditable(workingSet, item, actor) {
  if (item.entity !== 'savedView') {
    assertManager(actor, `edit entity ${item.entity}`);
    return;
  }
  const savedView = workingSet.getRecord('savedView', item.recordId);
  if (savedView && savedView.userId !== actor.userId) {
    throw new OutboxItemError('forbidden', `savedView ${item.recordId} belongs to another user`);
  }
}

function createSetting(workingSet, item, context) {
  assertCreatable(item);
  const defaultsByEntity = {
    category: { color: 'violet' },
    tag: { mergedIntoId: null },
    savedView: { userId: context.actor.userId },
  };
  const emptyRecord = {
    id: item.recordId,
    orgId: context.orgId,
    deleted: false,
    updatedAt: item.updatedAt,
    ...defaultsByEntity[item.entity],
  };
  workingSet.saveRecord(item.entity, applyFieldValues(emptyRecord, item.values, item.updatedAt));
  return 'ok';
}

function updateSetting(workingSet, item, context, record) {
  let conflict = { overwrittenValues: item.values, reason: 'record_deleted' };
  if (!record.deleted) {
    const { appliedValues, overwrittenValues } = resolveFieldConflicts(record, item, context);
    const keptRecord = applyFieldValues(record, appliedValues, item.updatedAt);
    workingSet.saveRecord(item.entity, keptRecord);
    conflict = { overwrittenValues, keptRecord };
  }
  if (item.entity === 'savedView') {
    // Managers see every Activity, and a saved view is private.
    return Object.keys(conflict.overwrittenValues).length > 0 ? 'conflict' : 'ok';
  }
  return reportConflicts(workingSet, item, context, { leadId: null, ...conflict });
}

/** Returns the record that item addresses. The id of a duplicate tag addresses the original. */
function findSetting(workingSet, { entity, recordId }) {
  const record = workingSet.getRecord(entity, recordId);
  return record?.mergedIntoId ? workingSet.getRecord(entity, record.mergedIntoId) : record;
}

export function upsertSetting(workingSet, item, context) {
  assertEditable(workingSet, item, context.actor);
  const record = findSetting(workingSet, item);
  return record
    ? updateSetting(workingSet, item, context, record)
    : createSetting(workingSet, item, context);
}

export function deleteSetting(workingSet, item, context) {
  assertEditable(workingSet, item, context.actor);
  requireRecord(workingSet, item.entity, item.recordId);
  const record = findSetting(workingSet, item);
  workingSet.saveRecord(item.entity, applyFieldValues(record, { deleted: true }, item.updatedAt));
  return 'ok';
}

/** A new tag whose name exists becomes an alias of that tag, so that leads may use either id. */
export function upsertTag(workingSet, item, context) {
  assertEditable(workingSet, item, context.actor);
  const tag = findSetting(workingSet, item);
  const name = item.values.name?.toLowerCase();
  const tagWithSameName = workingSet
    .listRecords('tag')
    .find(other => !other.deleted && other.id !== tag?.id && other.name.toLowerCase() === name);
  if (!tagWithSameName) {
    return upsertSetting(workingSet, item, context);
  }
  if (tag) {
    throw new OutboxItemError('duplicate_name', `tag ${tagWithSameName.id} has the same name`, {
      name: 'A tag with this name already exists.',
    });
  }
  const aliasValues = { ...item.values, deleted: true, mergedIntoId: tagWithSameName.id };
  return createSetting(workingSet, { ...item, values: aliasValues }, context);
}

export function updateOrganization(workingSet, item, context) {
  assertEditable(workingSet, item, context.actor);
  const organization = requireRecord(workingSet, 'organization', item.recordId);
  return updateSetting(workingSet, item, context, organization);
}
