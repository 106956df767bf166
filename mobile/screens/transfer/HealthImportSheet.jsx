/** Brings in a health history from another app or a spreadsheet. */
import { MOST_STREAMED_BYTES, MOST_TEXT_BYTES } from '@couple-wallet/core/transfer/limits';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useFileImport } from '@/hooks/transfer/fileImport';
import { useText } from '@/locales';
import { HealthPreview } from './HealthPreview';
import { ChooseStep, DoneStep, ReadingStep } from './ImportSteps';

const SOURCES = [
  { name: 'apple', icon: 'heart', tint: 'pink' },
  { name: 'apps', icon: 'water', tint: 'purple' },
  { name: 'sheet', icon: 'grid', tint: 'green' },
];

const mostBytes = (name) => (/\.(csv|json)$/i.test(name) ? MOST_TEXT_BYTES : MOST_STREAMED_BYTES);

/** Asks which day a date like 1/2/2026 means. */
function DayOrderStep({ title, flow }) {
  const { t, formatDay } = useText();
  const { row, value, choices } = flow.problem.params;
  const footer = <Button variant="secondary" label={t('common.cancel')} onPress={flow.cancel} />;
  return (
    <Sheet title={title} footer={footer}>
      <Stack gap="xs">
        <Text variant="heading" role="heading">
          {t('transfer.order.question', { value })}
        </Text>
        <Text variant="small" tone="muted">
          {t('transfer.order.why', { row })}
        </Text>
      </Stack>
      <Stack gap="sm">
        {choices.map(({ order, day }) => (
          <Row
            key={order}
            tint="blue"
            icon="calendar-outline"
            title={day ? formatDay(day, 'year') : t('transfer.order.noDay')}
            note={t(`transfer.order.${order}`)}
            chevron
            onPress={() => flow.read({ order })}
          />
        ))}
      </Stack>
    </Sheet>
  );
}

export default function HealthImportSheet() {
  const { t } = useText();
  const flow = useFileImport({ url: '/logs/import', mostBytes });
  const step = { title: t('transfer.health.title'), flow };
  if (flow.step === 'reading') return <ReadingStep {...step} />;
  if (flow.step === 'preview') return <HealthPreview {...step} />;
  if (flow.step === 'done') {
    const headline = t('transfer.health.done', { count: flow.result.added });
    return <DoneStep {...step} headline={headline} text={t('transfer.health.doneText')} />;
  }
  if (flow.problem?.code === 'day_order') return <DayOrderStep {...step} />;
  return <ChooseStep {...step} intro={t('transfer.health.intro')} sources={SOURCES} />;
}
