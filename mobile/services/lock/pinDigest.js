/** What is stored in place of a PIN. It keeps the digits from a glance, not from a search. */
import { digestStringAsync } from 'expo-crypto';

/** The salted SHA-256 of a PIN, in hex. */
export const digestPin = (pin, salt) => digestStringAsync('SHA-256', `${salt}:${pin}`);
