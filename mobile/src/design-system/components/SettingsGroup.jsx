import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../tokens/layout.js';
import { Card } from './Card.jsx';
import { Divider } from './Divider.jsx';
import { ThemedText } from './ThemedText.jsx';

/** A card with a divider between its direct children. */
export function SettingsGroup({ title, footer, children }) {
  return (
    <View style={styles.group}>
      {title ? (
        <ThemedText role="heading" variant="label" color="textSecondary" style={styles.text}>
          {title}
        </ThemedText>
      ) : null}
      <Card padded={false} style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer ? (
        <ThemedText variant="caption" color="textTertiary" style={styles.text}>
          {footer}
        </ThemedText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  text: { paddingHorizontal: spacing.xs },
  card: { paddingVertical: spacing.xxs },
  divider: { marginLeft: spacing.lg },
});
