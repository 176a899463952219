import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { SelectionMark } from '../../../design-system/components/SelectionMark.jsx';
import { SettingsRow } from '../../../design-system/components/SettingsRow.jsx';
import { formatCount } from '../../../formatting/text.js';
import { selectActiveView, selectViewLeadCount } from '../savedViewSelectors.js';

/** children are controls that follow the row. */
export function ViewRow({ view, icon, tone, now, onPress, children }) {
  const leadCount = useSelector(state => selectViewLeadCount(state, view, now));
  const isActive = useSelector(state => selectActiveView(state)?.id === view.id);

  return (
    <View style={styles.row}>
      <SettingsRow
        role="radio"
        aria-checked={isActive}
        label={view.name}
        description={formatCount(leadCount, 'lead')}
        icon={icon}
        tone={tone}
        trailing={isActive && <SelectionMark checked round />}
        showChevron={false}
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
