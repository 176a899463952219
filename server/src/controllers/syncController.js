import { MAX_BATCH_SIZE, MAX_PAGE_SIZE } from '@leadlark/domain/limits';
import { array, number, object, string } from 'yup';
import { findDuplicateLeads } from '../services/duplicateLeadService.js';
import {
  applyOutboxBatch,
  assertBatchesStored,
  getAcknowledgementTime,
} from '../services/outboxService.js';
import { pullChanges } from '../services/pullService.js';
import { parseSyncTimestamp } from '../services/syncTimestamps.js';
import { validateInput } from './validateInput.js';

const MAX_ACKNOWLEDGEMENT_COUNT = 20;

const syncTimestampField = string()
  .nullable()
  .default(null)
  .transform(value => (value === '' ? null : (parseSyncTimestamp(value) ?? value)))
  .test({
    name: 'isoTime',
    message: 'must be an ISO 8601 time',
    skipAbsent: true,
    test: value => parseSyncTimestamp(value) !== null,
  });

const acknowledgedAtField = array(syncTimestampField.required())
  .ensure()
  .max(MAX_ACKNOWLEDGEMENT_COUNT);

const pullQuerySchema = object({
  since: syncTimestampField,
  snapshotAt: syncTimestampField,
  acknowledgedAt: acknowledgedAtField,
  limit: number().integer().min(1).max(MAX_PAGE_SIZE).default(MAX_PAGE_SIZE),
});

// The domain engine validates each item, so that an invalid one does not fail the batch.
const outboxBatchSchema = object({
  items: array()
    .strict()
    .required()
    .max(
      MAX_BATCH_SIZE,
      ({ max, value }) => `items.length must be at most ${max}, received ${value.length}`,
    ),
  sentAt: syncTimestampField,
  acknowledgedAt: acknowledgedAtField,
});

const duplicateCheckSchema = object({ phone: string().required() });

export function createSyncController(dependencies) {
  return {
    async pullChanges(request, response) {
      const query = validateInput(pullQuerySchema, request.query);
      response.json(await pullChanges(dependencies, request.membership, query));
    },

    async applyOutboxBatch(request, response) {
      const batch = validateInput(outboxBatchSchema, request.body);
      await assertBatchesStored(dependencies, request.membership, batch.acknowledgedAt);
      const results = await applyOutboxBatch(dependencies, request.membership, batch);
      const acknowledgedAt = await getAcknowledgementTime(dependencies, request.membership);
      response.json({ results, acknowledgedAt });
    },

    async findDuplicateLeads(request, response) {
      const { phone } = validateInput(duplicateCheckSchema, request.body);
      const matches = await findDuplicateLeads(dependencies, request.membership.orgId, phone);
      response.json({ matches });
    },
  };
}
