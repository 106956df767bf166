/** The shapes of replies, for the OpenAPI description. */
import { day, id, instant } from '@couple-wallet/core/fields';
import { schemasOf } from '@couple-wallet/core/records/schemas';
import * as z from 'zod/mini';

const text = z.string();
const whole = z.int();
const list = (shape) => z.array(z.object(shape));

export const invite = z.object({ code: text, expiresAt: instant });
const partner = z.object({ id, displayName: text, isTracker: z.boolean(), timezone: text });
const user = z.extend(partner, { email: text, coupleId: z.nullable(id), createdAt: instant });
const couple = z.object({
  id,
  status: z.enum(['pending', 'active']),
  memberIds: z.array(id),
  closingDay: whole,
  timezone: text,
  currency: z.literal('JPY'),
  createdAt: instant,
  linkedOn: z.nullable(day),
  invite: z.nullable(invite),
});

export const me = z.object({
  user,
  couple: z.nullable(couple),
  partner: z.nullable(partner),
  partnerLeft: z.optional(z.object({ reason: z.enum(['unlinked', 'deleted']), at: instant })),
});
export const session = z.object({ token: text, user });
export const newSession = z.extend(session, { recoveryCode: text });

const changeList = list({
  kind: text,
  id,
  record: z.nullable(z.looseObject({})),
  revision: z.optional(whole),
  deletedAt: z.optional(instant),
  tombstone: z.optional(z.looseObject({})),
});

export const batch = z.object({
  results: list({
    key: text,
    status: z.enum(['applied', 'refused', 'held']),
    problem: z.optional(z.looseObject({ code: text })),
    undo: z.optional(z.array(z.looseObject({}))),
  }),
  changes: changeList,
});

export const changes = z.object({
  changes: changeList,
  cursor: text,
  more: z.boolean(),
  reset: z.boolean(),
  remaining: whole,
});

/** A stored record of a kind. */
export const record = (definition) =>
  z.extend(schemasOf(definition).whole, {
    id,
    coupleId: z.nullable(id),
    [definition.owner === 'user' ? 'userId' : 'createdBy']: id,
    updatedAt: instant,
    stamps: z.record(text, instant),
    revision: whole,
    deletedAt: z.optional(instant),
  });

/** One page of a kind's records. */
export const page = (definition) =>
  z.object({ items: z.array(record(definition)), next: z.nullable(text) });

/** The options of a route that answers 204. */
export const empty = (schema) => ({ schema: { ...schema, status: 204, returns: z.null() } });
