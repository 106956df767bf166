/** Comparing and copying plain values, and remembering computed ones. */

/** Whether two plain values hold the same. */
export const sameValue = (a, b) => JSON.stringify(a) === JSON.stringify(b);

/**
 * `{...object, ...fields}`, for code that runs on every write. On Node 20, a spread that adds a key
 * takes ten times as long, and gives each copy a shape of its own that slows whatever reads it.
 */
export const withFields = (object, fields) => Object.assign({}, object, fields);

/** Those of these fields that an object has, in the order given. */
export const pick = (object, fields) =>
  Object.fromEntries(
    fields.filter((field) => field in object).map((field) => [field, object[field]]),
  );

/** What a Map or WeakMap holds for a key, computed if need be. A Map starts afresh at `most` keys. */
export function cached(cache, key, compute, most = Infinity) {
  if (!cache.has(key)) {
    if (cache.size >= most) cache.clear();
    cache.set(key, compute());
  }
  return cache.get(key);
}
