import { StyleSheet } from 'react-native';
import { spacing } from '../tokens/layout.js';

/** The layout that settings, switch and option rows share. */
export const rowStyles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  value: { maxWidth: '36%' },
});
