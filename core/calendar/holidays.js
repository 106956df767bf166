/** Japan's public holidays, 1970 to 2050. */
import holidays from '@holiday-jp/holiday_jp/lib/holidays.js';

/** A day's holiday as `{ja, en}` names, or null. */
export function holidayOn(day) {
  const holiday = holidays[day];
  return holiday ? { ja: holiday.name, en: holiday.name_en } : null;
}
