/** Asks a new tracker for the last few starts that she remembers. */
import { audienceOfPeriod } from '@couple-wallet/core/cycle/audience';
import { checkStarts } from '@couple-wallet/core/cycle/logging';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { DayField } from '@/components/DayField';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useForm } from '@/hooks/form';
import { audienceOn } from '@/hooks/health/logging';
import { useHealthView } from '@/hooks/health/view';
import { changeOrThrow, saveTracking } from '@/hooks/writes';
import { useText } from '@/locales';
import { PeriodAudience } from './Audience';

// Seven starts make the six cycles that an estimate uses.
const FIELDS = Array.from({ length: 7 }, (_, index) => `start${index}`);

export default function PastStartsSheet({ close }) {
  const { t } = useText();
  const { today, periodLogs, sharing } = useHealthView();
  const [shown, setShown] = useState(3);
  const form = useForm({
    initial: Object.fromEntries(FIELDS.map((field) => [field, null])),
    async onSubmit(values) {
      const problems = checkStarts(values, periodLogs, today);
      if (problems.length > 0) return { problems };
      for (const first of Object.values(values).filter(Boolean)) {
        await changeOrThrow('markPeriod', { first, audience: audienceOn(first) });
      }
      return saveTracking({ askedForPastStarts: true });
    },
    onDone: () => close(),
  });
  return (
    <Sheet title={t('health.starts.title')} form={form}>
      <Text variant="small" tone="muted">
        {t('health.starts.text')}
      </Text>
      <PeriodAudience audience={audienceOfPeriod([], sharing)} />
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
