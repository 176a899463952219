import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { getErrorMessage } from '../api/errorMessages.js';
import { logUnexpectedError } from '../app/logUnexpectedError.js';
import { useIsLargeText } from '../design-system/hooks/useIsLargeText.js';
import { usePendingAction } from '../design-system/hooks/usePendingAction.js';
import { hideToast, showToast } from '../design-system/toast.js';

/**
 * Returns react-hook-form's `form` and `control`, with `submit` and `isSubmitting`. submit validates
 * against schema and calls onSubmit with the cast values, once at a time. If onSubmit rejects,
 * fieldErrorsByCode[error.code], `{ field, message }`, places the message; SubmitErrorBanner shows
 * any other error.
 */
export function useValidatedForm({ schema, onSubmit, fieldErrorsByCode = {}, ...formOptions }) {
  const isLargeText = useIsLargeText();
  const form = useForm({ resolver: yupResolver(schema), ...formOptions });

  async function submitValues(values) {
    try {
      await onSubmit(values);
    } catch (error) {
      logUnexpectedError(error);
      const { field = 'root', message } = fieldErrorsByCode[error.code] ?? {};
      // An earlier toast would cover the banner.
      hideToast();
      form.setError(field, { message: message ?? getErrorMessage(error) });
    }
  }

  /** A text field scrolls into view by taking focus. With large text, others stay off the screen. */
  function reportFirstError(errors) {
    const { message, ref } = Object.values(errors)[0];
    if (isLargeText && message && !ref?.focus) {
      showToast({ type: 'error', message });
    }
  }

  const [submit, isSubmitting] = usePendingAction(() =>
    form.handleSubmit(submitValues, reportFirstError)(),
  );
  return { form, control: form.control, submit, isSubmitting };
}
