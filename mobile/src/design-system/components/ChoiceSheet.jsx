import { useState } from 'react';
import { toggleValue } from '../selection.js';
import { ListBottomSheet } from './BottomSheet.jsx';
import { Button } from './Button.jsx';
import { EmptyState } from './EmptyState.jsx';
import { OptionRow } from './OptionRow.jsx';
import { SearchField } from './SearchField.jsx';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 10;

function filterOptions(options, query) {
  const searchText = query.toLowerCase();
  return options.filter(({ label, description }) =>
    `${label} ${description ?? ''}`.toLowerCase().includes(searchText),
  );
}

/**
 * A single choice calls `onClose`, then `onChange`. With `multiple`, `value` is an array, each tap
 * calls `onChange`, and Done calls `onClose`. `renderListHeader({ query, clearQuery })` adds a row
 * above the options, such as one that creates an option from the search text.
 */
export function ChoiceSheet({
  visible,
  onClose,
  options,
  value,
  onChange,
  multiple = false,
  searchable = options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH,
  searchLabel,
  emptyMessage = 'Nothing to choose from yet',
  renderListHeader,
  ...sheetProps
}) {
  const [searchText, setSearchText] = useState('');
  if (!visible && searchText !== '') {
    setSearchText('');
  }
  const query = searchText.trim();

  function selectOption(option) {
    if (multiple) {
      onChange(toggleValue(value, option.value));
      return;
    }
    onClose();
    onChange(option.value);
  }

  function renderOption({ item: option }) {
    const isSelected = multiple ? value.includes(option.value) : option.value === value;
    return (
      <OptionRow
        option={option}
        selected={isSelected}
        multiple={multiple}
        onPress={() => selectOption(option)}
      />
    );
  }

  return (
    <ListBottomSheet
      visible={visible}
      onClose={onClose}
      fullHeight={searchable}
      toolbar={
        searchable && (
          <SearchField label={searchLabel} value={searchText} onChangeText={setSearchText} />
        )
      }
      footer={multiple && <Button label="Done" size="large" onPress={onClose} />}
      listProps={{
        data: query ? filterOptions(options, query) : options,
        keyExtractor: option => String(option.value),
        renderItem: renderOption,
        ListHeaderComponent: renderListHeader?.({ query, clearQuery: () => setSearchText('') }),
        ListEmptyComponent: <EmptyState compact title={query ? 'No matches' : emptyMessage} />,
      }}
      {...sheetProps}
    />
  );
}
