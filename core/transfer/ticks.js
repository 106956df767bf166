/**
 * Which of a preview's events were ticked, as one hexadecimal digit for every four events, so that
 * any choice among 20,000 fits in an address.
 */

const PER_DIGIT = 4;
const bitOf = (position) => 8 >> (position % PER_DIGIT);

/** The text for a list of booleans. */
export function packTicks(ticks) {
  const digits = new Array(Math.ceil(ticks.length / PER_DIGIT)).fill(0);
  ticks.forEach((ticked, position) => {
    if (ticked) digits[Math.floor(position / PER_DIGIT)] |= bitOf(position);
  });
  return digits.map((digit) => digit.toString(16)).join('');
}

/** Whether the event at a position was ticked. */
export const isTicked = (packed, position) =>
  (parseInt(packed.charAt(Math.floor(position / PER_DIGIT)), 16) & bitOf(position)) !== 0;
