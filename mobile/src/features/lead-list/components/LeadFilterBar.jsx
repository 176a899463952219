import { isLeadFilterEmpty } from '@leadlark/domain/leadFilter';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Chip } from '../../../design-system/components/Chip.jsx';
import { ChipScrollRow } from '../../../design-system/components/ChipScrollRow.jsx';
import { SearchField } from '../../../design-system/components/SearchField.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';
import { ViewChip } from '../../saved-views/components/ViewChip.jsx';
import { selectFilterDimensions } from '../filterDimensions.js';
import { selectFilter, selectQuery } from '../leadListSelectors.js';
import { filterCleared, queryChanged } from '../leadListSlice.js';
import { FilterChip } from './FilterChip.jsx';

const MAX_QUERY_LENGTH = 200;

export function LeadFilterBar({ resultCount }) {
  const dispatch = useDispatch();
  const query = useSelector(selectQuery);
  const filter = useSelector(selectFilter);
  const dimensions = useSelector(selectFilterDimensions);

  return (
    <View style={styles.bar}>
      <SearchField
        label="Search leads"
        placeholder="Name, phone, tag or note"
        maxLength={MAX_QUERY_LENGTH}
        value={query}
        onChangeText={text => dispatch(queryChanged(text))}
        style={styles.search}
      />
      <ChipScrollRow>
        <ViewChip />
        {!isLeadFilterEmpty(filter) && (
          <Chip
            label="Clear"
            aria-label="Clear filters"
            icon={X}
            onPress={() => dispatch(filterCleared())}
          />
        )}
        {dimensions.map(dimension => (
          <FilterChip key={dimension.filterKey} dimension={dimension} resultCount={resultCount} />
        ))}
      </ChipScrollRow>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.xs, paddingVertical: spacing.xs },
  search: { marginHorizontal: spacing.screen, marginBottom: spacing.xxs },
});
