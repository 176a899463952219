import HapticFeedback from 'react-native-haptic-feedback';
import { haptics } from './haptics.js';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['selection', 'selection'],
  ['impact', 'impactLight'],
  ['success', 'notificationSuccess'],
])('triggerFeedback maps %s to %s', (feedbackType, expectedLibraryType) => {
  haptics.triggerFeedback(feedbackType);

  expect(HapticFeedback.trigger).toHaveBeenLastCalledWith(expectedLibraryType);
});
