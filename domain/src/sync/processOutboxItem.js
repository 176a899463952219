import { isKnownTimeZone } from '../schemas/organizationSchemas.js';
import { getEarlierTimestamp } from '../timestamps.js';
import { applyOutboxItem } from './applyOutboxItem.js';
import { correctClockSkew } from './clockSkew.js';
import { OutboxItemError } from './OutboxItemError.js';
import { validateOutboxItem } from './validateOutboxItem.js';

function correctEventTimes(item, { now, sentAt }) {
  const { at, updatedAt } = item.payload;
  const correctedTime = correctClockSkew(updatedAt, {
    now,
    sentAt: item.usesServerTime ? null : sentAt,
  });
  const payload = { ...item.payload, updatedAt: correctedTime };
  if (at) {
    // An `at` that differs from updatedAt was chosen by the user, not read from the device's clock.
    payload.at = at === updatedAt ? correctedTime : getEarlierTimestamp(at, now);
  }
  return { ...item, payload };
}

function assertKnownTimeZone({ timeZone }) {
  if (timeZone !== undefined && !isKnownTimeZone(timeZone)) {
    throw new OutboxItemError('validation_failed', `timeZone ${timeZone} is not an IANA zone`, {
      timeZone: 'Choose a time zone.',
    });
  }
}

/**
 * Validates and applies an untrusted item as a server does, and returns its result.
 * context is `{ orgId, actor: { userId, role }, now, sentAt, createId }`.
 */
export function processOutboxItem(workingSet, untrustedItem, context) {
  const id = typeof untrustedItem?.id === 'string' ? untrustedItem.id : null;
  try {
    const organization = workingSet.getRecord('organization', context.orgId);
    const item = correctEventTimes(validateOutboxItem(untrustedItem, organization), context);
    assertKnownTimeZone(item.payload);
    const status = applyOutboxItem(workingSet, item, { ...context, detectsConflicts: true });
    return { id, status };
  } catch (error) {
    if (!(error instanceof OutboxItemError)) {
      throw error;
    }
    const { code, message, details } = error;
    return { id, status: 'rejected', error: { code, message, details } };
  }
}
