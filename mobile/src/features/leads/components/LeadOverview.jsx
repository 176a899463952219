import { LEAD_SOURCE_LABELS } from '@leadlark/domain/labels';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Badge } from '../../../design-system/components/Badge.jsx';
import { Card } from '../../../design-system/components/Card.jsx';
import { SectionHeader } from '../../../design-system/components/SectionHeader.jsx';
import { SettingsGroup } from '../../../design-system/components/SettingsGroup.jsx';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';
import { resolveToneName } from '../../../design-system/tokens/tones.js';
import { formatRelativeDateTime } from '../../../formatting/dates.js';
import { useNow } from '../../../hooks/useNow.js';
import { selectRecords } from '../../../sync/recordSelectors.js';
import { LeadFollowUpList } from '../../follow-ups/components/LeadFollowUpList.jsx';
import { selectIsSolo } from '../../organizations/organizationSelectors.js';
import { getLeadCategory, getLeadTags } from '../leadSelectors.js';
import { LeadAssigneeRow } from './LeadAssigneeRow.jsx';

export function LeadOverview({ lead }) {
  return (
    <View style={styles.overview}>
      <LeadFollowUpList lead={lead} />
      {lead.notes !== '' && (
        <View style={styles.section}>
          <SectionHeader title="Notes" />
          <Card>
            <ThemedText selectable>{lead.notes}</ThemedText>
          </Card>
        </View>
      )}
      <View style={styles.section}>
        <SectionHeader title="Details" />
        <LeadDetails lead={lead} />
      </View>
    </View>
  );
}

function LeadDetails({ lead }) {
  const now = useNow();
  const isSolo = useSelector(selectIsSolo);
  const category = useSelector(state => getLeadCategory(lead, selectRecords(state).category));
  const tagsById = useSelector(state => selectRecords(state).tag);
  const tags = getLeadTags(lead, tagsById);
  const formatTimestamp = timestamp => formatRelativeDateTime(timestamp, now);

  return (
    <SettingsGroup>
      {!isSolo && <LeadAssigneeRow lead={lead} />}
      {lead.email && <DetailRow label="Email" text={lead.email} />}
      <DetailRow label="Source" text={LEAD_SOURCE_LABELS[lead.source]} />
      {category && (
        <DetailRow label="Category">
          <Badge label={category.name} tone={resolveToneName(category.color)} />
        </DetailRow>
      )}
      {tags.length > 0 && (
        <DetailRow label="Tags">
          {tags.map(tag => (
            <Badge key={tag.id} label={tag.name} />
          ))}
        </DetailRow>
      )}
      <DetailRow
        label="Last contact"
        text={lead.lastContactAt ? formatTimestamp(lead.lastContactAt) : 'None yet'}
      />
      {lead.convertedAt && <DetailRow label="Converted" text={formatTimestamp(lead.convertedAt)} />}
      <DetailRow label="Added" text={formatTimestamp(lead.createdAt)} />
    </SettingsGroup>
  );
}

function DetailRow({ label, text, children }) {
  return (
    <View accessible style={styles.row}>
      <ThemedText color="textSecondary">{label}</ThemedText>
      <View style={styles.values}>
        {children ?? (
          <ThemedText variant="bodyBold" align="right" selectable style={styles.text}>
            {text}
          </ThemedText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.xl, padding: spacing.screen },
  section: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  values: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  text: { width: '100%' },
});
