/** Brings in dates from another calendar. */
import { MOST_TEXT_BYTES } from '@couple-wallet/core/transfer/limits';
import { useFileImport } from '@/hooks/transfer/fileImport';
import { useText } from '@/locales';
import { DatePreview } from './DatePreview';
import { ChooseStep, DoneStep, ReadingStep } from './ImportSteps';

const SOURCES = [
  { name: 'google', icon: 'logo-google', tint: 'blue' },
  { name: 'icloud', icon: 'logo-apple', tint: 'orange' },
  { name: 'outlook', icon: 'mail', tint: 'purple' },
];

export default function DateImportSheet() {
  const { t } = useText();
  const flow = useFileImport({ url: '/events/import', mostBytes: () => MOST_TEXT_BYTES });
  const step = { title: t('transfer.dates.title'), flow };
  if (flow.step === 'reading') return <ReadingStep {...step} />;
  if (flow.step === 'done') {
    const headline = t('transfer.dates.done', { count: flow.result.added });
    return <DoneStep {...step} headline={headline} text={t('transfer.dates.doneText')} />;
  }
  if (flow.step === 'choose') {
    return <ChooseStep {...step} intro={t('transfer.dates.intro')} sources={SOURCES} />;
  }
  return <DatePreview {...step} />;
}
