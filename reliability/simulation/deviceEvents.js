// Each event is a function of the simulation and the device to which it happens.

export function receiveSocketEvent(simulation, device) {
  return device.runEvent(() => device.controls.emitSocketEvent('lead:changed'));
}

export function fireTimers(simulation, device) {
  return device.fireTimers();
}

export function enterAirplaneMode(simulation, device) {
  return device.setAirplaneMode(true);
}

export function fillStorage(simulation, device) {
  device.controls.setStorageFull(true);
}

export function restartApp(simulation, device) {
  return device.restart();
}

export function scheduleCrash({ random }, device) {
  device.crashAfterWrites(random.generateInteger(0, 8));
}

export function clearDeviceFaults(simulation, device) {
  device.controls.setStorageFull(false);
  return device.setAirplaneMode(false);
}
