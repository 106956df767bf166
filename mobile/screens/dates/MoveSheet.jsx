/** One tap on the calendar gives an idea its day, or moves a date to another. */
import { isIdea, ownDayOf, spanOf, timesOn } from '@couple-wallet/core/calendar/when';
import { addDays, daysBetween } from '@couple-wallet/core/days';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { askAndMove, tellOutcome } from '@/hooks/dates/changes';
import { getText, useText } from '@/locales';
import { DayChooser } from './DayChooser';
import { withDate } from './withDate';
import { titleOf } from './wording';

/** The times for starting on a day as this reader sees it, which may not be the date's own day. */
function timesFor(date, day, zone) {
  if (isIdea(date)) return { startDay: day, endDay: day };
  return timesOn(date, addDays(ownDayOf(date), daysBetween(spanOf(date, zone).first, day)));
}

/** Moves a date so that it starts on a day, and offers Undo. Of a series, only this one moves. */
export function moveDate(date, day, { today, zone }) {
  const text = getText();
  const words = { title: titleOf(date, text), day: text.nameDay(day, today, 'weekday') };
  const done = text.t(isIdea(date) ? 'dates.planned' : 'dates.moved', words);
  return tellOutcome(askAndMove(date, timesFor(date, day, zone)), done);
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
        {titleOf(date, text)}
      </Text>
      <DayChooser day={range?.first} range={range} onChoose={choose} />
    </Sheet>
  );
});
