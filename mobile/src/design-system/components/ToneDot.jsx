import { View } from 'react-native';
import { useTheme } from '../hooks/useTheme.js';

export function ToneDot({ tone, size = 8 }) {
  const { radii, tones } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: radii.pill,
        backgroundColor: tones[tone].solid,
      }}
    />
  );
}
