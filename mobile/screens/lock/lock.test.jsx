/** The lock on a phone, over stand-ins for its biometrics, its switcher and its comings and goings. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import biometrics from 'expo-local-authentication/build/ExpoLocalAuthentication';
import capture from 'expo-screen-capture/build/ExpoScreenCapture';
import { AppState, Platform, TextInput } from 'react-native';
import { changeLock, removeLock, setPin } from '@/hooks/lock/unlocking';
import { openSheet } from '@/hooks/sheets';
import { loadLocks, useLockStore } from '@/store/lock';
import { renderScreen, renderSheet } from '@/testing/renderScreen';

jest.mock('expo-crypto', () => {
  const { createHash, randomBytes } = require('node:crypto');
  return {
    getRandomBytes: (count) => new Uint8Array(randomBytes(count)),
    digestStringAsync: async (algorithm, text) =>
      createHash(algorithm.replace('-', '')).update(text).digest('hex'),
  };
});

const MINUTE_MS = 60_000;
const appStateListeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
const become = (state) => act(async () => appStateListeners.forEach((listener) => listener(state)));
let phone;

beforeEach(async () => {
  jest.useFakeTimers({ advanceTimers: true });
  phone = { enrolled: false, face: 'owner', prompts: [], protection: null };
  const protect = (protection) => async () => void (phone.protection = protection);
  Object.assign(capture, {
    preventScreenCapture: protect('FLAG_SECURE'),
    allowScreenCapture: protect(null),
    enableAppSwitcherProtection: (intensity) => protect(`blur ${intensity}`)(),
    disableAppSwitcherProtection: protect(null),
  });
  Object.assign(biometrics, {
    isEnrolledAsync: async () => phone.enrolled,
    // The native modules resolve a failed check too, and accept the phone's passcode unless told not to.
    async authenticateAsync(options) {
      phone.prompts.push(options);
      const success = phone.face === 'owner' || !options.disableDeviceFallback;
      return success ? { success } : { success, error: 'user_cancel' };
    },
  });
  await AsyncStorage.clear();
  await loadLocks();
  await become('active');
});
afterEach(() => jest.useRealTimers());

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const note = () => screen.queryByLabelText('Note');
const isLocked = () => useLockStore.getState().unlocked === false && note() === null;

async function enter(pin) {
  for (const digit of pin) await press(digit);
}

async function leaveFor(ms) {
  await become('inactive');
  await become('background');
  await act(async () => jest.setSystemTime(Date.now() + ms));
  await become('active');
}

async function openWithLock() {
  await renderScreen(<TextInput aria-label="Note" />);
  await act(() => setPin('2580'));
}

test('it locks after the chosen time away, and what was on screen is still there afterwards', async () => {
  await openWithLock();
  const field = note();
  await leaveFor(MINUTE_MS / 2);
  expect(isLocked()).toBe(false);
  await act(() => changeLock({ awayMinutes: 5 }));
  await leaveFor(4 * MINUTE_MS);
  expect(isLocked()).toBe(false);
  await leaveFor(5 * MINUTE_MS);
  expect(isLocked()).toBe(true);
  await enter('2580');
  await waitFor(() => expect(note()).toBe(field));
  expect(await AsyncStorage.getItem('locks')).not.toMatch(/"2580"/);
});

test('a form that a shortcut opens meanwhile waits, so that no keyboard covers the keypad', async () => {
  const amount = () => screen.queryByLabelText('Amount', { includeHiddenElements: true });
  await openWithLock();
  await leaveFor(MINUTE_MS);
  await act(async () => void openSheet('entry', { kind: 'expenses' }));
  await screen.findByText('Enter your PIN');
  expect(amount()).toBeNull();
  await enter('2580');
  await waitFor(() => expect(amount()).toBeOnTheScreen());
});

test('the switcher shows only a cover, for as long as there is a lock', async () => {
  await openWithLock();
  expect(phone.protection).toBe(Platform.OS === 'android' ? 'FLAG_SECURE' : 'blur 1');
  await act(() => changeLock({ awayMinutes: 0 }));
  await become('inactive');
  expect(screen.getByTestId('lock-cover')).toBeOnTheScreen();
  await become('active');
  expect(screen.queryByTestId('lock-cover')).toBeNull();

  await act(() => removeLock());
  await become('inactive');
  expect([phone.protection, screen.queryByTestId('lock-cover')]).toEqual([null, null]);
});

test('after five wrong tries even the right PIN must wait, and the count is on disk', async () => {
  await openWithLock();
  await leaveFor(MINUTE_MS);
  for (let tries = 0; tries < 5; tries += 1) await enter('1111');
  await screen.findByText(/^Try again in (30|2\d) seconds/);
  await enter('2580');
  expect(isLocked()).toBe(true);
  expect(Object.values(JSON.parse(await AsyncStorage.getItem('locks')))).toMatchObject([
    { failures: 5 },
  ]);

  await act(() => jest.advanceTimersByTimeAsync(31_000));
  await enter('2580');
  await waitFor(() => expect(isLocked()).toBe(false));
});

test("a known face opens it; another is asked once, and the phone's passcode is no way in", async () => {
  Object.assign(phone, { enrolled: true, face: 'friend' });
  await openWithLock();
  await leaveFor(MINUTE_MS);
  await waitFor(() => expect(phone.prompts).toHaveLength(1));
  await become('inactive');
  await become('active');
  expect([isLocked(), phone.prompts.length]).toEqual([true, 1]);

  phone.face = 'owner';
  await press('Use face or fingerprint');
  await waitFor(() => expect(isLocked()).toBe(false));
});

test('with biometrics switched off, only the PIN is asked for', async () => {
  phone.enrolled = true;
  await openWithLock();
  await act(() => changeLock({ biometrics: false }));
  await leaveFor(MINUTE_MS);
  await screen.findByText('Enter your PIN');
  expect(screen.queryByRole('button', { name: 'Use face or fingerprint' })).toBeNull();
  expect([isLocked(), phone.prompts]).toEqual([true, []]);
});

test('a new PIN is typed twice, and a device with no room says so and stays unlocked', async () => {
  await renderSheet('lock');
  await enter('12341235');
  await screen.findByText('They did not match. Start again.');
  await enter('1234');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('full'));
  await enter('1234');
  await screen.findByText(/out of storage/);
  expect(useLockStore.getState().locks).toEqual({});
  await enter('1234');
  await screen.findByRole('button', { name: 'Change PIN' });
});
