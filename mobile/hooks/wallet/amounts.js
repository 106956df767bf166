/** Typed amounts as the numbers that a save sends. */
import { parseYenSum } from '@couple-wallet/core/money';

/** Text that is no amount becomes 0, whose refusal says which amounts are taken. */
export const typedAmount = (text) => parseYenSum(text) || 0;

/** The same for an amount that can be left out: empty text is null. */
export const optionalAmount = (text) => (text.trim() === '' ? null : typedAmount(text));
