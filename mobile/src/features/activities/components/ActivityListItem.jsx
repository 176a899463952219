import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { ScalePressable } from '../../../design-system/components/ScalePressable.jsx';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { useThemedStyles } from '../../../design-system/hooks/useThemedStyles.js';
import { formatRelativeDateTime } from '../../../formatting/dates.js';
import { useNow } from '../../../hooks/useNow.js';
import { SyncMark } from '../../sync-status/components/SyncMark.jsx';
import { selectActivityContext } from '../activitySelectors.js';
import { describeActivity, getActorName } from '../describeActivity.js';
import { ActivityIcon } from './ActivityIcon.jsx';
import { ConflictingField } from './ConflictingField.jsx';

/**
 * A row of a lead's timeline or, with leadName and onPress, of the team's feed. messageBody previews
 * the message of a `message` activity. hasConnector draws a line to the next row.
 */
export function ActivityListItem({ activity, leadName, messageBody, hasConnector, onPress }) {
  const styles = useThemedStyles(createStyles);
  const context = useSelector(selectActivityContext);
  const now = useNow();
  const { title, text, conflictingFields = [] } = describeActivity(activity, { ...context, now });
  const actorName = getActorName(activity, context.membersByUserId);
  const caption = `${actorName} · ${formatRelativeDateTime(activity.at, now)}`;
  // In the timeline, an overwritten value can be copied back into the lead.
  const textProps = onPress ? { numberOfLines: 2 } : { selectable: true };

  const content = (
    <>
      <View style={styles.iconColumn}>
        <ActivityIcon activity={activity} />
        {hasConnector && <View style={styles.connector} />}
      </View>
      <View style={styles.texts}>
        {leadName ? (
          <ThemedText variant="bodyBold" numberOfLines={1}>
            {leadName}
          </ThemedText>
        ) : null}
        <ThemedText variant={leadName ? 'body' : 'bodyBold'}>{title}</ThemedText>
        {text ? (
          <ThemedText color="textSecondary" {...textProps}>
            {text}
          </ThemedText>
        ) : null}
        {messageBody ? (
          <ThemedText color="textSecondary" numberOfLines={2}>
            {messageBody}
          </ThemedText>
        ) : null}
        {conflictingFields.map(field => (
          <ConflictingField key={field.label} field={field} textProps={textProps} />
        ))}
        <View style={styles.captionRow}>
          <ThemedText variant="caption" color="textTertiary" style={styles.caption}>
            {caption}
          </ThemedText>
          <SyncMark recordId={activity.detail.messageId ?? activity.id} />
        </View>
      </View>
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <ScalePressable
      aria-label={[leadName, title, caption].filter(Boolean).join(', ')}
      haptic="selection"
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </ScalePressable>
  );
}

const createStyles = ({ colors, spacing }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  iconColumn: { alignItems: 'center' },
  // The negative margin extends the line through the padding of both rows.
  connector: {
    flex: 1,
    width: 2,
    marginTop: spacing.xs,
    marginBottom: -spacing.xl,
    borderRadius: 1,
    backgroundColor: colors.border,
  },
  texts: { flex: 1, gap: spacing.xxs },
  captionRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  caption: { flexShrink: 1 },
});
