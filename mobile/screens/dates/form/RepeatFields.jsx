/** How a date repeats: the pattern, how many weeks apart, and an optional end. */
import {
  NO_REPEAT,
  choiceOf,
  kindFitting,
  patternFor,
  repeatKindsFor,
} from '@couple-wallet/core/calendar/choices';
import { readRule } from '@couple-wallet/core/calendar/rule';
import { ownDayOf } from '@couple-wallet/core/calendar/when';
import { DayField } from '@/components/DayField';
import { Select } from '@/components/Select';
import { useText } from '@/locales';
import { patternText } from '../wording';

const WEEKS_APART = [1, 2, 3, 4, 5, 6, 7, 8, 10, 12];

/** The patterns on offer. A series that has not been moved is described by its own rule. */
function patternOptions({ values, series, date }, text) {
  const { day, repeat } = values;
  const own = series && choiceOf(series).kind;
  const kinds = new Set([...repeatKindsFor(day), ...(own ? [kindFitting(own, day)] : [])]);
  const labelOf = (kind) => {
    const isOwn = kind === own && (kind === 'custom' || day === ownDayOf(date));
    const parts = isOwn ? readRule(series.repeat) : patternFor(kind, day);
    const INTERVAL = kind === kindFitting(repeat.kind, day) ? repeat.interval : 1;
    return patternText({ ...parts, INTERVAL }, isOwn ? ownDayOf(series) : day, text);
  };
  return [
    { value: 'none', label: text.t('dates.noRepeat') },
    ...[...kinds].map((value) => ({ value, label: labelOf(value) })),
  ];
}

export function RepeatFields({ form, date, series }) {
  const text = useText();
  const { t } = text;
  const { day, repeat } = form.values;
  const set = (changes) => form.set({ repeat: { ...repeat, ...changes } });
  const repeats = repeat.kind !== 'none';
  const intervals = [...new Set([...WEEKS_APART, repeat.interval])].map((count) => ({
    value: count,
    label: t('dates.weeks', { count }),
  }));
  return (
    <>
      <Select
        label={t('dates.fields.repeat')}
        options={patternOptions({ values: form.values, series, date }, text)}
        value={kindFitting(repeat.kind, day)}
        onChange={(kind) => set(kind === 'none' ? NO_REPEAT : { kind, interval: 1 })}
      />
      {repeat.kind === 'weekly' && (
        <Select
          label={t('dates.fields.interval')}
          options={intervals}
          value={repeat.interval}
          onChange={(interval) => set({ interval })}
        />
      )}
      {repeats && (
        <DayField
          label={t('dates.fields.until')}
          optional
          min={day}
          value={repeat.until}
          error={form.errors.repeat}
          onChange={(until) => set({ until })}
        />
      )}
    </>
  );
}
