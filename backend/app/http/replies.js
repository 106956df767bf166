/** The shapes of replies, for the OpenAPI description. */
import { day, id, instant } from '@couple-wallet/core/fields';
import { SCHEMAS } from '@couple-wallet/core/records/check';
import { KINDS } from '@couple-wallet/core/records/kinds';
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

export const me = z.object({ user, couple: z.nullable(couple), partner: z.nullable(partner) });
export const session = z.object({ token: text, user });
export const newSession = z.extend(session, { recoveryCode: text });
export const balance = z.object({ balance: whole });

export const report = z.object({
  total: whole,
  categories: list({ categoryId: id, amount: whole, percent: whole, change: whole }),
  deposits: list({ payerId: id, amount: whole }),
  trend: list({ month: text, amount: whole }),
});

export const prediction = z.object({
  prediction: z.nullable(
    z.object({
      coupleId: z.nullable(id),
      avgCycleDays: whole,
      basedOnCycles: whole,
      periodDays: whole,
      currentPeriodDays: whole,
      nextPeriodStart: day,
      likelyStart: day,
      likelyEnd: day,
      ovulationDay: day,
      fertileStart: day,
      fertileEnd: day,
    }),
  ),
});

export const changes = z.object({
  changes: list({
    kind: text,
    id,
    record: z.nullable(z.looseObject({})),
    revision: z.optional(whole),
    deletedAt: z.optional(instant),
  }),
  cursor: text,
  more: z.boolean(),
  reset: z.boolean(),
  remaining: whole,
});

/** A stored record of a kind. */
export const record = (kind) =>
  z.extend(SCHEMAS[kind], {
    id,
    coupleId: z.nullable(id),
    [KINDS[kind].owner === 'user' ? 'userId' : 'createdBy']: id,
    updatedAt: instant,
    stamps: z.record(text, instant),
    revision: whole,
    deletedAt: z.optional(instant),
  });

/** One page of a kind's records. */
export const page = (kind) => z.object({ items: z.array(record(kind)), next: z.nullable(text) });

/** The options of a route that answers 204. */
export const empty = (schema) => ({ schema: { ...schema, status: 204, returns: z.null() } });
