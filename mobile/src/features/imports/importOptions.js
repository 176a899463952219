// The options hold only what the user has changed. The preview supplies everything else.
import { LEAD_FIELD_LABELS } from '@leadlark/domain/labels';

export const IMPORT_FIELD_LABELS = {
  name: LEAD_FIELD_LABELS.name,
  phone: LEAD_FIELD_LABELS.phone,
  email: LEAD_FIELD_LABELS.email,
  status: LEAD_FIELD_LABELS.status,
  source: LEAD_FIELD_LABELS.source,
  priority: LEAD_FIELD_LABELS.priority,
  value: LEAD_FIELD_LABELS.value,
  category: LEAD_FIELD_LABELS.categoryId,
  tags: LEAD_FIELD_LABELS.tagIds,
  assignee: LEAD_FIELD_LABELS.assigneeId,
  notes: LEAD_FIELD_LABELS.notes,
  nextFollowUpAt: 'Next follow-up',
  createdAt: 'Date created',
  convertedAt: 'Date converted',
  firstName: 'First name',
  middleName: 'Middle name',
  lastName: 'Last name',
  countryCode: 'Country code',
};

/** A column's target is a key of IMPORT_FIELD_LABELS, or one of these. */
export const UNMAPPED_TARGET = 'unmapped';
export const IGNORED_TARGET = 'ignored';

export function getMapping(preview, options) {
  return options.mapping ?? preview.mapping;
}

function getIgnoredColumns(preview, options) {
  return options.ignoredColumns ?? preview.ignoredColumns;
}

export function getColumnTarget(preview, options, columnIndex) {
  const mapping = getMapping(preview, options);
  const field = Object.keys(mapping).find(key => mapping[key] === columnIndex);
  const isIgnored = getIgnoredColumns(preview, options).includes(columnIndex);
  return field ?? (isIgnored ? IGNORED_TARGET : UNMAPPED_TARGET);
}

/** The result names every field, because the server would detect an omitted one again. */
export function setColumnTarget(preview, options, { columnIndex, target }) {
  const mapping = { ...getMapping(preview, options) };
  for (const field of Object.keys(mapping)) {
    if (field === target) {
      mapping[field] = columnIndex;
    } else if (mapping[field] === columnIndex) {
      mapping[field] = null;
    }
  }
  const ignoredColumns = getIgnoredColumns(preview, options).filter(index => index !== columnIndex);
  if (target === IGNORED_TARGET) {
    ignoredColumns.push(columnIndex);
  }
  // A date order that was chosen for another column must not override this column's detected one.
  const dateOrders = { ...options.dateOrders };
  delete dateOrders[target];
  return { ...options, mapping, ignoredColumns, dateOrders };
}

/** Returns those of `name` and `phone` that no column supplies. */
export function listMissingFields({ name, firstName, middleName, lastName, phone }) {
  const columnsByField = { name: name ?? firstName ?? middleName ?? lastName, phone };
  return Object.keys(columnsByField).filter(field => columnsByField[field] === null);
}

/** Returns the preview's `{ text, rowCount, value }` entries with the user's choices applied. */
export function listValueMappings(preview, options, field) {
  const chosenEntries = options.valueMappings?.[field] ?? [];
  return preview.valueMappings[field].map(entry => ({
    ...entry,
    ...chosenEntries.find(({ text }) => text === entry.text),
  }));
}

export function setValueMapping(options, { field, text, value }) {
  const otherEntries = (options.valueMappings?.[field] ?? []).filter(entry => entry.text !== text);
  const valueMappings = { ...options.valueMappings, [field]: [...otherEntries, { text, value }] };
  return { ...options, valueMappings };
}

export function setDateOrder(options, field, order) {
  return { ...options, dateOrders: { ...options.dateOrders, [field]: order } };
}

/** decision is `{ samePhoneAction, samePhoneExceptions }`. */
export function isSamePhoneRowImported({ samePhoneAction, samePhoneExceptions }, rowNumber) {
  const isException = samePhoneExceptions.includes(rowNumber);
  return samePhoneAction === 'import' ? !isException : isException;
}

export function countImportedSamePhoneRows(preview, { samePhoneAction, samePhoneExceptions }) {
  // A changed mapping can leave exceptions for rows that no longer share a phone.
  const exceptionCount = preview.samePhoneRows.filter(row =>
    samePhoneExceptions.includes(row.rowNumber),
  ).length;
  return samePhoneAction === 'import' ? preview.samePhoneCount - exceptionCount : exceptionCount;
}
