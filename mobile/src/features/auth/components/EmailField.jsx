import Mail from 'lucide-react-native/icons/mail';
import { FormTextField } from '../../../design-system/components/FormFields.jsx';

export function EmailField(fieldProps) {
  return (
    <FormTextField
      name="email"
      label="Email"
      icon={Mail}
      keyboardType="email-address"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
