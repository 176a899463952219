// The sheets that change one field without a confirmation. Each calls onSave(plan, options).
import { planFieldChange, planTagAddition, planTagRemoval } from '@leadlark/domain/bulkPlans';
import { useSelector } from 'react-redux';
import { ChoiceSheet } from '../../../design-system/components/ChoiceSheet.jsx';
import { formatCount } from '../../../formatting/text.js';
import {
  LEAD_PRIORITY_OPTIONS,
  selectCategoryOptions,
  selectTagOptions,
} from '../../leads/leadOptions.js';
import { MultipleChoiceActionSheet } from './MultipleChoiceActionSheet.jsx';

export function BulkPrioritySheet({ leads, onSave, ...sheetProps }) {
  return (
    <ChoiceSheet
      title={`Priority of ${formatCount(leads.length, 'lead')}`}
      options={LEAD_PRIORITY_OPTIONS}
      onChange={priority => onSave(planFieldChange(leads, { priority }), { verb: 'Updated' })}
      {...sheetProps}
    />
  );
}

export function BulkCategorySheet({ leads, onSave, ...sheetProps }) {
  const categoryOptions = useSelector(selectCategoryOptions);

  return (
    <ChoiceSheet
      title={`Category of ${formatCount(leads.length, 'lead')}`}
      subtitle={
        categoryOptions.length === 0
          ? 'An owner or manager creates categories in Settings.'
          : undefined
      }
      options={[...categoryOptions, { value: null, label: 'No category' }]}
      onChange={categoryId => onSave(planFieldChange(leads, { categoryId }), { verb: 'Updated' })}
      {...sheetProps}
    />
  );
}

export function BulkTagAdditionSheet({ leads, onSave, ...sheetProps }) {
  const tagOptions = useSelector(selectTagOptions);

  return (
    <MultipleChoiceActionSheet
      title={`Add tags to ${formatCount(leads.length, 'lead')}`}
      options={tagOptions}
      emptyMessage="No tags yet. An owner or manager creates them in Settings."
      getConfirmLabel={tagCount => (tagCount === 1 ? 'Add tag' : 'Add tags')}
      onConfirm={tagIds => onSave(planTagAddition(leads, tagIds), { verb: 'Tagged' })}
      {...sheetProps}
    />
  );
}

export function BulkTagRemovalSheet({ leads, onSave, ...sheetProps }) {
  const tagOptions = useSelector(selectTagOptions);
  const usedTagIds = new Set(sheetProps.visible ? leads.flatMap(lead => lead.tagIds) : []);

  return (
    <MultipleChoiceActionSheet
      title={`Remove tags from ${formatCount(leads.length, 'lead')}`}
      options={tagOptions.filter(({ value }) => usedTagIds.has(value))}
      emptyMessage="The selected leads have no tags"
      getConfirmLabel={tagCount => (tagCount === 1 ? 'Remove tag' : 'Remove tags')}
      onConfirm={tagIds => onSave(planTagRemoval(leads, tagIds), { verb: 'Updated' })}
      {...sheetProps}
    />
  );
}
