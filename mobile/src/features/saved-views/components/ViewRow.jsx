import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { OptionRow } from '../../../design-system/components/OptionRow.jsx';
import { formatCount } from '../../../formatting/text.js';
import { selectActiveView, selectViewLeadCount } from '../savedViewSelectors.js';

/** children are controls that follow the row. */
export function ViewRow({ view, icon, tone, now, onPress, children }) {
  const leadCount = useSelector(state => selectViewLeadCount(state, view, now));
  const isActive = useSelector(state => selectActiveView(state)?.id === view.id);
  const option = { label: view.name, description: formatCount(leadCount, 'lead'), icon, tone };

  return (
    <View style={styles.row}>
      <OptionRow
        option={option}
        selected={isActive}
        onPress={() => onPress(view)}
        style={styles.option}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  option: { flex: 1 },
});
