/** What Home shows of dates. */

export default function HomeDates() {
  return null;
}
