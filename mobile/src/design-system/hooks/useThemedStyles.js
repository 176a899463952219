import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from './useTheme.js';

/** `createStyles(theme)` returns named styles. Declare it at module level so that it is memoized. */
export function useThemedStyles(createStyles) {
  const theme = useTheme();
  return useMemo(() => StyleSheet.create(createStyles(theme)), [createStyles, theme]);
}
