import { LEAD_PRIORITIES, LEAD_SOURCES, LEAD_STATUSES } from '@leadlark/domain/constants';
import { MAX_IMPORT_COLUMN_COUNT } from '@leadlark/domain/limits';
import { buildEnumField, buildListField, idField } from '@leadlark/domain/schemas/fields';
import { array, number, object, string } from 'yup';
import { DATE_FIELDS, DATE_ORDERS, MAX_LISTED_SAME_PHONE_COUNT } from '../imports/constants.js';
import { IMPORT_FIELDS } from '../imports/headerNames.js';
import { timeZoneField } from './timeZoneField.js';

const indexField = number().strict().integer().min(0);
const dateOrderField = buildEnumField(DATE_ORDERS);

function buildObjectField(keys, valueField) {
  return object(Object.fromEntries(keys.map(key => [key, valueField]))).default(undefined);
}

function buildValueMappingField(valueField) {
  return buildListField(
    object({ text: string().required(), value: valueField.nullable().defined() }),
  );
}

export const importIdSchema = object({ importId: idField.required() });
export const leadIdSchema = object({ leadId: idField.required() });

/** The preview and the start take the same options, so the app keeps one object for both. */
export const importOptionsSchema = object({
  sheetName: string().nullable(),
  mapping: buildObjectField(IMPORT_FIELDS, indexField.nullable()),
  ignoredColumns: array(indexField.required()).max(MAX_IMPORT_COLUMN_COUNT),
  valueMappings: object({
    status: buildValueMappingField(buildEnumField(LEAD_STATUSES)),
    source: buildValueMappingField(buildEnumField(LEAD_SOURCES)),
    priority: buildValueMappingField(buildEnumField(LEAD_PRIORITIES)),
    assignee: buildValueMappingField(idField),
  }),
  dateOrders: buildObjectField(DATE_FIELDS, dateOrderField),
  timeZone: timeZoneField,
  source: buildEnumField(LEAD_SOURCES),
  tagIds: buildListField(idField.required()).default([]),
  assigneeIds: buildListField(idField.required()),
  samePhoneAction: buildEnumField(['skip', 'import']).default('skip'),
  samePhoneExceptions: array(indexField.required()).max(MAX_LISTED_SAME_PHONE_COUNT).default([]),
});

export const chatPreviewOptionsSchema = object({
  timeZone: timeZoneField,
  dateOrder: dateOrderField,
});

export const chatImportOptionsSchema = chatPreviewOptionsSchema.shape({
  ownSender: string().nullable().defined(),
  leadSender: string().nullable(),
});
