/** Marks a whole period by its first and last day, or moves or removes one. */
import { audienceOfPeriod } from '@couple-wallet/core/cycle/audience';
import { isPeriodDay } from '@couple-wallet/core/cycle/cycles';
import { checkPeriod } from '@couple-wallet/core/cycle/logging';
import { logsBetween } from '@couple-wallet/core/cycle/periods';
import { useState } from 'react';
import { IconButton } from '@/components/Button';
import { DayField } from '@/components/DayField';
import { Sheet } from '@/components/Sheet';
import { useForm } from '@/hooks/form';
import { changeWithUndo, savePeriod } from '@/hooks/health/logging';
import { useHealthView, useLogsAround } from '@/hooks/health/view';
import { showProblem } from '@/hooks/toasts';
import { useText } from '@/locales';
import { PeriodAudience } from './Audience';

const daysOf = ({ first, last }) => ({ first, last: last ?? first });

/** The audience of a period that stays on or leaves these days, or else is newly marked on them. */
function usePeriodAudience(view, { first, last }, exists) {
  const isValid = exists || checkPeriod({ first, last }, view.today).length === 0;
  const logs = logsBetween(useLogsAround(view, isValid ? [[first, last]] : []), first, last);
  return audienceOfPeriod(exists ? logs.filter(isPeriodDay) : logs, view.sharing);
}

/**
 * @param first the first day to offer
 * @param replacing `{first, last}` of the period being changed
 */
export default function PeriodSheet({ first = null, replacing, close }) {
  const { t } = useText();
  const view = useHealthView();
  const { today } = view;
  // A start alone has no last day, which would stay behind when the first is changed.
  const [days, setDays] = useState({
    first: replacing?.first ?? first,
    last: replacing?.last > replacing?.first ? replacing.last : null,
  });
  const audience = usePeriodAudience(view, replacing ?? daysOf(days), Boolean(replacing));
  const form = useForm({
    initial: days,
    onSubmit(values) {
      const problems = checkPeriod(daysOf(values), today);
      return problems.length > 0
        ? { problems }
        : savePeriod({ ...daysOf(values), replacing, audience });
    },
    onDone: () => close(),
  });
  const dayField = (name) => ({
    ...form.field(name),
    onChange(day) {
      form.set({ [name]: day });
      setDays({ ...days, [name]: day });
    },
  });
  const remove = () =>
    changeWithUndo(t('health.period.removed'), 'removePeriod', replacing).then(
      () => close(),
      showProblem,
    );
  return (
    <Sheet
      title={t(replacing ? 'health.period.edit' : 'health.period.add')}
      form={form}
      action={
        replacing && (
          <IconButton
            label={t('health.period.remove')}
            icon="trash-outline"
            tone="danger"
            onPress={remove}
          />
        )
      }
    >
      <PeriodAudience audience={audience} />
      <DayField {...dayField('first')} label={t('health.period.first')} max={today} />
      <DayField
        {...dayField('last')}
        optional
        label={t('health.period.last')}
        hint={t(replacing ? 'health.period.moveHint' : 'health.period.lastHint')}
        min={form.values.first ?? undefined}
        max={today}
      />
    </Sheet>
  );
}
