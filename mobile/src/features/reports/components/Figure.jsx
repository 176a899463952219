import { View } from 'react-native';
import { ScalePressable } from '../../../design-system/components/ScalePressable.jsx';

/** One element for a screen reader, named by label. It is a button only with onPress. */
export function Figure({ label, onPress, ...viewProps }) {
  if (!onPress) {
    return <View accessible aria-label={label} {...viewProps} />;
  }
  return <ScalePressable aria-label={label} haptic="selection" onPress={onPress} {...viewProps} />;
}
