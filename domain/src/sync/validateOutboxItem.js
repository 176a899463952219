import { number, object } from 'yup';
import { booleanField, idField, timestampField } from '../schemas/fields.js';
import { organizationSchema } from '../schemas/organizationSchemas.js';
import {
  callSchema,
  categorySchema,
  followUpSchema,
  leadSchema,
  messageSchema,
  savedViewSchema,
  tagSchema,
  templateSchema,
} from '../schemas/recordSchemas.js';
import { OutboxItemError } from './OutboxItemError.js';

const MAX_BULK_ITEM_COUNT = 1_000_000;

const SCHEMA_BY_ENTITY = new Map([
  ['lead', leadSchema],
  ['followUp', followUpSchema],
  ['message', messageSchema],
  ['activity', callSchema],
  ['category', categorySchema],
  ['tag', tagSchema],
  ['template', templateSchema],
  ['savedView', savedViewSchema],
  ['organization', organizationSchema],
]);

const requiredIdField = idField.required();
const updatedAtField = timestampField.required();
const bulkField = object({
  id: requiredIdField,
  itemCount: number().strict().integer().min(1).max(MAX_BULK_ITEM_COUNT).required(),
});

function isObject(value) {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function validateField(name, field, value, context) {
  try {
    return field.validateSync(value, { context, stripUnknown: true });
  } catch (error) {
    // yup's type errors quote the whole input, and casting an object can throw a TypeError.
    const isTypeError = error.name !== 'ValidationError' || error.type === 'typeError';
    const message = isTypeError ? 'This value has the wrong type.' : error.message;
    throw new OutboxItemError('validation_failed', `${name} is invalid: ${message}`, {
      [name]: message,
    });
  }
}

/** Returns the normalized values of the writable fields of entity that are present in values. */
export function validateValues(entity, values, context) {
  const validValues = {};
  for (const [name, field] of Object.entries(SCHEMA_BY_ENTITY.get(entity).fields)) {
    if (values[name] !== undefined) {
      validValues[name] = validateField(name, field, values[name], context);
    }
  }
  return validValues;
}

function validatePayload({ entity, op, payload }, context) {
  const validPayload = {
    id: validateField('id', requiredIdField, payload.id),
    updatedAt: validateField('updatedAt', updatedAtField, payload.updatedAt),
  };
  if (op === 'merge') {
    validPayload.mergedIntoId = validateField(
      'mergedIntoId',
      requiredIdField,
      payload.mergedIntoId,
    );
  }
  return op === 'upsert'
    ? Object.assign(validPayload, validateValues(entity, payload, context))
    : validPayload;
}

/**
 * Returns item with normalized values and without the fields that a client may not write. It checks
 * only the fields that are present, because an update carries only the changed ones.
 */
export function validateOutboxItem(item, { defaultCountry }) {
  if (!isObject(item) || !isObject(item.payload) || !isObject(item.previousValues ?? {})) {
    throw new OutboxItemError(
      'validation_failed',
      'item, item.payload and item.previousValues must be objects',
    );
  }
  if (!SCHEMA_BY_ENTITY.has(item.entity)) {
    const entities = [...SCHEMA_BY_ENTITY.keys()].join(', ');
    throw new OutboxItemError('unsupported_operation', `entity must be one of ${entities}`);
  }
  return {
    id: validateField('id', requiredIdField, item.id),
    entity: item.entity,
    op: item.op,
    payload: validatePayload(item, { defaultCountry }),
    previousValues: item.previousValues,
    bulk: item.bulk ? validateField('bulk', bulkField, item.bulk) : undefined,
    usesServerTime: item.usesServerTime
      ? validateField('usesServerTime', booleanField, item.usesServerTime)
      : undefined,
  };
}

/** Returns the names of the fields of entity that a client may write. */
export function listWritableFields(entity) {
  return Object.keys(SCHEMA_BY_ENTITY.get(entity).fields);
}

/** Throws unless item, whose record does not exist, carries everything needed to create it. */
export function assertCreatable(item) {
  if (Object.keys(item.previousValues).length > 0) {
    throw new OutboxItemError('record_not_found', `${item.entity} ${item.recordId} does not exist`);
  }
  for (const [name, field] of Object.entries(SCHEMA_BY_ENTITY.get(item.entity).fields)) {
    if (!field.spec.optional && item.values[name] === undefined) {
      throw new OutboxItemError(
        'validation_failed',
        `${item.entity} ${item.recordId} does not exist, and creating it requires ${name}`,
        { [name]: 'This is required.' },
      );
    }
  }
}
