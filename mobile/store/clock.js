/** The time and the device's zone, refreshed each minute and on return to the app. */
import { AppState } from 'react-native';
import { appStore } from '.';
import { SLIP_MS } from './serverClock';

const MINUTE_MS = 60_000;
const listeners = new Set();
let reading = null;
let stopTicking = null;

/** The device's IANA time zone. */
export const deviceZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;

function startTicking() {
  let timer;
  const schedule = () => (timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS)));
  function tick() {
    clearTimeout(timer);
    schedule();
    reading = null;
    listeners.forEach((listener) => listener());
  }
  schedule();
  const appState = AppState.addEventListener('change', tick);
  return () => {
    clearTimeout(timer);
    appState?.remove();
    reading = null;
  };
}

/** The device's time, unless it has slipped so far that today's entries would go in another year. */
function present() {
  const [device, server] = [Date.now(), appStore.serverNow()];
  return Math.abs(device - server) > SLIP_MS ? server : device;
}

/** `{now, zone}` as of the last tick. */
export const readClock = () => (reading ??= { now: present(), zone: deviceZone() });

/** Calls back on each tick, and returns the function that stops it. */
export function watchClock(listener) {
  if (listeners.size === 0) stopTicking = startTicking();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopTicking();
  };
}
