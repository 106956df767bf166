/** Dates: the records themselves, or their occurrences when a range of days is given. */
import { SCOPES } from '@couple-wallet/core/calendar/dateEdits';
import { daysBetween } from '@couple-wallet/core/days';
import { day } from '@couple-wallet/core/fields';
import { Problem } from '@couple-wallet/core/problem';
import * as z from 'zod/mini';
import { readerOf } from '../sync/reads.js';
import { addRecordRoutes } from '../sync/recordRoutes.js';
import { readDate, readOccurrences } from './reads.js';

const LONGEST_RANGE_DAYS = 3660;

function checkRange({ from, to }) {
  if (!from || !to) {
    throw new Problem('required', 'from and to go together', { field: from ? 'to' : 'from' });
  }
  if (to < from) throw new Problem('ends_before_start', 'to is before from', { field: 'to' });
  if (daysBetween(from, to) > LONGEST_RANGE_DAYS) {
    throw new Problem('range_too_long', 'Ask for at most ten years at once', { field: 'to' });
  }
}

export async function dateRoutes(app, context) {
  const reader = readerOf(context);
  addRecordRoutes(app, context, 'events', {
    listQuery: { from: z.optional(day), to: z.optional(day) },
    writeQuery: { scope: z.optional(z.enum(SCOPES)) },
    async list({ member, query }) {
      if (!query.from && !query.to) return undefined;
      checkRange(query);
      return { items: await readOccurrences(reader, member, query), next: null };
    },
    read: (member, id) => readDate(reader, member, id),
  });
}
