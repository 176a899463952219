import { passwordResetRequestSchema } from '@leadlark/domain/schemas/accountSchemas';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Banner } from '../../../design-system/components/Banner.jsx';
import { Button } from '../../../design-system/components/Button.jsx';
import { SubmitErrorBanner } from '../../../forms/SubmitErrorBanner.jsx';
import { useValidatedForm } from '../../../forms/useValidatedForm.js';
import { AuthLayout } from '../components/AuthLayout.jsx';
import { EmailField } from '../components/EmailField.jsx';
import { requestPasswordReset } from '../signInThunks.js';

export function PasswordResetScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const [requestedEmail, setRequestedEmail] = useState(null);
  const { control, submit, isSubmitting } = useValidatedForm({
    schema: passwordResetRequestSchema,
    defaultValues: { email: route.params.email },
    onSubmit: async values => {
      setRequestedEmail(null);
      await dispatch(requestPasswordReset(values));
      setRequestedEmail(values.email);
    },
  });

  return (
    <AuthLayout
      title="Reset your password"
      description="We will email you a link to choose a new one."
      footer={<Button label="Back to sign in" variant="text" onPress={navigation.goBack} />}
    >
      <EmailField control={control} returnKeyType="send" onSubmitEditing={submit} />
      <SubmitErrorBanner control={control} />
      {requestedEmail && (
        <Banner
          tone="green"
          title="Check your email"
          message={`If ${requestedEmail} has an account, a link is on its way. It works for one hour.`}
        />
      )}
      <Button label="Send reset link" size="large" loading={isSubmitting} onPress={submit} />
    </AuthLayout>
  );
}
