/** The entries behind a row of the report. */
import { Sheet } from '@/components/Sheet';
import { useText } from '@/locales';
import { FoundEntries } from '../FoundEntries';

/** `query` is that of `searchEntries`. */
export default function EntriesSheet({ title, query }) {
  const { t } = useText();
  return (
    <Sheet title={title} scroll={false}>
      <FoundEntries query={query} emptyText={t('wallet.report.noEntries')} />
    </Sheet>
  );
}
