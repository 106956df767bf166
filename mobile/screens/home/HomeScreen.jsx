/** The Home tab. */
import { Screen } from '@/components/Screen';
import { useText } from '@/locales';

export default function HomeScreen() {
  const { t } = useText();
  return <Screen title={t('common.tabs.Home')} />;
}
