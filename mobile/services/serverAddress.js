/** Which server the app talks to, and whether the way there is safe. */
import { Problem } from '@couple-wallet/core/problem';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

const THIS_DEVICE = /^(localhost|127(\.\d+){3}|\[::1\])$/;
const PRIVATE_NETWORK = /^(10\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+$/;
// Set only by `npm run phone`, whose server runs beside Expo's.
const trialPort = process.env.EXPO_PUBLIC_SERVER_PORT;

function findDefault() {
  const page = Platform.OS === 'web' ? window.location : null;
  if (trialPort) {
    return `http://${page?.hostname ?? Constants.expoConfig?.hostUri?.split(':')[0]}:${trialPort}`;
  }
  return page?.origin ?? process.env.EXPO_PUBLIC_SERVER_URL ?? '';
}

/** The server to use until the user names another; empty if the build has none. */
export const defaultServer = findDefault();

function parse(text) {
  try {
    return new URL(text.includes('://') ? text : `https://${text}`);
  } catch {
    return null;
  }
}

/** Whether a checked address means the device itself, and so leads nowhere from another. */
export const isOnThisDevice = (address) => THIS_DEVICE.test(new URL(address).hostname);

/** Reads a typed address: `{address, unencrypted}`. Throws a Problem if it is wrong or unsafe. */
export function checkServerAddress(typed, { allowPrivateNetwork = Boolean(trialPort) } = {}) {
  const refuse = (code, message) => new Problem(code, message, { field: 'server' });
  const url = parse(typed.normalize('NFKC').trim());
  if (!['http:', 'https:'].includes(url?.protocol) || url.username) {
    throw refuse('bad_address', 'The server address is not a web address');
  }
  const unencrypted = url.protocol === 'http:' && !THIS_DEVICE.test(url.hostname);
  if (unencrypted && !(allowPrivateNetwork && PRIVATE_NETWORK.test(url.hostname))) {
    throw refuse('insecure_address', 'The server address must begin with https://');
  }
  return { address: url.origin + url.pathname.replace(/\/+$/, ''), unencrypted };
}
