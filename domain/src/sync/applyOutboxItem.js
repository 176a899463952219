import { logCall, logMessage } from './handlers/contactHandlers.js';
import { cancelFollowUp, upsertFollowUp } from './handlers/followUpHandlers.js';
import { deleteLead, restoreLead } from './handlers/leadDeletionHandlers.js';
import { mergeLead } from './handlers/leadMergeHandler.js';
import { upsertLead } from './handlers/leadUpsertHandler.js';
import {
  deleteSetting,
  updateOrganization,
  upsertSetting,
  upsertTag,
} from './handlers/settingHandlers.js';
import { OutboxItemError } from './OutboxItemError.js';

const HANDLERS_BY_ENTITY = {
  lead: { upsert: upsertLead, delete: deleteLead, restore: restoreLead, merge: mergeLead },
  followUp: { upsert: upsertFollowUp, delete: cancelFollowUp },
  message: { upsert: logMessage },
  activity: { upsert: logCall },
  category: { upsert: upsertSetting, delete: deleteSetting },
  tag: { upsert: upsertTag, delete: deleteSetting },
  template: { upsert: upsertSetting, delete: deleteSetting },
  savedView: { upsert: upsertSetting, delete: deleteSetting },
  organization: { upsert: updateOrganization },
};

/**
 * Applies a validated item to workingSet. Returns `ok` or `conflict`, or throws OutboxItemError.
 *
 * context is `{ orgId, actor, now, createId, detectsConflicts }`. The server detects conflicts. A
 * device does not, because it shows its pending edits until the server has decided.
 */
export function applyOutboxItem(workingSet, item, context) {
  const handlers = HANDLERS_BY_ENTITY[item.entity];
  const operations = Object.keys(handlers);
  if (!operations.includes(item.op)) {
    throw new OutboxItemError(
      'unsupported_operation',
      `op for entity ${item.entity} must be one of ${operations.join(', ')}`,
    );
  }
  const { id: recordId, updatedAt, ...values } = item.payload;
  const unpackedItem = {
    id: item.id,
    entity: item.entity,
    recordId,
    updatedAt,
    values,
    previousValues: item.previousValues ?? {},
    bulk: item.bulk ?? null,
    usesServerTime: item.usesServerTime ?? false,
  };
  return handlers[item.op](workingSet, unpackedItem, context);
}
