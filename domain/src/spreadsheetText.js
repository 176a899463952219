// Text that already starts with apostrophes is escaped too, so that unescaping is exact.
const FORMULA_PREFIX = /^'*[=+\-@\t\r]/;

/** Prefixes an apostrophe to CSV text that a spreadsheet would evaluate as a formula. */
export function escapeFormula(text) {
  return FORMULA_PREFIX.test(text) ? `'${text}` : text;
}

/** The inverse of escapeFormula. */
export function unescapeFormula(text) {
  return text.startsWith("'") && FORMULA_PREFIX.test(text) ? text.slice(1) : text;
}
