import HapticFeedback from 'react-native-haptic-feedback';

const LIBRARY_TYPE_BY_FEEDBACK_TYPE = {
  selection: 'selection',
  impact: 'impactLight',
  success: 'notificationSuccess',
};

export const haptics = {
  triggerFeedback: type => HapticFeedback.trigger(LIBRARY_TYPE_BY_FEEDBACK_TYPE[type]),
};
