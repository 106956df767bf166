/** Begins or ends a pause in predictions, and lists the earlier ones. */
import {
  checkPauseDay,
  endPause,
  openPause,
  startToResumeFrom,
  withoutPause,
} from '@couple-wallet/core/cycle/pauses';
import { useState } from 'react';
import { IconButton } from '@/components/Button';
import { Chip, ChipRow } from '@/components/Chip';
import { DayField } from '@/components/DayField';
import { Field } from '@/components/Field';
import { Row } from '@/components/Row';
import { SectionHeading } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useForm } from '@/hooks/form';
import { changeTracking } from '@/hooks/health/tracking';
import { useHealthView } from '@/hooks/health/view';
import { showToast, showUndo } from '@/hooks/toasts';
import { saveTracking } from '@/hooks/writes';
import { useText } from '@/locales';

const REASONS = ['pregnancy', 'pill', 'breastfeeding'];

function EarlierPauses({ pauses }) {
  const { t, formatDay } = useText();
  const ended = pauses.filter(({ to }) => to !== null).reverse();
  if (ended.length === 0) return null;
  async function remove(pause) {
    if (!(await changeTracking({ pauses: withoutPause(pauses, pause) }))) return;
    showUndo(t('common.deleted'), () => changeTracking({ pauses }));
  }
  return (
    <Stack gap="xs">
      <SectionHeading title={t('health.pause.earlier')} />
      {ended.map((pause) => {
        const range = t('health.span', {
          first: formatDay(pause.from, 'year'),
          last: formatDay(pause.to, 'year'),
        });
        return (
          <Row
            key={range}
            plain
            title={range}
            note={pause.reason}
            trailing={
              <IconButton
                label={t('health.pause.remove', { range })}
                icon="trash-outline"
                size={20}
                tone="muted"
                onPress={() => remove(pause)}
              />
            }
          />
        );
      })}
    </Stack>
  );
}

export default function PauseSheet({ close }) {
  const { t, formatDay } = useText();
  const { today, cycles, tracking } = useHealthView();
  const { pauses } = tracking;
  // Read once, so that the sheet keeps its face while it slides away after saving.
  const [open] = useState(() => openPause(pauses));
  const form = useForm({
    initial: { day: today, reason: '' },
    fieldFor: { too_long: 'reason' },
    onSubmit({ day, reason }) {
      const problems = checkPauseDay(day, pauses, today);
      if (problems.length > 0) return { problems };
      const begun = [...endPause(pauses, day), { from: day, to: null, reason }];
      return saveTracking({ pauses: open ? endPause(pauses, day) : begun });
    },
    onDone() {
      close();
      showToast(t(open ? 'health.pause.resumed' : 'health.pause.begun'));
    },
  });
  const lastStart = open && startToResumeFrom(open, cycles ?? [], today);
  const key = open ? 'health.pause.ending' : 'health.pause.beginning';
  return (
    <Sheet
      title={t(open ? 'health.pause.resume' : 'health.pause.title')}
      form={form}
      saveLabel={t(`${key}.save`)}
    >
      <Text variant="small" tone="muted">
        {t(`${key}.text`)}
      </Text>
      <DayField
        {...form.field('day')}
        label={t(`${key}.day`)}
        hint={open?.reason && t('health.pause.ending.reason', { reason: open.reason })}
        min={open?.from}
        max={today}
      />
      {lastStart && (
        <ChipRow>
          <Chip
            label={t('health.pause.ending.fromStart', { day: formatDay(lastStart) })}
            chosen={form.values.day === lastStart}
            onPress={() => form.set({ day: form.values.day === lastStart ? today : lastStart })}
          />
        </ChipRow>
      )}
      {!open && (
        <Stack gap="xs">
          <Field
            {...form.field('reason')}
            label={t('health.pause.reason')}
            hint={t('health.pause.reasonHint')}
          />
          <ChipRow>
            {REASONS.map((name) => t(`health.pause.reasons.${name}`)).map((reason) => (
              <Chip key={reason} label={reason} onPress={() => form.set({ reason })} />
            ))}
          </ChipRow>
        </Stack>
      )}
      <EarlierPauses pauses={pauses} />
    </Sheet>
  );
}
