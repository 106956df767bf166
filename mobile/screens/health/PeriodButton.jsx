/** One tap that marks today as a period's start, or as another day of it. */
import { isPeriodDay } from '@couple-wallet/core/cycle/cycles';
import { addDays } from '@couple-wallet/core/days';
import { Button } from '@/components/Button';
import { markDay } from '@/hooks/health/logging';
import { useTask } from '@/hooks/task';
import { useText } from '@/locales';

/** Shows nothing once today is marked. `logs` are her recent ones. */
export function PeriodButton({ today, logs, inPeriod, ...look }) {
  const { t } = useText();
  const marked = (day) => isPeriodDay(logs.find((log) => log.day === day));
  const periodFlag = inPeriod || marked(addDays(today, -1)) ? 'ongoing' : 'start';
  const { run } = useTask(() => markDay(today, periodFlag));
  if (marked(today)) return null;
  return (
    <Button
      label={t(`health.mark.${periodFlag}`)}
      icon="water"
      variant="secondary"
      onPress={run}
      {...look}
    />
  );
}
