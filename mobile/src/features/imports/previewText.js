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
  return `Creates ${formatCount(names.length, singular, plural)}: ${nameList}${suffix}.`;
}

/** Returns a sentence for each effect of the import that the row counts do not show. */
export function listPreviewNotices({ newTagNames, newCategoryNames, unreadCountsByField }) {
  const notices = Object.entries(unreadCountsByField).map(
    ([field, count]) =>
      `${IMPORT_FIELD_LABELS[field]} isn't recognized in ${formatCount(count, 'row')}, so the text goes into the notes.`,
  );
  if (newCategoryNames.length > 0) {
    notices.push(describeNewNames(newCategoryNames, 'category', 'categories'));
  }
  if (newTagNames.length > 0) {
    notices.push(describeNewNames(newTagNames, 'tag', 'tags'));
  }
  return notices;
}
