/** Marks a whole period by its first and last day, or moves or removes one. */
import { checkPeriod, unmarkPeriod } from '@couple-wallet/core/cycle/logging';
import { IconButton } from '@/components/Button';
import { DayField } from '@/components/DayField';
import { Sheet } from '@/components/Sheet';
import { useToday } from '@/hooks/clock';
import { useForm } from '@/hooks/form';
import { changeWithUndo, planPeriod, readPeriodLogs } from '@/hooks/health/logging';
import { showProblem } from '@/hooks/toasts';
import { useText } from '@/locales';

/**
 * @param first the first day to offer
 * @param replacing `{first, last}` of the period being changed
 */
export default function PeriodSheet({ first = null, replacing, close }) {
  const { t } = useText();
  const today = useToday();
  const form = useForm({
    initial: replacing ?? { first, last: null },
    async onSubmit(values) {
      const period = { first: values.first, last: values.last ?? values.first, replacing };
      const problems = checkPeriod(period, today);
      if (problems.length > 0) return { problems };
      const changes = await planPeriod(period);
      return changes ? changeWithUndo(t('health.period.saved'), changes) : { cancelled: true };
    },
    onDone: () => close(),
  });
  const remove = () =>
    changeWithUndo(t('health.period.removed'), unmarkPeriod(replacing, readPeriodLogs())).then(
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
      <DayField {...form.field('first')} label={t('health.period.first')} max={today} />
      <DayField
        {...form.field('last')}
        optional
        label={t('health.period.last')}
        hint={t('health.period.lastHint')}
        min={form.values.first ?? undefined}
        max={today}
      />
    </Sheet>
  );
}
