import { useEffect, useRef } from 'react';
import { useStore } from 'react-redux';
import { logUnexpectedError } from '../app/logUnexpectedError.js';
import { useRuntime } from '../app/RuntimeContext.js';
import { saveLocalValue, selectLocalValue } from '../sync/localValues.js';

function getDraft(form) {
  const editedEntries = Object.entries(form.getValues()).filter(
    ([name]) => form.getFieldState(name).isDirty,
  );
  return editedEntries.length > 0 ? Object.fromEntries(editedEntries) : null;
}

/**
 * Keeps the edits of form under draftKey when it unmounts or the app leaves the
 * foreground, until markSaved is called. Does nothing without draftKey.
 */
export function useFormDraft(form, draftKey) {
  const store = useStore();
  const { appState } = useRuntime().services;
  const isSavedRef = useRef(false);

  useEffect(() => {
    if (!draftKey) {
      return undefined;
    }
    const storageKey = `draft/${draftKey}`;
    const { activeOrgId } = store.getState().session;
    Object.entries(selectLocalValue(store.getState(), storageKey) ?? {}).forEach(([name, value]) =>
      form.setValue(name, value, { shouldDirty: true }),
    );

    function saveDraft() {
      const draft = isSavedRef.current ? null : getDraft(form);
      store.dispatch(saveLocalValue(storageKey, draft, activeOrgId)).catch(logUnexpectedError);
    }

    const unsubscribe = appState.subscribe(state => state !== 'active' && saveDraft());
    return () => {
      unsubscribe();
      saveDraft();
    };
  }, [appState, draftKey, form, store]);

  function markSaved() {
    isSavedRef.current = true;
  }

  return { markSaved };
}
