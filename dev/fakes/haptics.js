const FEEDBACK_TYPES = ['selection', 'impact', 'success'];

export function createFakeHaptics() {
  const triggeredTypes = [];

  return {
    service: {
      triggerFeedback(type) {
        if (!FEEDBACK_TYPES.includes(type)) {
          throw new Error(`type must be one of ${FEEDBACK_TYPES.join(', ')}, received "${type}"`);
        }
        triggeredTypes.push(type);
      },
    },
    controls: { getHapticFeedbackTypes: () => [...triggeredTypes] },
  };
}
