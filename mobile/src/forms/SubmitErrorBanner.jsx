import { useFormState } from 'react-hook-form';
import { Banner } from '../design-system/components/Banner.jsx';

export function SubmitErrorBanner({ control }) {
  const { errors } = useFormState({ control });
  return errors.root ? <Banner tone="red" message={errors.root.message} /> : null;
}
