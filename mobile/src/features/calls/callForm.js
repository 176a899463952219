import { callDetailSchema } from '@leadlark/domain/schemas/recordSchemas';
import { futureDueAtField } from '../follow-ups/followUpFormSchema.js';
import { pastTimeField } from '../messages/contactLogging.js';

export const callFormSchema = callDetailSchema.shape({
  outcome: callDetailSchema.fields.outcome.required('Choose how the call went.'),
  at: pastTimeField,
  nextDueAt: futureDueAtField.nullable(),
});

export function buildCallFormValues(at) {
  return {
    outcome: null,
    note: '',
    at,
    nextDueAt: null,
    shouldMarkContacted: true,
    shouldCompleteFollowUp: null,
  };
}

/**
 * Until the user chooses, a call that did not connect leaves its follow-up open unless another one is
 * scheduled, so that the lead is not forgotten.
 */
export function getShouldCompleteFollowUp({ shouldCompleteFollowUp, outcome, nextDueAt }) {
  return shouldCompleteFollowUp ?? (outcome === 'connected' || nextDueAt !== null);
}
