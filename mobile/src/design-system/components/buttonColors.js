const NONE = 'transparent';

/** Returns { text, background, border } by button variant. Only `tinted` and `text` use `toneName`. */
export function getButtonColors({ colors, tones }, toneName) {
  const tone = tones[toneName];
  return {
    primary: { text: colors.textOnPrimary, background: colors.primary, border: NONE },
    destructive: { text: colors.textOnPrimary, background: colors.destructive, border: NONE },
    tinted: { text: tone.text, background: tone.background, border: NONE },
    outlined: { text: colors.textPrimary, background: colors.surface, border: colors.borderStrong },
    text: { text: tone.text, background: NONE, border: NONE },
    plain: { text: colors.textSecondary, background: NONE, border: NONE },
  };
}
