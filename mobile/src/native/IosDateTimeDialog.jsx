import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { darkColors, lightColors } from '../design-system/tokens/colors.js';
import { radii, sizes, spacing } from '../design-system/tokens/layout.js';
import { typography } from '../design-system/tokens/typography.js';

/** The picker displays an out-of-range date as the nearest limit and emits no change event. */
function clampDate(date, minimumDate, maximumDate) {
  if (minimumDate && date < minimumDate) {
    return minimumDate;
  }
  if (maximumDate && date > maximumDate) {
    return maximumDate;
  }
  return date;
}

function ToolbarButton({ label, color, onPress }) {
  return (
    <Pressable
      accessibilityRole="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressedButton]}
    >
      <Text style={[typography.subheading, { color }]}>{label}</Text>
    </Pressable>
  );
}

/** iOS provides the picker as a view only, so this adds the sheet and its buttons. */
export function IosDateTimeDialog({
  mode,
  value,
  minimumDate,
  maximumDate,
  colorScheme,
  onConfirm,
  onCancel,
}) {
  const [draftDate, setDraftDate] = useState(null);
  const insets = useSafeAreaInsets();
  const colors = colorScheme === 'dark' ? darkColors : lightColors;
  const selectedDate = clampDate(draftDate ?? value, minimumDate, maximumDate);

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={[styles.fill, { backgroundColor: colors.backdrop }]}>
        <Pressable accessible={false} onPress={() => onCancel()} style={styles.fill} />
        <View
          accessibilityViewIsModal
          onAccessibilityEscape={onCancel}
          style={[
            styles.sheet,
            { backgroundColor: colors.surfaceRaised, paddingBottom: insets.bottom },
          ]}
        >
          <View style={styles.toolbar}>
            <ToolbarButton label="Cancel" color={colors.textSecondary} onPress={() => onCancel()} />
            <ToolbarButton
              label="Done"
              color={colors.textAccent}
              onPress={() => onConfirm(selectedDate)}
            />
          </View>
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={selectedDate}
            minimumDate={minimumDate}
            maximumDate={maximumDate}
            themeVariant={colorScheme}
            accentColor={colors.textAccent}
            onValueChange={(_event, date) => setDraftDate(date)}
          />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: {
    alignItems: 'center',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  toolbar: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: spacing.xs,
  },
  button: { justifyContent: 'center', minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  pressedButton: { opacity: 0.5 },
});
