import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText.js';
import { useTheme } from '../hooks/useTheme.js';
import { useThemedStyles } from '../hooks/useThemedStyles.js';
import { spacing } from '../tokens/layout.js';
import { FieldContainer } from './FieldContainer.jsx';
import { createFieldStyles } from './fieldStyles.js';
import { IconButton } from './IconButton.jsx';
import { ThemedText } from './ThemedText.jsx';
import { ThemedTextInput } from './ThemedTextInput.jsx';

const PASSWORD_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false };

/** Other props, including `ref`, go to the TextInput. `secureTextEntry` adds a visibility toggle. */
export function TextField({
  label,
  hint,
  error,
  icon: Icon,
  prefix,
  trailing,
  secureTextEntry = false,
  multiline = false,
  onBlur,
  style,
  ...inputProps
}) {
  const { colors } = useTheme();
  const fieldStyles = useThemedStyles(createFieldStyles);
  const isLargeText = useIsLargeText();
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <FieldContainer label={label} hint={hint} error={error} style={style}>
      <View
        style={[
          fieldStyles.outline,
          isFocused && (error ? fieldStyles.focusedInvalid : fieldStyles.focused),
          Boolean(error) && fieldStyles.invalid,
        ]}
      >
        {Icon && <Icon size={18} color={isFocused ? colors.textAccent : colors.textTertiary} />}
        {prefix ? (
          <ThemedText variant="input" color="textSecondary">
            {prefix}
          </ThemedText>
        ) : null}
        <ThemedTextInput
          aria-label={label}
          accessibilityHint={error || hint}
          secureTextEntry={secureTextEntry && !isPasswordVisible}
          multiline={multiline}
          // By default, the keyboard closes before onSubmitEditing can focus the next field.
          submitBehavior={inputProps.returnKeyType === 'next' ? 'submit' : undefined}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={multiline && [styles.multiline, isLargeText && styles.largeMultiline]}
          {...(secureTextEntry && PASSWORD_INPUT_PROPS)}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            icon={isPasswordVisible ? EyeOff : Eye}
            label={isPasswordVisible ? 'Hide password' : 'Show password'}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            style={fieldStyles.trailingButton}
          />
        )}
        {trailing ? <View style={fieldStyles.trailingButton}>{trailing}</View> : null}
      </View>
    </FieldContainer>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 112,
    maxHeight: 220,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
  largeMultiline: { minHeight: 160 },
});
