/** The files that each released format left behind. */
import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { FORMATS_FOLDER } from './folders.js';

/** Each is `{format, stored}`, where `stored(name)` gives a file's bytes. */
export const STORED_FORMATS = readdirSync(FORMATS_FOLDER).map((format) => ({
  format,
  stored: (name) => gunzipSync(readFileSync(path.join(FORMATS_FOLDER, format, `${name}.gz`))),
}));

/** `actual` without the fields that `expected` lacks, since a later release may add some. */
export function within(actual, expected) {
  if (Array.isArray(actual)) return actual.map((item, at) => within(item, expected?.[at]));
  if (!actual || expected?.constructor !== Object) return actual;
  return Object.fromEntries(
    Object.keys(expected).map((key) => [key, within(actual[key], expected[key])]),
  );
}
