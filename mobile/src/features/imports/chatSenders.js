import { normalizePhoneNumber } from '@leadlark/domain/phoneNumbers';

function isSameName(first, second) {
  return first.toLowerCase() === second?.toLowerCase();
}

/** Returns the user's name among senderNames, or undefined when the names do not identify it. */
export function detectOwnSender(senderNames, { displayName, lead, defaultCountry }) {
  // WhatsApp names a contact that is not in the address book by its number.
  const isLead = name =>
    isSameName(name, lead.name) || normalizePhoneNumber(name, defaultCountry) === lead.phone;
  const candidates = senderNames.filter(name => !isLead(name));
  if (senderNames.length === 2 && candidates.length === 1) {
    return candidates[0];
  }
  return candidates.find(name => isSameName(name, displayName));
}
