/** The Settings tab. */
import { Screen } from '@/components/Screen';
import { useText } from '@/locales';

export default function SettingsScreen() {
  const { t } = useText();
  return <Screen title={t('common.tabs.Settings')} />;
}
