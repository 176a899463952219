import { isKnownCountry } from '@leadlark/domain/phoneNumbers';
import { getCellText } from './leadTable.js';
import { parsePhoneCell } from './phoneCell.js';

// Matches 44, +44 and 0044, and 44.0 from tools that treat the code as a float.
const CALLING_CODE_PATTERN = /^(?:\+|00)?(\d{1,3})(?:\.0+)?$/;

/** countryText is a calling code, an ISO 3166-1 alpha-2 code, or text to ignore. */
function parsePhoneInCountry(text, countryText, defaultCountry) {
  const callingCode = CALLING_CODE_PATTERN.exec(countryText)?.[1];
  if (callingCode === undefined || text === '' || text.includes('+')) {
    const country = countryText.toUpperCase();
    return parsePhoneCell(text, isKnownCountry(country) ? country : defaultCountry);
  }
  const result = parsePhoneCell(`+${callingCode}${text}`, defaultCountry);
  const repeatsCallingCode = result.errorCode !== undefined && text.startsWith(callingCode);
  return repeatsCallingCode ? parsePhoneCell(`+${text}`, defaultCountry) : result;
}

/**
 * Returns the result of parsePhoneCell, with its columnIndex, for the first phone column of row that
 * holds a number. Without one, it returns the error of the first non-empty column.
 */
export function parseRowPhone(row, { mapping, alternatePhoneColumns, country }) {
  const countryText = getCellText(row, mapping.countryCode);
  const results = [mapping.phone, ...alternatePhoneColumns].map(columnIndex => ({
    columnIndex,
    ...parsePhoneInCountry(getCellText(row, columnIndex), countryText, country),
  }));
  return (
    results.find(result => result.phone || result.errorCode === 'phone_shortened') ??
    results.find(result => result.errorCode === 'phone_invalid') ??
    results[0]
  );
}
