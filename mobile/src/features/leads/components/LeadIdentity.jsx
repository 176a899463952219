import { LEAD_PRIORITY_LABELS } from '@leadlark/domain/labels';
import { formatMoney } from '@leadlark/domain/money';
import { formatPhoneNumber } from '@leadlark/domain/phoneNumbers';
import Flame from 'lucide-react-native/icons/flame';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Avatar } from '../../../design-system/components/Avatar.jsx';
import { Badge } from '../../../design-system/components/Badge.jsx';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';
import { maxFontScales } from '../../../design-system/tokens/typography.js';
import { selectCurrency } from '../../organizations/organizationSelectors.js';
import { SyncMark } from '../../sync-status/components/SyncMark.jsx';
import { LEAD_PRIORITY_TONES } from '../leadOptions.js';

/** At title size, a longer name would push the contact buttons off a small screen. */
const MAX_TITLE_LENGTH = 40;

export function LeadIdentity({ lead }) {
  const currency = useSelector(selectCurrency);

  return (
    <View style={styles.identity}>
      <Avatar name={lead.name} size={64} />
      <ThemedText
        role="heading"
        variant={lead.name.length > MAX_TITLE_LENGTH ? 'subheading' : 'title'}
        align="center"
        maxFontSizeMultiplier={maxFontScales.title}
        selectable
        style={styles.name}
      >
        {lead.name}
      </ThemedText>
      <ThemedText color="textSecondary" selectable>
        {formatPhoneNumber(lead.phone)}
      </ThemedText>
      <View style={styles.facts}>
        {lead.value !== null && (
          <ThemedText variant="subheading">{formatMoney(lead.value, currency)}</ThemedText>
        )}
        <Badge
          label={`${LEAD_PRIORITY_LABELS[lead.priority]} priority`}
          tone={LEAD_PRIORITY_TONES[lead.priority]}
          icon={lead.priority === 'hot' ? Flame : undefined}
        />
        <SyncMark recordId={lead.id} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center' },
  name: { alignSelf: 'stretch', marginTop: spacing.sm },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
});
