// Each schema lists the fields that a client may write. Forms and the outbox share them.
import { object } from 'yup';
import {
  CALL_OUTCOMES,
  FOLLOW_UP_TYPES,
  LEAD_FILTER_CONDITIONS,
  LEAD_PRIORITIES,
  LEAD_SORT_ORDERS,
  LEAD_SOURCES,
  LEAD_STATUSES,
  MESSAGE_CHANNELS,
  MESSAGE_DIRECTIONS,
  STORED_FOLLOW_UP_STATES,
} from '../constants.js';
import {
  MAX_CATEGORY_COLOR_LENGTH,
  MAX_CATEGORY_NAME_LENGTH,
  MAX_LOST_REASON_LENGTH,
  MAX_NAME_LENGTH,
  MAX_SAVED_VIEW_NAME_LENGTH,
  MAX_TAG_NAME_LENGTH,
  MAX_TEMPLATE_BODY_LENGTH,
  MAX_TEMPLATE_TITLE_LENGTH,
  MAX_TEXT_LENGTH,
} from '../limits.js';
import {
  amountField,
  booleanField,
  buildEnumField,
  buildListField,
  buildNullableTextField,
  buildTextField,
  emailField,
  idField,
  phoneField,
  timestampField,
} from './fields.js';

const idListField = buildListField(idField.required());

export const leadSchema = object({
  name: buildTextField(MAX_NAME_LENGTH).required('Enter a name.'),
  phone: phoneField.required('Enter a phone number.'),
  email: emailField,
  source: buildEnumField(LEAD_SOURCES),
  categoryId: idField.nullable(),
  tagIds: idListField,
  priority: buildEnumField(LEAD_PRIORITIES),
  status: buildEnumField(LEAD_STATUSES),
  lostReason: buildNullableTextField(MAX_LOST_REASON_LENGTH),
  assigneeId: idField.nullable(),
  value: amountField,
  notes: buildTextField(MAX_TEXT_LENGTH),
  distinctLeadIds: idListField,
});

export const followUpSchema = object({
  leadId: idField.required(),
  dueAt: timestampField.required('Choose a date and time.'),
  type: buildEnumField(FOLLOW_UP_TYPES),
  note: buildTextField(MAX_TEXT_LENGTH),
  state: buildEnumField(STORED_FOLLOW_UP_STATES),
  suggested: booleanField,
});

export const messageSchema = object({
  leadId: idField.required(),
  direction: buildEnumField(MESSAGE_DIRECTIONS),
  channel: buildEnumField(MESSAGE_CHANNELS),
  body: buildTextField(MAX_TEXT_LENGTH).required('Enter the message.'),
  at: timestampField,
});

export const callDetailSchema = object({
  outcome: buildEnumField(CALL_OUTCOMES).default('connected'),
  note: buildTextField(MAX_TEXT_LENGTH).default(''),
});

/** `call` is the only Activity kind that a client may create. */
export const callSchema = object({
  leadId: idField.required(),
  kind: buildEnumField(['call']).required(),
  detail: callDetailSchema,
  at: timestampField,
});

export const categorySchema = object({
  name: buildTextField(MAX_CATEGORY_NAME_LENGTH).required('Enter a name.'),
  color: buildTextField(MAX_CATEGORY_COLOR_LENGTH),
});

export const tagSchema = object({
  name: buildTextField(MAX_TAG_NAME_LENGTH).required('Enter a name.'),
});

export const templateSchema = object({
  title: buildTextField(MAX_TEMPLATE_TITLE_LENGTH).required('Enter a title.'),
  body: buildTextField(MAX_TEMPLATE_BODY_LENGTH).required('Enter the message.'),
});

/** An empty list matches every lead. A null in assigneeIds matches unassigned leads. */
export const leadFilterSchema = object({
  statuses: buildListField(buildEnumField(LEAD_STATUSES)).default([]),
  priorities: buildListField(buildEnumField(LEAD_PRIORITIES)).default([]),
  sources: buildListField(buildEnumField(LEAD_SOURCES)).default([]),
  categoryIds: idListField.default([]),
  tagIds: idListField.default([]),
  assigneeIds: buildListField(idField.nullable()).default([]),
  conditions: buildListField(buildEnumField(LEAD_FILTER_CONDITIONS)).default([]),
});

export const savedViewSchema = object({
  name: buildTextField(MAX_SAVED_VIEW_NAME_LENGTH).required('Enter a name.'),
  filter: leadFilterSchema.required(),
  sort: buildEnumField(LEAD_SORT_ORDERS).required(),
});
