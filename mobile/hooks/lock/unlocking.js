/** Setting, changing and opening the lock. */
import { DEFAULT_AWAY_MINUTES, waitLeft } from '@couple-wallet/core/lock/rules';
import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { checkPassword } from '@/hooks/settings/security';
import { t } from '@/locales';
import { newId } from '@/services/ids';
import { hasBiometrics, passesBiometrics } from '@/services/lock/biometrics';
import { digestPin } from '@/services/lock/pinDigest';
import { readLock, recordTry, saveLock, useLockStore } from '@/store/lock';
import { useLock } from './state';

const SECOND_MS = 1000;
const NEW_LOCK = { awayMinutes: DEFAULT_AWAY_MINUTES, biometrics: true, failures: 0, failedAt: 0 };

/** Takes any of `{awayMinutes, biometrics}`. It throws a Problem if that cannot be stored. */
export const changeLock = (changes) => saveLock({ ...NEW_LOCK, ...readLock(), ...changes });

/** Turns the lock on, or changes its PIN. */
export async function setPin(pin) {
  const salt = newId();
  await changeLock({ salt, digest: await digestPin(pin, salt) });
}

/** Turns the lock off. */
export const removeLock = () => saveLock(null);

/** Turns the lock off if the server accepts the password. The session and the queue stay. */
export async function removeLockByPassword(password) {
  await checkPassword(password);
  await removeLock();
}

/** Whether this is the PIN, which opens the app. During a wait, no PIN is tried. */
export async function tryPin(pin) {
  const lock = readLock();
  if (waitLeft(lock, Date.now()) > 0) return false;
  const isRight = (await digestPin(pin, lock.salt)) === lock.digest;
  await recordTry(isRight);
  return isRight;
}

function everySecond(onTick) {
  const timer = setInterval(onTick, SECOND_MS);
  return () => clearInterval(timer);
}

/** The seconds until a PIN may be tried again. */
export function useSecondsToWait() {
  const lock = useLock();
  return useSyncExternalStore(everySecond, () =>
    lock ? Math.ceil(waitLeft(lock, Date.now()) / SECOND_MS) : 0,
  );
}

/** Whether this phone can check a face or a fingerprint. */
export function useHasBiometrics() {
  const [has, setHas] = useState(false);
  useEffect(() => {
    hasBiometrics().then(setHas, console.warn);
  }, []);
  return has;
}

function unlockByBiometrics() {
  passesBiometrics({ prompt: t('lock.biometricsPrompt'), cancelLabel: t('lock.usePin') })
    .then((passed) => passed && recordTry(true))
    .catch(console.warn);
}

/** Asks for a face or a fingerprint once, if the lock allows it. Returns what asks again, or null. */
export function useBiometricUnlock() {
  const allowed = useLock()?.biometrics;
  const usable = useHasBiometrics() && allowed;
  const inFront = useLockStore(({ presence }) => presence === 'active');
  // The system's prompt itself takes the app out of the front and back.
  const asked = useRef(false);
  useEffect(() => {
    if (!usable || !inFront || asked.current) return;
    asked.current = true;
    unlockByBiometrics();
  }, [usable, inFront]);
  return usable ? unlockByBiometrics : null;
}
