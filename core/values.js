/** Comparing plain values, and remembering computed ones. */

/** Whether two plain values hold the same. */
export const sameValue = (a, b) => JSON.stringify(a) === JSON.stringify(b);

/** What a Map or WeakMap holds for a key, computed if need be. A Map starts afresh at `most` keys. */
export function cached(cache, key, compute, most = Infinity) {
  if (!cache.has(key)) {
    if (cache.size >= most) cache.clear();
    cache.set(key, compute());
  }
  return cache.get(key);
}
