import { getPreviousPeriod } from '@leadlark/domain/reports/periods';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DateTimeDialog } from '../../../design-system/components/DateTimeDialog.jsx';
import { IconButton } from '../../../design-system/components/IconButton.jsx';
import { ScalePressable } from '../../../design-system/components/ScalePressable.jsx';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { useTheme } from '../../../design-system/hooks/useTheme.js';
import { sizes, spacing } from '../../../design-system/tokens/layout.js';
import { maxFontScales } from '../../../design-system/tokens/typography.js';
import { CURRENT_PERIOD_NAMES, formatPeriod } from '../periodText.js';

/**
 * onSelectDate receives a timestamp in the chosen period. The text scale is limited, because the picker
 * stays fixed above the report.
 */
export function PeriodPicker({ period, isInProgress, onSelectDate }) {
  const { colors } = useTheme();
  // Captured on opening, because Android's picker resets its selection when its value changes.
  const [dialogProps, setDialogProps] = useState(null);
  const previousPeriod = getPreviousPeriod(period);
  const caption = isInProgress
    ? `${CURRENT_PERIOD_NAMES[period.type]} so far`
    : `Compared with the ${period.type} before`;

  function handleConfirm(date) {
    setDialogProps(null);
    onSelectDate(date.toISOString());
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        label={`Previous ${period.type}`}
        variant="tinted"
        onPress={() => onSelectDate(previousPeriod.start)}
      />
      <ScalePressable
        aria-label={`${formatPeriod(period)}, choose a date`}
        haptic="selection"
        onPress={() => setDialogProps({ value: new Date(period.start), maximumDate: new Date() })}
        style={styles.dateButton}
      >
        <View style={styles.row}>
          <CalendarDays size={16} color={colors.textAccent} />
          <ThemedText
            variant="subheading"
            align="center"
            maxFontSizeMultiplier={maxFontScales.compact}
            style={styles.title}
          >
            {formatPeriod(period)}
          </ThemedText>
        </View>
        <ThemedText
          variant="caption"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={maxFontScales.compact}
        >
          {caption}
        </ThemedText>
      </ScalePressable>
      <IconButton
        icon={ChevronRight}
        label={`Next ${period.type}`}
        variant="tinted"
        disabled={isInProgress}
        onPress={() => onSelectDate(period.end)}
      />
      {dialogProps && (
        <DateTimeDialog
          mode="date"
          {...dialogProps}
          onConfirm={handleConfirm}
          onCancel={() => setDialogProps(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  dateButton: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  title: { flexShrink: 1 },
});
