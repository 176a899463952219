import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThemedStyles } from '../hooks/useThemedStyles.js';

/**
 * The root of a screen. `edges` lists the vertical safe-area insets to apply. The bottom is off by
 * default because ScreenScrollView, ScreenFooter, FormContainer and the tab bar apply it.
 */
export function ScreenContainer({ edges = ['top'], ...viewProps }) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: edges.includes('top') ? insets.top : 0,
    paddingBottom: edges.includes('bottom') ? insets.bottom : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return <View style={[styles.screen, padding]} {...viewProps} />;
}

const createStyles = ({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
});
