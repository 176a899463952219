import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../design-system/components/Card.jsx';
import { FormContainer } from '../../../design-system/components/FormContainer.jsx';
import { GradientHeader } from '../../../design-system/components/GradientHeader.jsx';
import { ScreenContainer } from '../../../design-system/components/ScreenContainer.jsx';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';

/** children go inside the card and footer below it. */
export function AuthLayout({ title, description, footer, children }) {
  const isFocused = useIsFocused();
  const header = (
    <GradientHeader title="Leadlark" subtitle="Never miss a follow-up" isFocused={isFocused} />
  );

  return (
    <ScreenContainer edges={[]}>
      <FormContainer header={header}>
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
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.xl },
});
