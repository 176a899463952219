import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useFormDraft } from './useFormDraft.js';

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
  const draft = useFormDraft(form, draftKey);

  usePreventRemove(Object.keys(dirtyFields).length > 0, ({ data }) => {
    if (isFinishedRef.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  function markSaved() {
    isFinishedRef.current = true;
    draft.markSaved();
  }

  function discardEdits() {
    markSaved();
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
