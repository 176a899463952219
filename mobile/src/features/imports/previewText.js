import { formatCount } from '../../formatting/text.js';
import { IMPORT_FIELD_LABELS } from './importOptions.js';

const MAX_LISTED_NAME_COUNT = 5;

/** name is null for a lead outside the user's scope. */
export function describeDuplicate({ rowNumber, name, assigneeDisplayName }) {
  if (rowNumber) {
    return `Same number as ${name} in row ${rowNumber}`;
  }
  if (name) {
    return `Same number as the lead ${name}`;
  }
  return assigneeDisplayName
    ? `Same number as a lead of ${assigneeDisplayName}`
    : 'Same number as an unassigned lead';
}

function describeNewNames(names, singular, plural) {
  const hiddenCount = names.length - MAX_LISTED_NAME_COUNT;
  const nameList = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const suffix = hiddenCount > 0 ? ` and ${hiddenCount} more` : '';
  return {
    label: `Creates ${formatCount(names.length, singular, plural)}`,
    description: nameList + suffix,
  };
}

function describeUnreadCells(unreadCountsByField) {
  const description = Object.entries(unreadCountsByField)
    .map(([field, count]) => `${IMPORT_FIELD_LABELS[field]} in ${formatCount(count, 'row')}`)
    .join(', ');
  return { label: 'Unrecognized text goes into notes', description };
}

/** Returns `{ label, description }` for each effect of the import that the row counts do not show. */
export function listPreviewNotices({ newTagNames, newCategoryNames, unreadCountsByField }) {
  return [
    Object.keys(unreadCountsByField).length > 0 && describeUnreadCells(unreadCountsByField),
    newCategoryNames.length > 0 && describeNewNames(newCategoryNames, 'category', 'categories'),
    newTagNames.length > 0 && describeNewNames(newTagNames, 'tag', 'tags'),
  ].filter(Boolean);
}
