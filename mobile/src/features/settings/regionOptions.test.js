import { isKnownTimeZone, organizationSchema } from '@leadlark/domain/schemas/organizationSchemas';
import { listCountryOptions, listCurrencyOptions, listTimeZoneOptions } from './regionOptions.js';

test('lists the saved country first and the others by name, with calling codes', () => {
  const labels = listCountryOptions('IN').map(option => option.label);

  expect(labels.slice(0, 2)).toEqual(['India (+91)', 'Afghanistan (+93)']);
});

test('has a name for every country', () => {
  const options = listCountryOptions('IN');

  expect(options.filter(({ value, label }) => label.startsWith(`${value} (`))).toEqual([]);
});

test.each(['XAU', 'XTS', 'ANG'])('does not offer the currency code %s', code => {
  expect(listCurrencyOptions('INR').map(option => option.value)).not.toContain(code);
});

test('includes a saved time zone that is an alias', () => {
  expect(listTimeZoneOptions('Asia/Calcutta')[0]).toEqual({
    value: 'Asia/Calcutta',
    label: 'Calcutta (GMT+05:30)',
    description: 'India',
  });
});

test('offers only time zones that the server accepts', () => {
  const isAccepted = name =>
    organizationSchema.fields.timeZone.isValidSync(name) && isKnownTimeZone(name);

  expect(listTimeZoneOptions('Asia/Kolkata').filter(({ value }) => !isAccepted(value))).toEqual([]);
});
