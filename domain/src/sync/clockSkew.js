/** Converts a device time to server time, given that the device sent its request at sentAt. */
export function correctClockSkew(deviceTime, { sentAt, now }) {
  const serverTime = Date.parse(now);
  const skew = sentAt ? serverTime - Date.parse(sentAt) : 0;
  const correctedTime = Math.min(serverTime, Date.parse(deviceTime) + skew);
  return new Date(Math.max(0, correctedTime)).toISOString();
}
