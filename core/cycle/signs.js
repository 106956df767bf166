/** Her own signs, such as a medicine: `{id, name, archived}`. A log lists them by id. */
import { derivedId } from '../records/ids.js';

/** What two spellings of one name have in common. */
export const signKey = (name) => name.normalize('NFKC').trim().toLowerCase();

/** Her sign of this name, archived or not. */
export const signNamed = (signs, name) =>
  signs.find((sign) => signKey(sign.name) === signKey(name));

/**
 * The id of her sign of this name, or the one that it would get. That id is derived, so two offline
 * devices that add the same name add one sign.
 */
export function signIdFor(signs, userId, name) {
  const known = signNamed(signs, name);
  if (known) return known.id;
  // A sign that was renamed still holds the id of its first name.
  for (let attempt = 0; ; attempt += 1) {
    const id = derivedId('sign', userId, signKey(name), attempt);
    if (!signs.some((sign) => sign.id === id)) return id;
  }
}

/** The names of a log's own signs, by id. The partner's copy of a log brings them along. */
export const signNamesOf = (log, signs) =>
  log.signNames ??
  Object.fromEntries(
    signs.filter(({ id }) => log.signs.includes(id)).map(({ id, name }) => [id, name]),
  );

/** Orders signs by name. */
export const bySignName = (a, b) => (signKey(a.name) < signKey(b.name) ? -1 : 1);
