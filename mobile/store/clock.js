/** The time and the device's zone, refreshed each minute and on return to the app. */
import { AppState } from 'react-native';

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

/** `{now, zone}` as of the last tick. */
export const readClock = () => (reading ??= { now: Date.now(), zone: deviceZone() });

/** Calls back on each tick, and returns the function that stops it. */
export function watchClock(listener) {
  if (listeners.size === 0) stopTicking = startTicking();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopTicking();
  };
}
