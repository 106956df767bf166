/** The card that asks a couple's tracker, once, what she shares. */
import { Notice } from '@/components/Notice';
import { useAccount } from '@/hooks/account';
import { startPreview } from '@/hooks/health/preview';
import { changeTracking } from '@/hooks/health/tracking';
import { openSheet } from '@/hooks/sheets';
import { useText } from '@/locales';

/** Opens her choices, and the partner's screen if she asks for it there. */
export async function openSharing() {
  if ((await openSheet('healthSharing')) === 'preview') startPreview();
}

export function SharingQuestion({ sharing: { tracking, coupleId } }) {
  const { t } = useText();
  const name = useAccount().partner?.displayName;
  // The stored record, and not the defaults that stand in for it on a device that is still loading.
  if (!coupleId || !tracking.id || tracking.sharingAskedFor === coupleId) return null;
  const putAway = () => changeTracking({ sharingAskedFor: coupleId });
  return (
    <Notice
      icon="people"
      title={t('health.sharing.question', { name })}
      text={t('health.sharing.questionText', { name })}
      actions={[
        { label: t('health.sharing.choose'), onPress: () => openSharing().then(putAway) },
        {
          label: t('health.sharing.look'),
          spokenLabel: t('health.sharing.lookAt', { name }),
          onPress: startPreview,
        },
      ]}
      onDismiss={putAway}
    />
  );
}
