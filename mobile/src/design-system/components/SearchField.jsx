import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import { useTheme } from '../hooks/useTheme.js';
import { useThemedStyles } from '../hooks/useThemedStyles.js';
import { createFieldStyles } from './fieldStyles.js';
import { IconButton } from './IconButton.jsx';
import { ThemedTextInput } from './ThemedTextInput.jsx';

/** `label` is the accessible name and the default placeholder. */
export function SearchField({ value, onChangeText, label = 'Search', style, ...inputProps }) {
  const { colors, sizes } = useTheme();
  const styles = useThemedStyles(createFieldStyles);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.outline, { minHeight: sizes.button }, isFocused && styles.focused, style]}>
      <Search size={18} color={isFocused ? colors.textAccent : colors.textTertiary} />
      <ThemedTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        {...inputProps}
      />
      {value ? (
        <IconButton
          icon={X}
          label="Clear search"
          onPress={() => onChangeText('')}
          style={styles.trailingButton}
        />
      ) : null}
    </View>
  );
}
