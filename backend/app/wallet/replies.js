/** The shapes of the wallet's figures, for the OpenAPI description. */
import { id } from '@couple-wallet/core/fields';
import * as z from 'zod/mini';

const text = z.string();
const whole = z.int();
const list = (shape) => z.array(z.object(shape));

export const balance = z.object({ balance: whole, owed: list({ userId: id, amount: whole }) });

export const report = z.object({
  total: whole,
  categories: list({ categoryId: id, amount: whole, percent: whole, change: whole }),
  deposits: list({ payerId: id, amount: whole }),
  corrections: whole,
  trend: list({ month: text, amount: whole }),
});
