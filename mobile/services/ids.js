/** Random ids on phones, where Hermes has no `crypto`. */
import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

/** A new uuid. */
export const newId = () => v4({ random: getRandomBytes(16) });
