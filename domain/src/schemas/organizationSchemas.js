import { object, string } from 'yup';
import { MAX_ORGANIZATION_NAME_LENGTH, MIN_ORGANIZATION_NAME_LENGTH } from '../limits.js';
import { isKnownCountry } from '../phoneNumbers.js';
import { buildTextField } from './fields.js';

const NAME_MESSAGE = `Enter a name of at least ${MIN_ORGANIZATION_NAME_LENGTH} characters.`;

/** For the server only: Hermes throws for some valid zone names. */
export function isKnownTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

export const organizationSchema = object({
  name: buildTextField(MAX_ORGANIZATION_NAME_LENGTH)
    .required(NAME_MESSAGE)
    .min(MIN_ORGANIZATION_NAME_LENGTH, NAME_MESSAGE),
  defaultCountry: string().test({
    name: 'country',
    message: 'Choose a country.',
    skipAbsent: true,
    test: isKnownCountry,
  }),
  currency: string().matches(/^[A-Z]{3}$/, 'Choose a currency.'),
  timeZone: string().matches(/^[\w/+-]{1,64}$/, 'Choose a time zone.'),
});
