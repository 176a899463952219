import { View } from 'react-native';
import { useThemedStyles } from '../hooks/useThemedStyles.js';

export function Divider({ style }) {
  const styles = useThemedStyles(createStyles);
  return <View style={[styles.line, style]} />;
}

const createStyles = ({ colors }) => ({
  line: { height: 1, backgroundColor: colors.divider },
});
