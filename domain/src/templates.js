export const TEMPLATE_PLACEHOLDERS = ['name', 'first_name', 'phone', 'my_name', 'organization'];

const PLACEHOLDER_PATTERN = /\{([^{}\n]*)\}/g;
const TITLE_OR_INITIAL_PATTERN = /^(mr|mrs|ms|dr|prof|adv|shri|smt|[a-z])\.?$/i;

export const DEFAULT_TEMPLATES = [
  {
    title: 'First reply',
    body: 'Hi {name}, this is {my_name} from {organization}. Thanks for your enquiry! When is a good time for a quick call?',
  },
  {
    title: 'Missed your call',
    body: 'Hi {first_name}, I tried calling you just now. Let me know a time that suits you and I will call again.',
  },
  {
    title: 'Quote follow-up',
    body: 'Hi {first_name}, did you get a chance to look at our quote? I am happy to answer any questions.',
  },
  {
    title: 'Thank you',
    body: 'Thank you for choosing {organization}, {first_name}! Message me here any time you need help.',
  },
];

function normalizePlaceholderName(name) {
  return name.trim().toLowerCase();
}

/** A title or an initial is no greeting alone, so `Dr. Meera Rao` gives `Dr. Meera`. */
export function getFirstName(name) {
  const words = name.split(/[\s,]+/);
  const nameIndex = words.findIndex(word => !TITLE_OR_INITIAL_PATTERN.test(word));
  return nameIndex === -1 ? name : words.slice(0, nameIndex + 1).join(' ');
}

/** Replaces the known placeholders in one pass, so inserted values are never expanded again. */
export function fillTemplate(body, { lead, userName, organizationName }) {
  const values = new Map([
    ['name', lead.name],
    ['first_name', getFirstName(lead.name)],
    ['phone', lead.phone],
    ['my_name', userName],
    ['organization', organizationName],
  ]);
  return body.replace(
    PLACEHOLDER_PATTERN,
    (placeholder, name) => values.get(normalizePlaceholderName(name)) ?? placeholder,
  );
}

/** Returns the distinct unknown placeholders in body, with their braces. */
export function findUnknownPlaceholders(body) {
  const unknownPlaceholders = [...body.matchAll(PLACEHOLDER_PATTERN)]
    .filter(([, name]) => !TEMPLATE_PLACEHOLDERS.includes(normalizePlaceholderName(name)))
    .map(([placeholder]) => placeholder);
  return [...new Set(unknownPlaceholders)];
}
