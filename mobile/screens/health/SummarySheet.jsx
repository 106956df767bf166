/** Shows what the summary for a doctor says, and prints it. */
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Sheet } from '@/components/Sheet';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { SPACE } from '@/constants/layout';
import { CYCLES_PRINTED, useDoctorSummary } from '@/hooks/health/summary';
import { useText } from '@/locales';
import { joined } from '@/locales/formats';
import { ChartFrame, ChartKey } from './ChartFrame';
import { describeSummary } from './summary';
import { summaryPage } from './summaryPage';

function Section({ title, lines = [], children }) {
  return (
    <Stack gap="xs">
      <Text variant="strong" role="heading">
        {title}
      </Text>
      {lines.map((line) => (
        <Text key={line} variant="small">
          {line}
        </Text>
      ))}
      {children}
    </Stack>
  );
}

// The page's table is too wide for a phone, so each of its rows becomes two lines.
function Cycles({ title, columns, rows }) {
  const { t } = useText();
  const named = (value, index) =>
    value && t('cycles.summary.pair', { name: columns[index], value });
  return (
    <Section title={title}>
      {rows.map((cells) => (
        <Stack key={cells[0]} gap={0} accessible>
          <Text variant="label">{joined(cells[0], cells.at(-1))}</Text>
          <Text variant="caption" tone="muted">
            {joined(...cells.map(named).slice(1, -1))}
          </Text>
        </Stack>
      ))}
    </Section>
  );
}

export default function SummarySheet() {
  const words = useText();
  const { t } = words;
  const { view, logs, print } = useDoctorSummary();
  const summary = describeSummary(words, view, logs);
  const { heading, byline, above, table, below, charts } = summary;
  const section = (each) => <Section key={each.title} {...each} />;
  return (
    <Sheet
      full
      title={t('cycles.summary.open')}
      footer={
        <Button
          icon="print-outline"
          label={t('cycles.summary.print')}
          onPress={() => print(summaryPage(words, summary))}
        />
      }
    >
      <Text variant="small" tone="muted">
        {t('cycles.summary.text', { cycles: CYCLES_PRINTED })}
      </Text>
      <Card style={{ gap: SPACE.lg }}>
        <Section title={heading} lines={[byline]} />
        {above.map(section)}
        <Cycles {...table} />
        {below.map(section)}
      </Card>
      {charts.length > 0 && (
        <Section title={t('health.fields.temperature')}>
          <ChartKey days={charts.flatMap(({ days }) => days)} />
          {charts.map(({ title, days }) => (
            <Stack key={days[0].day} gap="xs" style={{ marginTop: SPACE.sm }}>
              <Text variant="label">{title}</Text>
              <ChartFrame days={days} />
            </Stack>
          ))}
        </Section>
      )}
    </Sheet>
  );
}
