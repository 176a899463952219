import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenFooter } from './ScreenFooter.jsx';
import { ScreenScrollView } from './ScreenScrollView.jsx';

/**
 * Must be a direct child of ScreenContainer: KeyboardAvoidingView measures its position in its
 * parent, which then includes the header. Other props go to ScreenScrollView.
 */
export function FormContainer({ footer, ...scrollViewProps }) {
  const insets = useSafeAreaInsets();

  // Android needs padding too, because an edge-to-edge window does not resize for the keyboard.
  // The negative offset lets the keyboard cover the footer's home-bar inset.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={footer ? -insets.bottom : 0}
      style={styles.container}
    >
      <ScreenScrollView {...scrollViewProps} />
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
