import { getCellText } from './leadTable.js';
import { createValueKey } from './valueMappings.js';

// Narrower than isEmptyMarker, because Na, Nan and Null are real names.
const EMPTY_PART_PATTERN = /^([-–—.]*|#?[Nn]\/[Aa]|NULL|null)$/;

function containsAllWords(text, part) {
  const words = text.split(/\s+/).map(createValueKey);
  return part.split(/\s+/).every(word => words.includes(createValueKey(word)));
}

/** Joins the name columns of row. */
export function parseRowName(row, { mapping }) {
  const name = getCellText(row, mapping.name);
  // Beside a "Surname" column, "Name" holds either the full name or only the first name.
  const missingParts = [mapping.middleName, mapping.lastName]
    .map(columnIndex => getCellText(row, columnIndex))
    .filter(part => !EMPTY_PART_PATTERN.test(part) && !containsAllWords(name, part));
  const givenName = name || getCellText(row, mapping.firstName);
  return [givenName, ...missingParts].join(' ').replace(/\s+/g, ' ').trim();
}
