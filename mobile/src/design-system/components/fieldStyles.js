/** The outline that text, search, select and date fields share. */
export const createFieldStyles = ({ colors, radii, sizes, spacing, tones }) => ({
  outline: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.textAccent, boxShadow: `0 0 0 3px ${tones.violet.border}` },
  invalid: { borderColor: colors.error },
  focusedInvalid: { boxShadow: `0 0 0 3px ${tones.red.border}` },
  trailingButton: { marginRight: -spacing.md + spacing.xxs },
});
