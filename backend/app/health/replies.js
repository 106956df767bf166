/** The shape of the prediction, for the OpenAPI description. */
import { day, id } from '@couple-wallet/core/fields';
import * as z from 'zod/mini';

const whole = z.int();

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
      refined: z.nullable(
        z.object({
          nextPeriodStart: day,
          likelyStart: day,
          likelyEnd: day,
          source: z.enum(['test', 'temperature']),
        }),
      ),
    }),
  ),
});
