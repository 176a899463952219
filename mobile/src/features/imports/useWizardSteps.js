import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useAndroidBack } from '../../design-system/hooks/useAndroidBack.js';

/**
 * Back returns to the previous step. Back on the first step, or leaving the screen, asks before it
 * calls onDiscard. Both do nothing while isLocked. Pass discardSheetProps to DiscardChangesSheet.
 */
export function useWizardSteps({ isLocked, onDiscard }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [stepIndex, setStepIndex] = useState(0);
  const [discardRequest, setDiscardRequest] = useState(null);

  function goBack() {
    if (isLocked) {
      return;
    }
    if (stepIndex > 0) {
      setStepIndex(stepIndex - 1);
    } else {
      setDiscardRequest({ blockedAction: null });
    }
  }

  function confirmDiscard() {
    setDiscardRequest(null);
    onDiscard();
    if (discardRequest.blockedAction) {
      navigation.dispatch(discardRequest.blockedAction);
    }
  }

  useAndroidBack(isFocused, goBack);
  usePreventRemove(true, ({ data }) => {
    if (!isLocked) {
      setDiscardRequest({ blockedAction: data.action });
    }
  });

  return {
    stepIndex,
    goBack,
    goForward: () => setStepIndex(stepIndex + 1),
    discardSheetProps: {
      visible: discardRequest !== null,
      onClose: () => setDiscardRequest(null),
      onConfirm: confirmDiscard,
    },
  };
}
