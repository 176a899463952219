import Bookmark from 'lucide-react-native/icons/bookmark';
import Building from 'lucide-react-native/icons/building';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Phone from 'lucide-react-native/icons/phone';
import Folder from 'lucide-react-native/icons/folder';
import Tag from 'lucide-react-native/icons/tag';
import User from 'lucide-react-native/icons/user';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Card } from '../../../design-system/components/Card.jsx';
import { IconTile } from '../../../design-system/components/IconTile.jsx';
import { RowText } from '../../../design-system/components/RowText.jsx';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';
import { selectRecords, selectReplicaContents } from '../../../sync/recordSelectors.js';
import { describeOutboxItem, describeRecoveredRecord } from '../describeChange.js';

const ICONS_BY_ENTITY = {
  lead: User,
  followUp: CalendarClock,
  message: MessageCircle,
  activity: Phone,
  category: Folder,
  tag: Tag,
  template: MessageSquareText,
  savedView: Bookmark,
  organization: Building,
};

function ChangeCard({ description, tone, children }) {
  const { entity, subject, action, text } = description;

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconTile icon={ICONS_BY_ENTITY[entity]} tone={tone} />
        <RowText label={subject} description={action} />
      </View>
      {text ? (
        <ThemedText selectable color="textSecondary" numberOfLines={4}>
          {text}
        </ThemedText>
      ) : null}
      {children}
    </Card>
  );
}

export function OutboxItemCard({ orgId, item, ...cardProps }) {
  const records = useSelector(state => selectRecords(state, orgId));
  return <ChangeCard description={describeOutboxItem(item, records)} {...cardProps} />;
}

export function RecoveredRecordCard({ orgId, recoveredRecord }) {
  const records = useSelector(state => selectRecords(state, orgId));
  const recoveredRecordsById = useSelector(
    state => selectReplicaContents(state, orgId).recoveredRecords,
  );
  const description = describeRecoveredRecord(recoveredRecord, records, recoveredRecordsById);
  return <ChangeCard description={description} tone="amber" />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
