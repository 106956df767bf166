/** A date's days and hours, with what they run into: another date, or the estimated period. */
import { EVENT_LIMITS } from '@couple-wallet/core/calendar/defaults';
import { overlapsOf } from '@couple-wallet/core/calendar/planning';
import { isIdea, spanOf } from '@couple-wallet/core/calendar/when';
import { addDays, daysBetween } from '@couple-wallet/core/days';
import { StyleSheet } from 'react-native';
import { TimeField } from '@/components/DayField';
import { Notice } from '@/components/Notice';
import { Stack } from '@/components/Stack';
import { movedTo } from '@/hooks/dates/dateForm';
import { usePeople } from '@/hooks/people';
import { useText } from '@/locales';
import { joined } from '@/locales/formats';
import { PeriodNotice } from '../PeriodNotice';
import { titleOf, whenText } from '../wording';
import { DayPicker } from './DayPicker';

function OverlapNotice({ date, view }) {
  const text = useText();
  const { whose } = usePeople();
  const [first, ...more] = date.anniversary ? [] : overlapsOf(view.events, date, view.zone);
  if (!first) return null;
  const when = joined(first.who && whose(first.who).name, whenText(first, view, text));
  const words = { title: titleOf(first, text), when, count: more.length };
  const key = more.length > 0 ? 'dates.overlapsMany' : 'dates.overlaps';
  return <Notice icon="layers-outline" text={text.t(key, words)} />;
}

function isWorthChecking(date, { today, zone }) {
  if (isIdea(date)) return false;
  const { first, last } = spanOf(date, zone);
  return last >= today && last >= first && daysBetween(first, last) <= EVENT_LIMITS.days;
}

/** `planned` is the date as the form now has it; `children` are its further fields of time. */
export function WhenFields({ form, extras, planned, view, children }) {
  const { t } = useText();
  const { day, lastDay, startTime, repeat } = form.values;
  const range = day && { first: day, last: lastDay ?? day };
  const severalDays = extras.shows('lastDay');
  const moveTo = (newDay) => form.set(movedTo(newDay, form.values));
  // Not for a repeat: one period is no reason to move every week of it.
  const moveBy = repeat.kind === 'none' ? (days) => moveTo(addDays(day, days)) : undefined;
  // A last day picked before the first means the same days, chosen the other way round.
  const endOn = (last) =>
    form.set(last && last < day ? { day: last, lastDay: day } : { lastDay: last });
  return (
    <>
      <DayPicker
        label={t(severalDays ? 'dates.fields.firstDay' : 'dates.fields.day')}
        placeholder={t('dates.someDay')}
        {...form.field('day')}
        onChange={moveTo}
        range={range}
      />
      {severalDays && (
        <DayPicker
          label={t('dates.fields.lastDay')}
          placeholder={t('common.choose')}
          {...form.field('lastDay')}
          onChange={endOn}
          range={range}
          optional
          opened={extras.wasAsked('lastDay')}
        />
      )}
      {Boolean(day) && (
        <Stack row wrap style={styles.times}>
          <TimeField
            label={t('dates.fields.startTime')}
            hint={startTime ? undefined : t('dates.allDayHint')}
            optional
            {...form.field('startTime')}
            style={styles.time}
          />
          {Boolean(startTime) && (
            <TimeField
              label={t('dates.fields.endTime')}
              optional
              {...form.field('endTime')}
              style={styles.time}
            />
          )}
        </Stack>
      )}
      {children}
      {isWorthChecking(planned, view) && (
        <>
          <OverlapNotice date={planned} view={view} />
          <PeriodNotice date={planned} view={view} onMove={moveBy} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  times: { alignItems: 'flex-start' },
  time: { flexGrow: 1, flexBasis: 200 },
});
