/** The card that asks a couple's tracker, once, what she shares. */
import { Notice } from '@/components/Notice';
import { readAccount, useAccount } from '@/hooks/account';
import { startPreview } from '@/hooks/health/preview';
import { changeTracking } from '@/hooks/health/tracking';
import { openSheet } from '@/hooks/sheets';
import { useText } from '@/locales';

const putAway = () => changeTracking({ sharingAskedFor: readAccount().couple.id });

/** Opens her choices, which answers the question, and then the partner's screen if she asks for it. */
export async function openSharing() {
  const next = await openSheet('healthSharing');
  if (next === 'preview') startPreview();
  if (readAccount().linked) await putAway();
}

export function SharingQuestion({ sharing: { tracking, coupleId } }) {
  const { t } = useText();
  const name = useAccount().partner?.displayName;
  // The stored record, and not the defaults that stand in for it on a device that is still loading.
  if (!coupleId || !tracking.id || tracking.sharingAskedFor === coupleId) return null;
  return (
    <Notice
      icon="people"
      title={t('health.sharing.question', { name })}
      text={t('health.sharing.questionText', { name })}
      actions={[
        { label: t('health.sharing.choose'), onPress: openSharing },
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
