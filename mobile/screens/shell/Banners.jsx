/** The state of sync, across the top of every page. */
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { SPACE } from '@/constants/layout';
import { usePartial, useSyncStatus, useUpdate } from '@/hooks/sync';
import { useTask } from '@/hooks/task';
import { useText } from '@/locales';

const NO_CONTACT = ['unreachable', 'timeout'];

function UpdateBanner() {
  const { t } = useText();
  const { waiting, load } = useUpdate();
  const { busy, run } = useTask(load);
  if (!waiting) return null;
  return (
    <Banner
      tone="info"
      icon="arrow-up-circle"
      text={t(load ? 'sync.update.waiting' : 'sync.update.inStore')}
      actions={load && [{ label: t('sync.update.load'), busy, onPress: run }]}
    />
  );
}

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
      <UpdateBanner />
      {Boolean(trouble) && !offline && (
        <Banner title={t('sync.notSyncing')} text={problemText({ code: trouble })} />
      )}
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
