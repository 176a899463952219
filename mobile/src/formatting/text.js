// On Hermes, localeCompare creates a collator for every comparison.
const collator = new Intl.Collator();

export function sortByText(records, field) {
  return [...records].sort((first, second) => collator.compare(first[field], second[field]));
}

/** `12,345` */
export function formatInteger(value) {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** `1 lead`, `1,200 leads` */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}
