import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useState } from 'react';
import { TextInput } from 'react-native';
import { MaxFontScaleContext, SheetContentContext } from '../contexts.js';
import { useTheme } from '../hooks/useTheme.js';
import { useThemedStyles } from '../hooks/useThemedStyles.js';

/** The bare input of TextField and SearchField. Inside a sheet, it moves the sheet above the keyboard. */
export function ThemedTextInput({ style, ...inputProps }) {
  const { colors, colorScheme } = useTheme();
  const styles = useThemedStyles(createStyles);
  const maxFontScale = useContext(MaxFontScaleContext);
  const Input = useContext(SheetContentContext) ? SheetTextInput : TextInput;

  return (
    <Input
      placeholderTextColor={colors.textTertiary}
      cursorColor={colors.textAccent}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={maxFontScale}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

// A `value` held outside the sheet crosses the portal one render late. Without a local copy, each
// keystroke would briefly restore the previous text, which moves the cursor and ends composition.
function SheetTextInput({ value, onChangeText, ...inputProps }) {
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }

  function handleChangeText(nextText) {
    setText(nextText);
    onChangeText?.(nextText);
  }

  return <BottomSheetTextInput value={text} onChangeText={handleChangeText} {...inputProps} />;
}

const createStyles = ({ colors, sizes, spacing, typography }) => ({
  // No lineHeight: on iOS it moves the text of a single-line input off centre.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    color: colors.textPrimary,
  },
});
