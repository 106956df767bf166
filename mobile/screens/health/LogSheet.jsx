/** One day: its form for the tracker, and what it holds for the partner or for a day still to come. */
import { isPeriodDay } from '@couple-wallet/core/cycle/cycles';
import { estimateFinder } from '@couple-wallet/core/cycle/status';
import { monthOf } from '@couple-wallet/core/days';
import { Loading } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useHealthView, useLogOn, useRecentLogs } from '@/hooks/health/view';
import { useComplete, usePartial } from '@/hooks/sync';
import { useText } from '@/locales';
import { LogEditor } from './LogEditor';
import { logLines } from './wording';

function DayDetails({ view, day, log, title }) {
  const words = useText();
  const { t } = words;
  const recentLogs = useRecentLogs(view);
  const estimate =
    !isPeriodDay(log) && estimateFinder(view.prediction, view.today, recentLogs)(day);
  const lines = log ? logLines(words, log, view.signs) : [];
  return (
    <Sheet title={title}>
      {estimate && (
        <Notice
          tint="pink"
          icon="flower"
          title={t(`health.marks.${estimate.kind}`)}
          text={t('health.estimateLabel')}
        />
      )}
      {lines.map(([name, text]) => (
        <Stack key={name} gap="xs" accessible>
          <Text variant="label" tone="muted">
            {t(`health.fields.${name}`)}
          </Text>
          <Text selectable>{text}</Text>
        </Stack>
      ))}
      {lines.length === 0 && (
        <Text tone="muted" center>
          {t(day > view.today ? 'health.logs.ahead' : 'health.logs.nothingOnDay')}
        </Text>
      )}
    </Sheet>
  );
}

export default function LogSheet({ mode, draft, close, ...props }) {
  const { t, formatDay, nameDay } = useText();
  const view = useHealthView(mode);
  const [complete, partial] = [useComplete(), usePartial()];
  const { day = view.today } = props;
  const log = useLogOn(view, day);
  const name = nameDay(day, view.today, 'weekday');
  const title = day === view.today ? t('health.form.today', { day: formatDay(day) }) : name;
  // The form reads the log once, so it must not open before the log has loaded. This month's
  // logs are there from the start.
  if (partial || (!complete && monthOf(day) !== monthOf(view.today))) {
    return (
      <Sheet title={title}>
        <Loading />
      </Sheet>
    );
  }
  const editing = view.editable && (day <= view.today || log || draft);
  const Content = editing ? LogEditor : DayDetails;
  return <Content {...{ view, day, log, draft, title, close }} />;
}
