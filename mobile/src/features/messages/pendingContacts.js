// A pending contact is a call or message that was handed to another app and has no answer yet:
// `{ id, orgId, kind: 'call' | 'message', leadId, leadName, followUpId, startedAt }`, with `channel`
// and `body` for a message. Its id becomes the id of the logged record, so it is logged at most once.
import { v4 as createUuid } from 'uuid';
import { saveLocalValue, selectLocalValue } from '../../sync/localValues.js';
import { selectOrgId } from '../../sync/recordSelectors.js';

const STORAGE_KEY = 'pendingContacts';

function listContactsOfOrganization(state, orgId) {
  return selectLocalValue(state, STORAGE_KEY, orgId) ?? [];
}

/** Covers every organization, because a notification or a link can restart the app in another one. */
export function listPendingContacts(state) {
  return Object.keys(state.replicas).flatMap(orgId => listContactsOfOrganization(state, orgId));
}

export function removePendingContact({ id, orgId }) {
  return (dispatch, getState) => {
    const contacts = listContactsOfOrganization(getState(), orgId);
    const otherContacts = contacts.filter(contact => contact.id !== id);
    return dispatch(saveLocalValue(STORAGE_KEY, otherContacts, orgId));
  };
}

/**
 * Opens url and resolves to whether an app handled it. The contact is persisted first, because the
 * system may terminate this process as soon as the other app opens.
 */
export function startContact({ lead, url, followUpId = null, ...fields }) {
  return async (dispatch, getState, { services }) => {
    const orgId = selectOrgId(getState());
    const contact = {
      id: createUuid(),
      orgId,
      leadId: lead.id,
      leadName: lead.name,
      followUpId,
      startedAt: new Date().toISOString(),
      ...fields,
    };
    const contacts = [contact, ...listContactsOfOrganization(getState(), orgId)];
    await dispatch(saveLocalValue(STORAGE_KEY, contacts, orgId));
    try {
      await services.linking.openUrl(url);
      return true;
    } catch {
      await dispatch(removePendingContact(contact));
      return false;
    }
  };
}
