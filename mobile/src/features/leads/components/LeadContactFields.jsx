import { formatPhoneNumber, normalizePhoneNumber } from '@leadlark/domain/phoneNumbers';
import { useWatch } from 'react-hook-form';
import { FormTextField } from '../../../design-system/components/FormFields.jsx';
import { DuplicateWarning } from './DuplicateWarning.jsx';

/** Autofill is off, because it would offer the user's own details. */
export function LeadContactFields({ form, leadId, originalLead, defaultCountry }) {
  const { control, setFocus } = form;
  const phoneText = useWatch({ control, name: 'phone' });
  const phone = normalizePhoneNumber(phoneText, defaultCountry);
  const isNewPhone = phone !== null && phone !== originalLead?.phone;
  const savedPhoneText = phone === null ? phoneText : formatPhoneNumber(phone);

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Person or business"
        autoFocus={!originalLead}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormTextField
        control={control}
        name="phone"
        label="Phone"
        placeholder="Mobile number"
        hint={savedPhoneText === phoneText ? undefined : `Will be saved as ${savedPhoneText}`}
        keyboardType="phone-pad"
        autoComplete="off"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('email')}
      />
      {isNewPhone && <DuplicateWarning phone={phone} leadId={leadId} />}
      <FormTextField
        control={control}
        name="email"
        label="Email"
        placeholder="Optional"
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
    </>
  );
}
