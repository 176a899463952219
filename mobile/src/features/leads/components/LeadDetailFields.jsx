import { getCurrencyPrefix } from '@leadlark/domain/money';
import { useSelector } from 'react-redux';
import { FormSelectField, FormTextField } from '../../../design-system/components/FormFields.jsx';
import { selectCurrency } from '../../organizations/organizationSelectors.js';
import { selectCategoryOptions } from '../leadOptions.js';
import { LeadTagsField } from './LeadTagsField.jsx';

const NO_CATEGORY_OPTION = { value: null, label: 'No category' };

export function LeadDetailFields({ control }) {
  const currency = useSelector(selectCurrency);
  const categoryOptions = useSelector(selectCategoryOptions);

  return (
    <>
      {categoryOptions.length > 0 && (
        <FormSelectField
          control={control}
          name="categoryId"
          label="Category"
          placeholder={NO_CATEGORY_OPTION.label}
          options={[...categoryOptions, NO_CATEGORY_OPTION]}
        />
      )}
      <LeadTagsField control={control} />
      <FormTextField
        control={control}
        name="value"
        label="Estimated value"
        prefix={getCurrencyPrefix(currency).trim()}
        placeholder="Optional"
        keyboardType="decimal-pad"
        returnKeyType="done"
      />
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="What do they need?"
        multiline
      />
    </>
  );
}
