/** The Dates tab. */
import { Screen } from '@/components/Screen';
import { useText } from '@/locales';

export default function DatesScreen() {
  const { t } = useText();
  return <Screen title={t('common.tabs.Dates')} />;
}
