import { useWindowDimensions, View } from 'react-native';
import { Avatar } from '../../../design-system/components/Avatar.jsx';
import { Badge } from '../../../design-system/components/Badge.jsx';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { useThemedStyles } from '../../../design-system/hooks/useThemedStyles.js';
import { formatInteger } from '../../../formatting/text.js';
import { useDrillDown } from '../useDrillDown.js';
import { Figure } from './Figure.jsx';

const MIN_CELL_WIDTH = 72;
/** With less room for the rank, avatar and name, the overdue badge wraps under them. */
const MIN_IDENTITY_WIDTH = 150;

/** The other props are those of createDrillDown. */
function Cell({ label, memberName, ...subset }) {
  const styles = useThemedStyles(createStyles);
  const createDrillDown = useDrillDown();
  const { fontScale } = useWindowDimensions();
  const count = (subset.leads ?? subset.followUps).length;

  return (
    <Figure
      label={`${memberName}, ${subset.title}, ${formatInteger(count)}`}
      onPress={createDrillDown({ ...subset, subtitle: memberName })}
      style={[styles.cell, { flexBasis: MIN_CELL_WIDTH * fontScale }]}
    >
      <ThemedText variant="subheading" color={count > 0 ? 'textPrimary' : 'textSecondary'}>
        {formatInteger(count)}
      </ThemedText>
      <ThemedText variant="caption" color="textSecondary">
        {label}
      </ThemedText>
    </Figure>
  );
}

/** row is an item of selectMemberRanking. */
export function MemberTableRow({ row, rank, showOverdue }) {
  const styles = useThemedStyles(createStyles);
  const createDrillDown = useDrillDown();
  const { fontScale } = useWindowDimensions();
  const { member, name, overdueFollowUps } = row;
  const overdueText = `${formatInteger(overdueFollowUps.length)} overdue`;

  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <View style={[styles.identity, { flexBasis: MIN_IDENTITY_WIDTH * fontScale }]}>
          <ThemedText
            variant="captionBold"
            color="textTertiary"
            aria-label={`Rank ${rank}`}
            style={styles.rank}
          >
            {rank}
          </ThemedText>
          <Avatar name={name} size={32} />
          <View style={styles.names}>
            <ThemedText variant="bodyBold" numberOfLines={1}>
              {name}
            </ThemedText>
            {(member.departed || !member.active) && (
              <ThemedText variant="caption" color="textTertiary">
                No longer active
              </ThemedText>
            )}
          </View>
        </View>
        {showOverdue && overdueFollowUps.length > 0 && (
          <Figure
            label={`${name}, ${overdueText}`}
            onPress={createDrillDown({
              title: 'Overdue follow-ups',
              subtitle: name,
              followUps: overdueFollowUps,
            })}
            style={styles.overdue}
          >
            <Badge label={overdueText} tone="red" />
          </Figure>
        )}
      </View>
      <View style={styles.cells}>
        <Cell label="Handled" title="Leads handled" memberName={name} leads={row.handledLeads} />
        <Cell label="Converted" title="Conversions" memberName={name} leads={row.convertedLeads} />
        <Cell
          label="Follow-ups"
          title="Follow-ups done"
          memberName={name}
          followUps={row.doneFollowUps}
        />
      </View>
    </View>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) => ({
  row: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  heading: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  identity: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  rank: { minWidth: spacing.md },
  names: { flex: 1 },
  overdue: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  cells: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
});
