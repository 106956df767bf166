/** Decides which of a file's unknown symptoms are, or become, signs of her own. */
import { MOST_SIGNS, MOST_SIGNS_KEPT } from '@couple-wallet/core/cycle/defaults';
import { signIdFor, signKey, signNamed } from '@couple-wallet/core/cycle/signs';
import { skippedAt } from '../refusals.js';

/**
 * `{signs, roomForSigns, created, skipped, withSigns}`. Each of `signs` gains a `status`: 'known',
 * 'added' or 'offered'. `withSigns(log)` turns a log's names into ids, or gives undefined if that
 * leaves nothing of it.
 * @param found the file's, as `{name, days}`
 * @param held her sign records
 * @param wanted 'all', or the names to add; the most frequent are added while there is room
 */
export function planSigns(found, held, userId, wanted) {
  const inUse = held.filter(({ archived }) => !archived).length;
  const roomForSigns = Math.max(0, Math.min(MOST_SIGNS - inUse, MOST_SIGNS_KEPT - held.length));
  const isWanted = (name) => wanted === 'all' || wanted.some((w) => signKey(w) === signKey(name));
  const created = [];
  const ids = new Map();
  const signs = found.map(({ name, days }) => {
    const isKnown = Boolean(signNamed(held, name));
    if (!isKnown && !(isWanted(name) && created.length < roomForSigns)) {
      return { name, days, status: 'offered' };
    }
    ids.set(name, signIdFor(held, userId, name));
    if (!isKnown) created.push({ id: ids.get(name), name });
    return { name, days, status: isKnown ? 'known' : 'added' };
  });

  function withSigns({ signNames, ...log }) {
    const logged = signNames?.flatMap((name) => ids.get(name) ?? []).sort() ?? [];
    if (logged.length > 0) return { ...log, signs: logged };
    return signNames && Object.keys(log).length === 1 ? undefined : log;
  }
  const skipped = signs
    .filter(({ status }) => status === 'offered')
    .map(({ name, days }) => skippedAt({ word: name }, 'unknown_sign', { count: days }));
  return { signs, roomForSigns, created, skipped, withSigns };
}
