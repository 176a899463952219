import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useStore } from 'react-redux';
import { logUnexpectedError } from '../app/logUnexpectedError.js';
import { useRuntime } from '../app/RuntimeContext.js';
import { saveLocalValue, selectLocalValue } from '../sync/localValues.js';

function getEditedValues(form) {
  const entries = Object.entries(form.getValues());
  return Object.fromEntries(entries.filter(([name]) => form.getFieldState(name).isDirty));
}

/** Restores the draft on mount. Saves it when the app leaves the foreground or the screen unmounts. */
function useDraft(form, storageKey, isFinishedRef) {
  const store = useStore();
  const { appState } = useRuntime().services;

  useEffect(() => {
    const orgId = store.getState().session.activeOrgId;
    const draft = selectLocalValue(store.getState(), storageKey) ?? {};
    for (const [name, value] of Object.entries(draft)) {
      form.setValue(name, value, { shouldDirty: true });
    }

    function saveDraft() {
      const editedValues = isFinishedRef.current ? {} : getEditedValues(form);
      const newDraft = Object.keys(editedValues).length > 0 ? editedValues : null;
      store.dispatch(saveLocalValue(storageKey, newDraft, orgId)).catch(logUnexpectedError);
    }

    const unsubscribe = appState.subscribe(state => state !== 'active' && saveDraft());
    return () => {
      unsubscribe();
      saveDraft();
    };
  }, [appState, form, isFinishedRef, storageKey, store]);
}

/**
 * Protects what is typed into a screen's form: leaving asks first, and the edits survive process
 * termination under draftKey. Pass discardSheetProps to DiscardChangesSheet, and call markSaved after
 * saving and before leaving.
 */
export function useUnsavedForm(form, draftKey) {
  const navigation = useNavigation();
  const { dirtyFields } = useFormState({ control: form.control });
  const isFinishedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);
  useDraft(form, `draft/${draftKey}`, isFinishedRef);

  usePreventRemove(Object.keys(dirtyFields).length > 0, ({ data }) => {
    if (isFinishedRef.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  function markSaved() {
    isFinishedRef.current = true;
  }

  function discardEdits() {
    isFinishedRef.current = true;
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  const discardSheetProps = {
    visible: blockedAction !== null,
    onClose: () => setBlockedAction(null),
    onConfirm: discardEdits,
  };
  return { markSaved, discardSheetProps };
}
