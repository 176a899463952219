import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../../design-system/components/Button.jsx';
import { Chip } from '../../../design-system/components/Chip.jsx';
import { ChoiceSheet } from '../../../design-system/components/ChoiceSheet.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';
import { formatCount } from '../../../formatting/text.js';
import { listSelectedLabels } from '../filterDimensions.js';
import { selectFilter } from '../leadListSelectors.js';
import { filterChanged } from '../leadListSlice.js';

function formatChipLabel(dimensionLabel, selectedLabels) {
  if (selectedLabels.length > 1) {
    return `${dimensionLabel} · ${selectedLabels.length}`;
  }
  return selectedLabels[0] ?? dimensionLabel;
}

/** A chip and its sheet for one entry of selectFilterDimensions. */
export function FilterChip({ dimension, resultCount }) {
  const dispatch = useDispatch();
  const filter = useSelector(selectFilter);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { filterKey, label, options } = dimension;
  const selectedLabels = listSelectedLabels(dimension, filter);
  const isActive = selectedLabels.length > 0;
  const title = `Filter by ${label.toLowerCase()}`;

  const closeSheet = () => setIsSheetVisible(false);
  const changeValues = values => dispatch(filterChanged({ [filterKey]: values }));

  const footer = (
    <View style={styles.footer}>
      <Button
        label="Clear"
        variant="outlined"
        size="large"
        disabled={!isActive}
        onPress={() => changeValues([])}
      />
      <Button
        label={`Show ${formatCount(resultCount, 'lead')}`}
        size="large"
        onPress={closeSheet}
        style={styles.showButton}
      />
    </View>
  );

  return (
    <>
      <Chip
        label={formatChipLabel(label, selectedLabels)}
        aria-label={title}
        aria-valuetext={selectedLabels.join(', ')}
        selected={isActive}
        trailingIcon={ChevronDown}
        onPress={() => setIsSheetVisible(true)}
        style={styles.chip}
      />
      <ChoiceSheet
        multiple
        visible={isSheetVisible}
        onClose={closeSheet}
        title={title}
        options={options}
        value={filter[filterKey]}
        onChange={changeValues}
        footer={footer}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: 240 },
  footer: { flexDirection: 'row', gap: spacing.sm },
  showButton: { flex: 1 },
});
