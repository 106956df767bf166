/** The Health tab: the tracker's own records, or hers read-only for the partner. */
import { cycleStatus } from '@couple-wallet/core/cycle/status';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState, Loading } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Segmented } from '@/components/Segmented';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { updateProfile, useAccount } from '@/hooks/account';
import { endPreview, usePreviewing } from '@/hooks/health/preview';
import { useHealthView, useRecentLogs } from '@/hooks/health/view';
import { useAppState } from '@/hooks/records';
import { openSheet } from '@/hooks/sheets';
import { useComplete, usePartial } from '@/hooks/sync';
import { useTask } from '@/hooks/task';
import { useText } from '@/locales';
import { ComingSigns } from './ComingSigns';
import { CycleCalendar } from './CycleCalendar';
import { ForgottenPeriod } from './ForgottenPeriod';
import { HealthMenu } from './HealthMenu';
import { NoEstimate } from './NoEstimate';
import { PeriodButton } from './PeriodButton';
import { SharingQuestion } from './SharingQuestion';
import { StatusCard } from './StatusCard';
import { TemperatureSection } from './TemperatureSection';
import { WhatHelps } from './WhatHelps';

function Records({ mode }) {
  const { t } = useText();
  const view = useHealthView(mode);
  const { today, prediction, editable } = view;
  const recentLogs = useRecentLogs(view);
  const todaysLog = recentLogs?.find((log) => log.day === today);
  const status = prediction && cycleStatus(prediction, today, recentLogs);
  return (
    <>
      {status ? <StatusCard view={view} status={status} /> : <NoEstimate view={view} />}
      {editable && (
        <Stack row wrap gap="sm">
          <Button
            small
            label={t(todaysLog ? 'health.editToday' : 'health.logToday')}
            icon={todaysLog ? 'checkmark' : 'add'}
            onPress={() => openSheet('log', { day: today })}
            style={styles.action}
          />
          <PeriodButton
            small
            today={today}
            logs={recentLogs}
            inPeriod={status?.phase === 'period'}
            style={styles.action}
          />
        </Stack>
      )}
      {editable && view.cycles && <ForgottenPeriod view={view} />}
      {editable && <SharingQuestion sharing={view.sharing} />}
      {!editable && <WhatHelps view={view} status={status} />}
      {!editable && <ComingSigns view={view} />}
      <CycleCalendar view={view} recentLogs={recentLogs} />
      <TemperatureSection view={view} />
      <HealthMenu view={view} />
    </>
  );
}

/** For a couple in which neither tracks a cycle. */
function NoTracker({ hasOwnLogs }) {
  const { t } = useText();
  const { busy, run } = useTask(() => updateProfile({ isTracker: true }));
  const action = { label: t('health.noTracker.action'), busy, onPress: run };
  return hasOwnLogs ? (
    <Notice text={t('health.noTracker.ownLogs')} actions={[action]} />
  ) : (
    <EmptyState
      icon="flower"
      tint="pink"
      title={t('health.noTracker.title')}
      text={t('health.noTracker.text')}
      action={{ ...action, variant: 'primary' }}
    />
  );
}

/** The tracker's records, or with her preview on, what her partner sees of them. */
function TrackersRecords({ scroll }) {
  const { t } = useText();
  const { partner, linked } = useAccount();
  const previewing = usePreviewing() && linked;
  useEffect(() => endPreview, []);
  useEffect(() => {
    if (previewing) scroll.current?.scrollTo({ y: 0 });
  }, [previewing, scroll]);
  return (
    <>
      {previewing && (
        <Notice
          icon="eye"
          title={t('health.sharing.previewing', { name: partner.displayName })}
          actions={[{ label: t('health.sharing.endPreview'), onPress: endPreview }]}
        />
      )}
      <Records mode={previewing ? 'preview' : 'own'} />
    </>
  );
}

function Content({ scroll }) {
  const { t } = useText();
  const { user, partner, tracker } = useAccount();
  const hasOwnLogs = useAppState(({ tables }) => tables.logs.by('userId', user?.id).length > 0);
  const [chosen, setChosen] = useState(null);
  const name = partner?.displayName;

  if (!tracker) {
    return (
      <>
        <NoTracker hasOwnLogs={hasOwnLogs} />
        {hasOwnLogs && <Records mode="own" />}
      </>
    );
  }
  if (tracker === partner) {
    const mode = hasOwnLogs && chosen === 'own' ? 'own' : 'partner';
    const options = [
      { value: 'partner', label: t('health.partner.cycle', { name }) },
      { value: 'own', label: t('health.ownLogs') },
    ];
    return (
      <>
        {hasOwnLogs ? (
          <Segmented
            label={t('health.whose')}
            options={options}
            value={mode}
            onChange={setChosen}
          />
        ) : (
          <Text variant="label" tone="muted">
            {options[0].label}
          </Text>
        )}
        <Records key={mode} mode={mode} />
      </>
    );
  }
  return <TrackersRecords scroll={scroll} />;
}

/** `leading` is a back button, when there is no partner and so no tab bar. */
export default function HealthScreen({ leading }) {
  const { t } = useText();
  const [complete, partial] = [useComplete(), usePartial()];
  const { tracker } = useAccount();
  // A tracker's estimate is in the cache; a former one's must be worked out from all her logs.
  const ready = complete || (Boolean(tracker) && !partial);
  const scroll = useRef(null);
  return (
    <Screen title={t('common.tabs.Health')} leading={leading} scrollRef={scroll}>
      {ready ? <Content scroll={scroll} /> : <Loading />}
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, maxWidth: '100%' } });
