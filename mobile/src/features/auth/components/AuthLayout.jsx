import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '../../../design-system/components/Card.jsx';
import { FormContainer } from '../../../design-system/components/FormContainer.jsx';
import { GradientHeader } from '../../../design-system/components/GradientHeader.jsx';
import { ScreenContainer } from '../../../design-system/components/ScreenContainer.jsx';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { useThemedStyles } from '../../../design-system/hooks/useThemedStyles.js';

/** children go inside the card and footer below it. */
export function AuthLayout({ title, description, footer, children }) {
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const styles = useThemedStyles(createStyles);
  const [isScrolled, setIsScrolled] = useState(false);
  const header = (
    <GradientHeader title="Leadlark" subtitle="Never miss a follow-up" isFocused={isFocused} />
  );

  return (
    <ScreenContainer edges={[]}>
      <FormContainer
        header={header}
        scrollEventThrottle={32}
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
      >
        <Card style={styles.card}>
          <View>
            <ThemedText role="heading" variant="heading">
              {title}
            </ThemedText>
            <ThemedText color="textSecondary">{description}</ThemedText>
          </View>
          {children}
        </Card>
        {footer}
      </FormContainer>
      {isScrolled && <View style={[styles.statusBarBackground, { height: insets.top }]} />}
    </ScreenContainer>
  );
}

const createStyles = ({ colors, spacing }) => ({
  card: { gap: spacing.lg, padding: spacing.xl },
  // Keeps the white status bar icons readable when the form scrolls under them.
  statusBarBackground: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.primary,
  },
});
