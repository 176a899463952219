import { getLaterTimestamp } from '../timestamps.js';

/** Compares JSON field values. Arrays hold ids or enum values, so their order is ignored. */
export function areFieldValuesEqual(first, second) {
  if (Array.isArray(first) && Array.isArray(second)) {
    return first.length === second.length && first.every(value => second.includes(value));
  }
  if (first && second && typeof first === 'object' && typeof second === 'object') {
    return Object.keys(first).every(key => areFieldValuesEqual(first[key], second[key]));
  }
  return first === second;
}

function resolveField(record, field, item) {
  const hasPreviousValue = field in item.previousValues;
  if (
    areFieldValuesEqual(record[field], item.values[field]) ||
    (hasPreviousValue && areFieldValuesEqual(record[field], item.previousValues[field]))
  ) {
    return { isApplied: true, isConflict: false };
  }
  const isLater = item.updatedAt >= getFieldUpdatedAt(record, field);
  return { isApplied: isLater, isConflict: hasPreviousValue || !isLater };
}

/** A field that was never edited dates from the record's creation. */
export function getFieldUpdatedAt(record, field) {
  return record.fieldUpdatedAt?.[field] ?? record.createdAt ?? '';
}

/**
 * An earlier edit can replace a later one whose value its author saw. It then counts as slightly later,
 * so that the copies on two devices can be ordered after a database restore.
 */
function getNextFieldUpdatedAt(record, { field, value, updatedAt }) {
  const previousUpdatedAt = getFieldUpdatedAt(record, field);
  if (updatedAt >= previousUpdatedAt) {
    return updatedAt;
  }
  return areFieldValuesEqual(record[field], value)
    ? previousUpdatedAt
    : new Date(Date.parse(previousUpdatedAt) + 1).toISOString();
}

/** Returns record with values applied, and with the edit time of each of those fields. */
export function applyFieldValues(record, values, updatedAt) {
  const fieldUpdatedAt = { ...record.fieldUpdatedAt };
  for (const [field, value] of Object.entries(values)) {
    fieldUpdatedAt[field] = getNextFieldUpdatedAt(record, { field, value, updatedAt });
  }
  return {
    ...record,
    ...values,
    fieldUpdatedAt,
    updatedAt: getLaterTimestamp(record.updatedAt, updatedAt),
  };
}

/**
 * Resolves item.values against record, last write wins per field. Returns the values to apply and,
 * for each conflicting field, the value that lost.
 */
export function resolveFieldConflicts(record, item, { detectsConflicts }) {
  if (!detectsConflicts) {
    return { appliedValues: { ...item.values }, overwrittenValues: {} };
  }
  const appliedValues = {};
  const overwrittenValues = {};
  for (const [field, value] of Object.entries(item.values)) {
    const { isApplied, isConflict } = resolveField(record, field, item);
    if (isApplied) {
      appliedValues[field] = value;
    }
    if (isConflict) {
      overwrittenValues[field] = isApplied ? record[field] : value;
    }
  }
  return { appliedValues, overwrittenValues };
}
