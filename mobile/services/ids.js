/** Random ids. `randomUUID` is missing on plain HTTP, so they are built from random bytes. */
import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

/** A new uuid. */
export const newId = () => v4({ random: getRandomBytes(16) });
