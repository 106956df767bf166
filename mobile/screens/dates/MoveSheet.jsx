/** One tap on the calendar gives an idea its day, or moves a date to another. */
import { isIdea, ownDayOf, spanOf, timesOn } from '@couple-wallet/core/calendar/when';
import { addDays, daysBetween } from '@couple-wallet/core/days';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { carryOutAndTell, planEdit } from '@/hooks/dates/changes';
import { t, getText, useText } from '@/locales';
import { DayChooser } from './DayChooser';
import { withDate } from './withDate';

/** The times for starting on a day as this reader sees it, which may not be the date's own day. */
function timesFor(date, day, zone) {
  if (isIdea(date)) return { startDay: day, endDay: day };
  return timesOn(date, addDays(ownDayOf(date), daysBetween(spanOf(date, zone).first, day)));
}

/** Moves this date alone so that it starts on a day, and offers Undo. */
export function moveDate(date, day, { today, zone }) {
  const plan = planEdit(date, { times: timesFor(date, day, zone) });
  const words = { title: date.title, day: getText().nameDay(day, today, 'weekday') };
  return carryOutAndTell(plan, t(isIdea(date) ? 'dates.planned' : 'dates.moved', words));
}

export default withDate(function MoveSheet({ date, view, close }) {
  const text = useText();
  const range = isIdea(date) ? undefined : spanOf(date, view.zone);
  const choose = (day) => {
    close();
    if (day !== range?.first) moveDate(date, day, view);
  };
  return (
    <Sheet title={text.t('dates.pickDay')}>
      <Text tone="muted" center>
        {date.title}
      </Text>
      <DayChooser day={range?.first} range={range} onChoose={choose} />
    </Sheet>
  );
});
