/** The form for one day's log. A usual morning needs only its first two fields. */
import { byDay } from '@couple-wallet/core/cycle/cycles';
import { FLOWS, OVULATION_TESTS, SYMPTOMS } from '@couple-wallet/core/cycle/defaults';
import { continuesPeriod, nearbyStart } from '@couple-wallet/core/cycle/periods';
import { hasTemperature } from '@couple-wallet/core/cycle/temperature';
import { addDays } from '@couple-wallet/core/days';
import { AfterFirstFrame } from '@/components/AfterFirstFrame';
import { IconButton } from '@/components/Button';
import { Chip, ChipGroup } from '@/components/Chip';
import { Field } from '@/components/Field';
import { Segmented } from '@/components/Segmented';
import { Sheet } from '@/components/Sheet';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Toggle } from '@/components/Toggle';
import { useAccount } from '@/hooks/account';
import { changeWithUndo } from '@/hooks/health/logging';
import { useLogsAround } from '@/hooks/health/view';
import { showProblem, showToast } from '@/hooks/toasts';
import { useText } from '@/locales';
import { LogAudience } from './Audience';
import { MoodField } from './MoodField';
import { OwnSignsField } from './OwnSignsField';
import { useLogForm } from './logForm';
import { formatTemperature } from './wording';

/** The latest reading of the week before a day. */
function useEarlierReading(view, day) {
  const from = addDays(day, -7);
  return useLogsAround(view, [[from, day]])
    .filter((log) => log.day >= from && log.day < day && hasTemperature(log))
    .sort(byDay)
    .at(-1);
}

function TemperatureField({ view, day, form }) {
  const { t, formatDay } = useText();
  const earlier = useEarlierReading(view, day);
  const { basalTemp, tempDisturbed } = form.values;
  const when =
    earlier &&
    (earlier.day === addDays(view.today, -1) ? t('common.yesterday') : formatDay(earlier.day));
  return (
    <Stack gap="xs">
      <Field
        {...form.field('basalTemp')}
        large
        label={t('health.fields.temperature')}
        suffix="°C"
        inputMode="decimal"
        maxLength={10}
        // Someone who has been taking it most likely opens today's log to type it.
        autoFocus={day === view.today && Boolean(earlier) && basalTemp === ''}
        onSubmit={form.submit}
      />
      <Stack row wrap gap="xs" style={{ justifyContent: 'space-between' }}>
        <Text variant="small" tone="muted">
          {earlier
            ? t('health.form.earlier', { when, temperature: formatTemperature(earlier.basalTemp) })
            : t('health.form.onWaking')}
        </Text>
        <Chip
          label={t('health.form.disturbed')}
          accessibilityHint={t('health.form.disturbedHint')}
          chosen={tempDisturbed}
          onPress={() => form.set({ tempDisturbed: !tempDisturbed })}
        />
      </Stack>
      {tempDisturbed && (
        <Text variant="small" tone="muted">
          {t('health.form.disturbedHint')}
        </Text>
      )}
    </Stack>
  );
}

export function LogEditor({ view, day, log, draft, title, close }) {
  const { t } = useText();
  const { partner } = useAccount();
  const { periodLogs, tracking, sharing, signs } = view;
  const form = useLogForm({
    view,
    day,
    log,
    draft,
    onSaved(stored) {
      close();
      if (stored) showToast(t('common.saved'));
    },
  });
  const { values } = form;

  const options = (group, names) =>
    names.map((value) => ({ value, label: t(`health.${group}.${value}`) }));
  const lacksStart =
    values.periodFlag === 'ongoing' &&
    !continuesPeriod(day, periodLogs) &&
    !nearbyStart({ first: day }, periodLogs);
  const dayBefore = addDays(day, -1);
  // Left at "None" on a hurried morning, the flag would end her period a day early.
  const mayGoOn =
    !log && values.periodFlag === 'none' && periodLogs.some((other) => other.day === dayBefore);
  const clear = () =>
    changeWithUndo(t('health.form.cleared'), 'clearDay', { day }, { opened: form.opened }).then(
      () => close(),
      showProblem,
    );
  return (
    <Sheet
      title={title}
      form={form}
      full
      action={
        log && (
          <IconButton
            label={t('health.form.clear')}
            icon="trash-outline"
            tone="danger"
            onPress={clear}
          />
        )
      }
    >
      <LogAudience audiences={form.audiences} values={values} hasOwnSigns={signs.length > 0} />
      <TemperatureField view={view} day={day} form={form} />
      <AfterFirstFrame>
        <MoodField {...form.field('mood')} label={t('health.fields.mood')} />
        <Segmented
          {...form.periodField}
          label={t('health.fields.period')}
          hideLabel={false}
          hint={
            (lacksStart && t('health.form.lacksStart')) || (mayGoOn && t('health.form.mayGoOn'))
          }
          options={options('flags', ['none', 'start', 'ongoing'])}
        />
        <Segmented
          {...form.flowField}
          label={t('health.fields.flow')}
          hideLabel={false}
          options={options('flows', FLOWS)}
        />
        <ChipGroup
          {...form.field('symptoms')}
          multiple
          label={t('health.fields.symptoms')}
          options={options('signs', SYMPTOMS)}
        />
        <OwnSignsField {...form.field('signs')} signs={signs} saved={form.opened?.signs} />
        <ChipGroup
          {...form.field('ovulationTest')}
          optional
          label={t('health.fields.test')}
          options={options('tests', OVULATION_TESTS)}
        />
        <Field {...form.field('note')} multiline label={t('health.fields.note')} />
        {Boolean(sharing.coupleId) && tracking.shareNotes && (
          <Toggle {...form.field('notePrivate')} label={t('health.form.notePrivate')} />
        )}
        {form.shareable.length > 0 && (
          <Toggle
            label={t('health.form.shareDay', { name: partner.displayName })}
            hint={t('health.form.shareDayHint')}
            value={form.sharesDay}
            onChange={form.setSharesDay}
          />
        )}
      </AfterFirstFrame>
    </Sheet>
  );
}
