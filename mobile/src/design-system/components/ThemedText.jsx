import { useContext } from 'react';
import { Text } from 'react-native';
import { MaxFontScaleContext } from '../contexts.js';
import { useTheme } from '../hooks/useTheme.js';
import { maxFontScales } from '../tokens/typography.js';

const TITLE_VARIANTS = ['largeTitle', 'title', 'heading'];

/** `color` is a key of theme.colors. `tone`, a key of theme.tones, takes precedence. */
export function ThemedText({
  variant = 'body',
  color = 'textPrimary',
  tone,
  align,
  style,
  ...textProps
}) {
  const { colors, tones, typography } = useTheme();
  const containerMaxScale = useContext(MaxFontScaleContext);
  const variantMaxScale = TITLE_VARIANTS.includes(variant)
    ? maxFontScales.title
    : maxFontScales.body;
  const textColor = tone ? tones[tone].text : colors[color];

  return (
    <Text
      maxFontSizeMultiplier={Math.min(containerMaxScale, variantMaxScale)}
      style={[typography[variant], { color: textColor, textAlign: align }, style]}
      {...textProps}
    />
  );
}
