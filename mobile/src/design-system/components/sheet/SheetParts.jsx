// The library takes these parts as component types. They read their content from context, because
// a component created on each render would remount and lose its state and focus.
import { BottomSheetFooter } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useContext } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { SheetContentContext } from '../../contexts.js';
import { useThemedStyles } from '../../hooks/useThemedStyles.js';
import { maxFontScales } from '../../tokens/typography.js';
import { IconButton } from '../IconButton.jsx';
import { ScreenFooter } from '../ScreenFooter.jsx';
import { ThemedText } from '../ThemedText.jsx';

export function SheetBackdrop({ animatedIndex }) {
  const { onClose } = useContext(SheetContentContext);
  const styles = useThemedStyles(createStyles);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], 'clamp'),
  }));

  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Pressable tabIndex={-1} onPress={() => onClose()} style={styles.backdrop} />
    </Animated.View>
  );
}

export function SheetBackground({ style }) {
  const styles = useThemedStyles(createStyles);
  return <View style={[style, styles.background]} />;
}

export function SheetHeader() {
  const { title, subtitle, toolbar, onClose } = useContext(SheetContentContext);
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.header}>
      <View style={styles.handle} />
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <ThemedText role="heading" variant="heading" numberOfLines={3}>
            {title}
          </ThemedText>
          {subtitle ? (
            <ThemedText
              color="textSecondary"
              numberOfLines={3}
              maxFontSizeMultiplier={maxFontScales.title}
            >
              {subtitle}
            </ThemedText>
          ) : null}
        </View>
        <IconButton icon={X} label="Close" onPress={onClose} />
      </View>
      {toolbar}
    </View>
  );
}

export function SheetFooter({ animatedFooterPosition }) {
  const { footer, setFooterHeight } = useContext(SheetContentContext);

  return (
    <BottomSheetFooter animatedFooterPosition={animatedFooterPosition}>
      <ScreenFooter onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
        {footer}
      </ScreenFooter>
    </BottomSheetFooter>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surfaceRaised,
  },
  header: { gap: spacing.xs, paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -11 },
  titles: { flex: 1, gap: spacing.xxs, paddingTop: spacing.sm },
});
