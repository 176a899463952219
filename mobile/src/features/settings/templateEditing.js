import { findUnknownPlaceholders } from '@leadlark/domain/templates';

/**
 * Replaces selection, `{ start, end }`, with the placeholder; a null selection appends it. Returns the
 * new body and the selection after the placeholder.
 */
export function insertPlaceholder(body, selection, placeholderName) {
  const { start, end } = selection ?? { start: body.length, end: body.length };
  const precedingText = body.slice(0, start);
  const separator = /[\p{L}\p{M}\p{N},}]$/u.test(precedingText) ? ' ' : '';
  const textBeforeCursor = `${precedingText}${separator}{${placeholderName}}`;
  return {
    body: textBeforeCursor + body.slice(end),
    selection: { start: textBeforeCursor.length, end: textBeforeCursor.length },
  };
}

/** Returns the warning for the unknown placeholders in body, or null if it has none. */
export function describeUnknownPlaceholders(body) {
  const placeholders = findUnknownPlaceholders(body);
  if (placeholders.length === 0) {
    return null;
  }
  return placeholders.length === 1
    ? `${placeholders[0]} is not a placeholder, so it will be sent as typed.`
    : `${placeholders.join(', ')} are not placeholders, so they will be sent as typed.`;
}
