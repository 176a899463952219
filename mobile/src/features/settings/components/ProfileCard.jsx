import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Avatar } from '../../../design-system/components/Avatar.jsx';
import { Card } from '../../../design-system/components/Card.jsx';
import { Divider } from '../../../design-system/components/Divider.jsx';
import { ScalePressable } from '../../../design-system/components/ScalePressable.jsx';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { useTheme } from '../../../design-system/hooks/useTheme.js';
import { spacing } from '../../../design-system/tokens/layout.js';
import { selectCurrentMember } from '../../../sync/recordSelectors.js';
import { OrganizationSwitcher } from '../../organizations/components/OrganizationSwitcher.jsx';

export function ProfileCard({ onOpenAccount }) {
  const { colors } = useTheme();
  const { displayName, email } = useSelector(selectCurrentMember);

  return (
    <Card padded={false}>
      <ScalePressable
        aria-label="Account"
        aria-valuetext={`${displayName}, ${email}`}
        haptic="selection"
        onPress={onOpenAccount}
        style={styles.profile}
      >
        <Avatar name={displayName} size={56} />
        <View style={styles.texts}>
          <ThemedText variant="heading" numberOfLines={2}>
            {displayName}
          </ThemedText>
          <ThemedText color="textSecondary" numberOfLines={1}>
            {email}
          </ThemedText>
        </View>
        <ChevronRight size={18} color={colors.textTertiary} />
      </ScalePressable>
      <Divider />
      <OrganizationSwitcher />
    </Card>
  );
}

const styles = StyleSheet.create({
  profile: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  texts: { flex: 1 },
});
