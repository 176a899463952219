import { isKnownTimeZone, organizationSchema } from '@leadlark/domain/schemas/organizationSchemas';

export const timeZoneField = organizationSchema.fields.timeZone.test({
  message: 'must be an IANA time zone name',
  skipAbsent: true,
  test: isKnownTimeZone,
});
