import { LEAD_PRIORITY_LABELS } from '@leadlark/domain/labels';
import Flame from 'lucide-react-native/icons/flame';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { ToneDot } from '../../../design-system/components/ToneDot.jsx';
import { useTheme } from '../../../design-system/hooks/useTheme.js';
import { spacing } from '../../../design-system/tokens/layout.js';
import { LEAD_PRIORITY_TONES } from '../../leads/leadOptions.js';

export function PriorityIndicator({ priority }) {
  const tone = LEAD_PRIORITY_TONES[priority];
  const { solid } = useTheme().tones[tone];
  const isHot = priority === 'hot';
  const textProps = isHot
    ? { variant: 'captionBold', tone }
    : { variant: 'caption', color: 'textSecondary' };

  return (
    <View style={styles.row}>
      {isHot ? <Flame size={14} color={solid} fill={solid} /> : <ToneDot tone={tone} />}
      <ThemedText {...textProps}>{LEAD_PRIORITY_LABELS[priority]}</ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
