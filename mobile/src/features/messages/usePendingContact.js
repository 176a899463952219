import { useEffect, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { useRuntime } from '../../app/RuntimeContext.js';
import { listPendingContacts } from './pendingContacts.js';

function listContactIds(store) {
  return listPendingContacts(store.getState()).map(contact => contact.id);
}

/**
 * Returns the contact to ask about, or null. Only the contacts that were pending at start-up or at the
 * last return to the foreground are due, so no question shows while the other app is still opening.
 * postponeContacts hides them until the next return.
 */
export function usePendingContact() {
  const store = useStore();
  const { appState } = useRuntime().services;
  const [dueIds, setDueIds] = useState(() => listContactIds(store));
  const contact = useSelector(
    state => listPendingContacts(state).find(({ id }) => dueIds.includes(id)) ?? null,
  );

  useEffect(
    () =>
      appState.subscribe(state => {
        if (state === 'active') {
          setDueIds(listContactIds(store));
        }
      }),
    [appState, store],
  );

  return { contact, postponeContacts: () => setDueIds([]) };
}
