/** Asks a new tracker for the last few starts that she remembers. */
import { checkStarts, markPeriod } from '@couple-wallet/core/cycle/logging';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { DayField } from '@/components/DayField';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useToday } from '@/hooks/clock';
import { useForm } from '@/hooks/form';
import { changeLogs, readPeriodLogs } from '@/hooks/health/logging';
import { saveTracking } from '@/hooks/writes';
import { useText } from '@/locales';

// Seven starts make the six cycles that an estimate uses.
const FIELDS = Array.from({ length: 7 }, (_, index) => `start${index}`);

export default function PastStartsSheet({ close }) {
  const { t } = useText();
  const today = useToday();
  const [shown, setShown] = useState(3);
  const form = useForm({
    initial: Object.fromEntries(FIELDS.map((field) => [field, null])),
    async onSubmit(values) {
      const problems = checkStarts(values, readPeriodLogs(), today);
      if (problems.length > 0) return { problems };
      const days = Object.values(values).filter(Boolean);
      await changeLogs(days.flatMap((first) => markPeriod({ first }, readPeriodLogs())));
      return saveTracking({ askedForPastStarts: true });
    },
    onDone: () => close(),
  });
  return (
    <Sheet title={t('health.starts.title')} form={form}>
      <Text variant="small" tone="muted">
        {t('health.starts.text')}
      </Text>
      {FIELDS.slice(0, shown).map((field, index) => (
        <DayField
          key={field}
          {...form.field(field)}
          optional
          max={today}
          label={
            index === 0
              ? t('health.starts.latest')
              : t('health.starts.earlier', { number: index + 1 })
          }
        />
      ))}
      {shown < FIELDS.length && (
        <Button
          small
          variant="text"
          icon="add"
          label={t('health.starts.more')}
          onPress={() => setShown(shown + 1)}
        />
      )}
    </Sheet>
  );
}
