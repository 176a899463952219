import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAndroidBack } from '../../design-system/hooks/useAndroidBack.js';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Back returns to the previous step. Back on the first step, or leaving the screen, asks before it
 * calls onDiscard. Both do nothing while isLocked. Pass discardSheetProps to DiscardChangesSheet.
 * isEnteringStep is true while a tap can still be the second half of a double tap on Next.
 */
export function useWizardSteps({ isLocked, onDiscard }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [stepIndex, setStepIndex] = useState(0);
  const [isEnteringStep, setIsEnteringStep] = useState(false);
  const [discardRequest, setDiscardRequest] = useState(null);

  useEffect(() => {
    if (!isEnteringStep) {
      return undefined;
    }
    const timer = setTimeout(() => setIsEnteringStep(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isEnteringStep]);

  function goForward() {
    setStepIndex(stepIndex + 1);
    setIsEnteringStep(true);
  }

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
    isEnteringStep,
    goBack,
    goForward,
    discardSheetProps: {
      visible: discardRequest !== null,
      onClose: () => setDiscardRequest(null),
      onConfirm: confirmDiscard,
    },
  };
}
