/** The Health tab. */
import { Screen } from '@/components/Screen';
import { useText } from '@/locales';

export default function HealthScreen() {
  const { t } = useText();
  return <Screen title={t('common.tabs.Health')} />;
}
