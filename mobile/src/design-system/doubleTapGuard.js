export const DOUBLE_TAP_MS = 320;

/**
 * Returns runSingleTap(action), which ignores the second tap of a double tap. Share one among the rows
 * of a list whose actions remove a row, because the next row then moves under the finger.
 */
export function createDoubleTapGuard() {
  let lastTapAt = -Infinity;

  return function runSingleTap(action) {
    // The device's clock can move backwards.
    if (Math.abs(Date.now() - lastTapAt) < DOUBLE_TAP_MS) {
      return undefined;
    }
    lastTapAt = Date.now();
    return action();
  };
}
