import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../../api/errorMessages.js';
import { Card } from '../../../design-system/components/Card.jsx';
import { ErrorState } from '../../../design-system/components/ErrorState.jsx';
import { LoadingSkeleton } from '../../../design-system/components/LoadingSkeleton.jsx';
import { SectionHeader } from '../../../design-system/components/SectionHeader.jsx';
import { SettingsGroup } from '../../../design-system/components/SettingsGroup.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector.js';
import { selectMemberRanking } from '../reportSelectors.js';
import { MemberTableRow } from './MemberTableRow.jsx';

const COLLAPSED_ROW_COUNT = 5;

/** history is the result of usePeriodActivities for the period of report. */
export function MemberTable({ title, report, history, now }) {
  const { activities, error, reload } = history;
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = useFocusedSelector(
    state => activities && selectMemberRanking(state, { summary: report.summary, activities, now }),
  );
  const toggleAction = rows?.length > COLLAPSED_ROW_COUNT && {
    label: isExpanded ? 'Show fewer' : `Show all ${rows.length}`,
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <View style={styles.section}>
      <SectionHeader title={title} action={toggleAction} />
      {error && (
        <Card>
          <ErrorState
            compact
            title="Couldn't load the team's activity"
            message={getErrorMessage(error)}
            onRetry={reload}
          />
        </Card>
      )}
      {!rows && !error && <LoadingSkeleton rowCount={3} />}
      {rows && (
        <SettingsGroup footer="Ranked by conversions, then by follow-ups done.">
          {(isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)).map((row, index) => (
            <MemberTableRow
              key={row.member.userId}
              row={row}
              rank={index + 1}
              showOverdue={report.isInProgress}
            />
          ))}
        </SettingsGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
