/** Home's offer of the short set-up, for a couple who have just linked. */
import { Notice } from '@/components/Notice';
import { useSetUp } from '@/hooks/settings/setUp';
import { openSheet } from '@/hooks/sheets';
import { useText } from '@/locales';

export default function SetUpCard() {
  const { t } = useText();
  const { offered, finish } = useSetUp();
  if (!offered) return null;
  return (
    <Notice
      tone="success"
      icon="sparkles"
      title={t('settings.setUp.cardTitle')}
      text={t('settings.setUp.cardText')}
      actions={[{ label: t('settings.setUp.open'), onPress: () => openSheet('setUp') }]}
      onDismiss={finish}
    />
  );
}
