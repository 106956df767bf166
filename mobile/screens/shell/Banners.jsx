/** The state of sync, across the top of every page. */
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { SPACE } from '@/constants/layout';
import { usePartial, useSyncStatus } from '@/hooks/sync';
import { useText } from '@/locales';

const NO_CONTACT = ['unreachable', 'timeout'];

export function Banners() {
  const { t, problemText } = useText();
  const { offline, trouble, storageFailed, download } = useSyncStatus();
  const partial = usePartial();
  const details = [
    offline && !NO_CONTACT.includes(trouble) && problemText({ code: trouble }),
    partial && t('common.partial'),
  ];
  const reason = details.filter(Boolean).join(' ');
  return (
    <>
      {storageFailed && <Banner tone="error" text={t('common.storageFull')} />}
      {offline && (
        <Banner
          icon="cloud-offline"
          {...(reason
            ? { title: t('common.offline'), text: reason }
            : { text: t('common.offline') })}
        />
      )}
      {download && !offline && (
        <Banner tone="info" icon="cloud-download" text={t('common.downloading')}>
          <ProgressBar
            label={t('common.downloading')}
            value={download.done / download.total}
            style={styles.progress}
          />
        </Banner>
      )}
    </>
  );
}

const styles = StyleSheet.create({ progress: { marginVertical: SPACE.xs } });
