import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../design-system/components/Button.jsx';
import { IconButton } from '../../../design-system/components/IconButton.jsx';
import { ScalePressable } from '../../../design-system/components/ScalePressable.jsx';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { useTheme } from '../../../design-system/hooks/useTheme.js';
import { sizes, spacing } from '../../../design-system/tokens/layout.js';
import { maxFontScales } from '../../../design-system/tokens/typography.js';

const VIEWS = {
  month: { addPages: addMonths, otherView: 'week', ToggleIcon: ChevronUp },
  week: { addPages: addWeeks, otherView: 'month', ToggleIcon: ChevronDown },
};

export function CalendarToolbar({ view, selectedDay, now, onChangeView, onSelectDay }) {
  const { colors } = useTheme();
  const { addPages, otherView, ToggleIcon } = VIEWS[view];
  const title = format(selectedDay, isSameYear(selectedDay, now) ? 'MMMM' : 'MMM yyyy');

  return (
    <View style={styles.toolbar}>
      <ScalePressable
        aria-label={`${title}, show ${otherView}`}
        haptic="selection"
        onPress={() => onChangeView(otherView)}
        style={styles.toggle}
      >
        <ThemedText
          variant="subheading"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScales.compact}
          style={styles.title}
        >
          {title}
        </ThemedText>
        <ToggleIcon size={18} strokeWidth={2.5} color={colors.textAccent} />
      </ScalePressable>
      {!isSameDay(selectedDay, now) && (
        <Button label="Today" variant="text" size="small" onPress={() => onSelectDay(now)} />
      )}
      <IconButton
        icon={ChevronLeft}
        label={`Previous ${view}`}
        onPress={() => onSelectDay(addPages(selectedDay, -1))}
      />
      <IconButton
        icon={ChevronRight}
        label={`Next ${view}`}
        onPress={() => onSelectDay(addPages(selectedDay, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  toggle: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
  },
  title: { flexShrink: 1 },
});
