import { useId } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../hooks/useTheme.js';
import { useThemedStyles } from '../hooks/useThemedStyles.js';
import { LogoMark } from './LogoMark.jsx';
import { ThemedText } from './ThemedText.jsx';

/**
 * Extends under the status bar, so its ScreenContainer needs `edges={[]}`. It sets light status bar
 * text while `isFocused`, which must be false when another screen covers this one.
 */
export function GradientHeader({ title, subtitle, isFocused = true }) {
  const { colors, spacing } = useTheme();
  const styles = useThemedStyles(createStyles);
  const paddingTop = useSafeAreaInsets().top + spacing.xxl;
  const gradientId = useId();

  return (
    <View style={[styles.header, { paddingTop }]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={colors.gradientStart} />
              <Stop offset="1" stopColor={colors.gradientEnd} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
          <Circle cx="96%" cy="12%" r={150} fill={colors.gradientHighlight} />
          <Circle cx="96%" cy="12%" r={92} fill={colors.gradientHighlight} />
        </Svg>
      </View>
      <View style={styles.logo}>
        <LogoMark size={52} />
      </View>
      <ThemedText role="heading" variant="largeTitle" color="textOnPrimary">
        {title}
      </ThemedText>
      {subtitle ? (
        <ThemedText variant="input" color="textOnPrimaryMuted">
          {subtitle}
        </ThemedText>
      ) : null}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  header: {
    overflow: 'hidden',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xxl,
    paddingBottom: spacing.xxxl,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
    backgroundColor: colors.primary,
    marginBottom: spacing.md,
  },
  logo: { marginBottom: spacing.sm },
});
