/** Brings in a health history from another app or a spreadsheet. */
import { MOST_STREAMED_BYTES, MOST_TEXT_BYTES } from '@couple-wallet/core/transfer/limits';
import { useFileImport } from '@/hooks/transfer/fileImport';
import { useText } from '@/locales';
import { HealthPreview } from './HealthPreview';
import { ChooseStep, DoneStep, ReadingStep } from './ImportSteps';
import { QuestionStep } from './QuestionStep';

const SOURCES = [
  { name: 'apple', icon: 'heart', tint: 'pink' },
  { name: 'apps', icon: 'water', tint: 'purple' },
  { name: 'sheet', icon: 'grid', tint: 'green' },
];

const mostBytes = (name) =>
  /\.(csv|tsv|xlsx|json)$/i.test(name) ? MOST_TEXT_BYTES : MOST_STREAMED_BYTES;

export default function HealthImportSheet() {
  const { t } = useText();
  const flow = useFileImport({ url: '/logs/import', mostBytes, firstChoices: { signs: 'all' } });
  const step = { title: t('transfer.health.title'), flow };
  if (flow.step === 'reading') return <ReadingStep {...step} />;
  if (flow.step === 'preview') return <HealthPreview {...step} />;
  if (flow.step === 'done') {
    const headline = t('transfer.health.done', { count: flow.result.added });
    return <DoneStep {...step} headline={headline} text={t('transfer.health.doneText')} />;
  }
  if (flow.step === 'question') return <QuestionStep {...step} sort="logs" />;
  return <ChooseStep {...step} intro={t('transfer.health.intro')} sources={SOURCES} />;
}
