import { buildBoardColumns } from '@leadlark/domain/boardColumns';
import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { spacing } from '../../../design-system/tokens/layout.js';
import { selectFilter } from '../../lead-list/leadListSelectors.js';
import { LeadStatusSheet } from '../../leads/components/LeadStatusSheet.jsx';
import { selectAvailableLead } from '../../leads/leadSelectors.js';
import { PipelineColumn } from './PipelineColumn.jsx';

const MAX_COLUMN_WIDTH = 320;
/** Leaves the edge of the next column visible, which shows that the board scrolls. */
const COLUMN_WIDTH_RATIO = 0.78;
const COLUMN_GAP = spacing.sm;

/** listProps go to each column's VirtualizedLeadList. */
export function PipelineBoard({ leads, ...listProps }) {
  const { statuses } = useSelector(selectFilter);
  const columns = useMemo(() => buildBoardColumns(leads, statuses), [leads, statuses]);
  const [movingLeadId, setMovingLeadId] = useState(null);
  const movingLead = useSelector(state => selectAvailableLead(state, movingLeadId));
  const windowWidth = useWindowDimensions().width;
  const columnWidth = Math.min(MAX_COLUMN_WIDTH, Math.round(windowWidth * COLUMN_WIDTH_RATIO));

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={columnWidth + COLUMN_GAP}
        decelerationRate="fast"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.columns}
      >
        {columns.map(column => (
          <PipelineColumn
            key={column.status}
            column={column}
            width={columnWidth}
            onMove={setMovingLeadId}
            {...listProps}
          />
        ))}
      </ScrollView>
      <LeadStatusSheet
        lead={movingLead}
        visible={movingLeadId !== null}
        onClose={() => setMovingLeadId(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  columns: {
    gap: COLUMN_GAP,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
