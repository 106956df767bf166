/** What Home shows of health. */

export default function HomeCycle() {
  return null;
}
