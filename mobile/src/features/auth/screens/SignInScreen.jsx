import { signInSchema } from '@leadlark/domain/schemas/accountSchemas';
import { useDispatch } from 'react-redux';
import { Button } from '../../../design-system/components/Button.jsx';
import { SubmitErrorBanner } from '../../../forms/SubmitErrorBanner.jsx';
import { useValidatedForm } from '../../../forms/useValidatedForm.js';
import { ROUTES } from '../../../navigation/routeNames.js';
import { AuthLayout } from '../components/AuthLayout.jsx';
import { EmailField } from '../components/EmailField.jsx';
import { PasswordField } from '../components/PasswordField.jsx';
import { SessionNoticeBanner } from '../components/SessionNoticeBanner.jsx';
import { signIn } from '../signInThunks.js';

const FIELD_ERRORS_BY_CODE = {
  invalid_credentials: { field: 'password', message: 'That email and password do not match.' },
};

export function SignInScreen({ navigation }) {
  const dispatch = useDispatch();
  const { form, control, submit, isSubmitting } = useValidatedForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    fieldErrorsByCode: FIELD_ERRORS_BY_CODE,
    onSubmit: values => dispatch(signIn(values)),
  });

  function openPasswordReset() {
    navigation.navigate(ROUTES.passwordReset, { email: form.getValues('email') });
  }

  return (
    <AuthLayout
      title="Welcome back"
      description="Sign in to pick up where you left off."
      footer={
        <Button
          label="Create an account"
          variant="tinted"
          onPress={() => navigation.navigate(ROUTES.signUp)}
        />
      }
    >
      <SessionNoticeBanner />
      <EmailField
        control={control}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField control={control} onSubmitEditing={submit} />
      <SubmitErrorBanner control={control} />
      <Button label="Sign in" size="large" loading={isSubmitting} onPress={submit} />
      <Button label="Forgot password?" variant="text" size="small" onPress={openPasswordReset} />
    </AuthLayout>
  );
}
