import { formatPhoneNumber, normalizePhoneNumber } from '../phoneNumbers.js';
import { parsePastedLead } from './parsePastedLead.js';

/**
 * Returns the form's name, phone, email and notes after pasting. Typed values are never replaced. If
 * the pasted text has a different value for one of them, all of that text goes into the notes.
 */
export function applyPastedLead(formValues, pastedText, defaultCountry) {
  const pastedLead = parsePastedLead(pastedText, defaultCountry);
  const typedValues = {
    name: formValues.name.trim(),
    phone: normalizePhoneNumber(formValues.phone, defaultCountry) ?? formValues.phone.trim(),
    email: formValues.email.trim(),
  };
  const hasDifferentValue = Object.entries(typedValues).some(
    ([field, value]) => value && pastedLead[field] && value !== pastedLead[field],
  );
  const pastedNotes = hasDifferentValue ? pastedText.trim() : pastedLead.notes;

  return {
    name: typedValues.name || pastedLead.name,
    phone: formValues.phone.trim() || formatPhoneNumber(pastedLead.phone),
    email: typedValues.email || pastedLead.email,
    notes: formValues.notes.includes(pastedNotes)
      ? formValues.notes
      : `${formValues.notes}\n\n${pastedNotes}`.trim(),
  };
}
