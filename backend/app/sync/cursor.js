/**
 * A reader's place in their own feed and their couple's.
 * - `own`, `shared`: `{at, revision, tag}`. All up to `at` has been sent. The other two name the
 *   feed's last commit when the cursor was made, so that a restored database can be told apart.
 * - `began`: the own feed's revision at the first read. Copies taken back earlier were never sent.
 * - `me`, `prediction`: digests of what was last sent.
 */
import * as z from 'zod/mini';

const counter = z.int32().check(z.minimum(0));
const word = z.string().check(z.regex(/^[\w-]{0,64}$/));
const place = z.object({ at: counter, revision: counter, tag: word });

const cursorSchema = z.object({
  own: place,
  shared: z.nullable(place),
  coupleId: z.nullable(word),
  began: counter,
  me: word,
  prediction: word,
});

/** The cursor as opaque text. */
export const writeCursor = (cursor) => Buffer.from(JSON.stringify(cursor)).toString('base64url');

/** The cursor in some text, or undefined if the text is not one. */
export function readCursor(text) {
  try {
    return z.parse(cursorSchema, JSON.parse(Buffer.from(text, 'base64url').toString()));
  } catch {
    return undefined;
  }
}
