import { MIN_PASSWORD_LENGTH } from '@leadlark/domain/limits';
import Lock from 'lucide-react-native/icons/lock';
import { FormTextField } from '../../../design-system/components/FormFields.jsx';

export function PasswordField({ isNewPassword = false, ...fieldProps }) {
  return (
    <FormTextField
      name="password"
      label="Password"
      icon={Lock}
      hint={isNewPassword ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined}
      secureTextEntry
      autoComplete={isNewPassword ? 'new-password' : 'current-password'}
      returnKeyType="go"
      {...fieldProps}
    />
  );
}
