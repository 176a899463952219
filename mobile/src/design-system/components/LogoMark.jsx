import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../hooks/useTheme.js';

// The path of assets/logo.svg.
const BIRD_PATH =
  'M82 37L73.8 41.8C73 57 64 68.5 48 70.5C39 71.6 31.5 74 24 78C20.5 76.3 17.3 73.5 15 70C35 63.5 49.5 55 53.5 41C54.3 38.2 55.4 35.9 57 34C54 31.6 52.2 28.5 51.5 24.5C56 27.9 60.5 29.1 65 29.5C69 29.8 72 32 73.3 35.4ZM66.2 35.6A1.9 1.9 0 0 0 66.2 39.4A1.9 1.9 0 0 0 66.2 35.6ZM21 18C28.5 28.5 43 29.5 50 41C47.8 47.8 43.3 53.3 36.3 57.7C23.5 51 18 36 21 18Z';

/** The white bird, for a violet surface. */
export function LogoMark({ size }) {
  const { colors } = useTheme();

  return (
    <Svg aria-hidden width={size} height={size} viewBox="14 13 70 70">
      <Path d={BIRD_PATH} fill={colors.textOnPrimary} />
    </Svg>
  );
}
