// The names come from data packages, because Hermes lacks Intl.DisplayNames.
import { getAllTimezones, getCountry, getTimezone } from 'countries-and-timezones';
import { currencies } from 'countries-list/currencies';
import { getCountries, getCountryCallingCode } from 'libphonenumber-js/max';
import { sortByText } from '../../formatting/text.js';

/** These have a calling code but no entry in ISO 3166-1. */
const NON_ISO_COUNTRY_NAMES = { AC: 'Ascension Island', TA: 'Tristan da Cunha', XK: 'Kosovo' };

/** The other ISO 4217 codes that start with X are metals, accounting units and test codes. */
const SUPRANATIONAL_CURRENCY_CODES = ['XAF', 'XCD', 'XCG', 'XOF', 'XPF'];

/** savedValue comes first and is always included, because it can be an alias or a withdrawn code. */
function listOptions(values, savedValue, buildOption) {
  const otherOptions = values.filter(value => value !== savedValue).map(buildOption);
  return [buildOption(savedValue), ...sortByText(otherOptions, 'label')];
}

function getCountryName(countryCode) {
  return getCountry(countryCode)?.name ?? NON_ISO_COUNTRY_NAMES[countryCode] ?? countryCode;
}

export function listCountryOptions(savedCountryCode) {
  return listOptions(getCountries(), savedCountryCode, countryCode => ({
    value: countryCode,
    label: `${getCountryName(countryCode)} (+${getCountryCallingCode(countryCode)})`,
  }));
}

function isCirculatingCurrency(code) {
  const isMoney = !code.startsWith('X') || SUPRANATIONAL_CURRENCY_CODES.includes(code);
  return isMoney && !currencies[code].withdrawn;
}

export function listCurrencyOptions(savedCode) {
  return listOptions(Object.keys(currencies).filter(isCirculatingCurrency), savedCode, code => ({
    value: code,
    label: currencies[code] ? `${currencies[code].name} (${code})` : code,
  }));
}

function buildTimeZoneOption(name) {
  const timeZone = getTimezone(name);
  if (!timeZone) {
    return { value: name, label: name };
  }
  const city = name.split('/').pop().replaceAll('_', ' ');
  return {
    value: name,
    label: `${city} (GMT${timeZone.utcOffsetStr})`,
    description: timeZone.countries.map(getCountryName).join(', '),
  };
}

export function listTimeZoneOptions(savedName) {
  const names = Object.values(getAllTimezones())
    .filter(timeZone => timeZone.countries.length > 0)
    .map(timeZone => timeZone.name);
  return listOptions(names, savedName, buildTimeZoneOption);
}
