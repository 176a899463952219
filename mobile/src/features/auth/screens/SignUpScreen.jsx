import { signUpSchema } from '@leadlark/domain/schemas/accountSchemas';
import User from 'lucide-react-native/icons/user';
import { useDispatch } from 'react-redux';
import { Button } from '../../../design-system/components/Button.jsx';
import { FormTextField } from '../../../design-system/components/FormFields.jsx';
import { SubmitErrorBanner } from '../../../forms/SubmitErrorBanner.jsx';
import { useValidatedForm } from '../../../forms/useValidatedForm.js';
import { AuthLayout } from '../components/AuthLayout.jsx';
import { EmailField } from '../components/EmailField.jsx';
import { PasswordField } from '../components/PasswordField.jsx';
import { signUp } from '../signInThunks.js';

const FIELD_ERRORS_BY_CODE = {
  email_taken: { field: 'email', message: 'This email already has an account. Sign in instead.' },
};

export function SignUpScreen({ navigation }) {
  const dispatch = useDispatch();
  const { form, control, submit, isSubmitting } = useValidatedForm({
    schema: signUpSchema,
    defaultValues: { displayName: '', email: '', password: '' },
    fieldErrorsByCode: FIELD_ERRORS_BY_CODE,
    onSubmit: values => dispatch(signUp(values)),
  });

  return (
    <AuthLayout
      title="Create your account"
      description="Keep every lead and follow-up in one place."
      footer={
        <Button label="I already have an account" variant="text" onPress={navigation.goBack} />
      }
    >
      <FormTextField
        control={control}
        name="displayName"
        label="Your name"
        icon={User}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField
        control={control}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField control={control} isNewPassword onSubmitEditing={submit} />
      <SubmitErrorBanner control={control} />
      <Button label="Sign up" size="large" loading={isSubmitting} onPress={submit} />
    </AuthLayout>
  );
}
