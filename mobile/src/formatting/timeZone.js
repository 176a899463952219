/** Returns the IANA name of the device's time zone, or undefined if Hermes cannot provide it. */
export function getDeviceTimeZone() {
  try {
    return new Intl.DateTimeFormat().resolvedOptions().timeZone;
  } catch {
    return undefined;
  }
}
