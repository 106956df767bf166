/** The small statistics that cycle rules share. */

export const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

export const mean = (numbers) => sum(numbers) / numbers.length;

/** The mean in whole days, with a half rounded up, or the fallback if there are no numbers. */
export const meanDays = (numbers, fallback) =>
  numbers.length > 0 ? Math.round(mean(numbers)) : fallback;

export function median(numbers) {
  const sorted = [...numbers].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return mean([sorted[Math.floor(middle)], sorted[Math.ceil(middle)]]);
}
