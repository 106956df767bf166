/** What Home shows of health: today's period or the next, and for the tracker a one-tap start. */
import { lengthsBeyondRule } from '@couple-wallet/core/cycle/cycles';
import { openPause } from '@couple-wallet/core/cycle/pauses';
import { cycleStatus } from '@couple-wallet/core/cycle/status';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { makeStyles } from '@/components/theme';
import { SPACE } from '@/constants/layout';
import { useAccount } from '@/hooks/account';
import { useHealthView, useRecentLogs } from '@/hooks/health/view';
import { goToTab } from '@/hooks/navigation';
import { usePreferences } from '@/hooks/records';
import { useComplete } from '@/hooks/sync';
import { useText } from '@/locales';
import { joined } from '@/locales/formats';
import { PeriodButton } from './PeriodButton';
import { SharingQuestion } from './SharingQuestion';
import { WhatHelps } from './WhatHelps';
import { headline, isStaleGuess } from './wording';

/** The row's `{title, note, value, detail}`. */
function rowOf(words, view, status, complete) {
  const { t } = words;
  const { owner, editable, prediction, cycles, today } = view;
  const name = owner.displayName;
  const title = editable ? t('health.nextPeriod') : t('health.partner.nextPeriod', { name });
  if (!status) {
    return { title, note: editable ? t('health.noStart') : t('health.partner.noStart', { name }) };
  }
  const value = words.nameDay(prediction.nextPeriodStart, today);
  const whose = !editable && t('health.partner.cycle', { name });
  if (status.periodDay) {
    const lead = t('health.periodToday', { day: status.periodDay });
    return { title: lead, note: whose, value, detail: t('health.nextPeriod') };
  }
  // Until the earlier months are read, an assumed cycle that has passed may be one of the long ones.
  if (!complete && prediction.basedOnCycles === 0 && status.daysLeft < 0) return { title };
  if (lengthsBeyondRule(cycles ?? [])) {
    const day = t('health.long.day', { day: status.cycleDay });
    return { title: t('health.long.title'), note: joined(whose, day) };
  }
  if (isStaleGuess(view, status)) return { title, note: t('health.unreliable') };
  return { title, note: headline(words, status.daysLeft, 'brief'), value };
}

function CycleCards({ mode }) {
  const styles = useStyles();
  const words = useText();
  const view = useHealthView(mode);
  const { today, prediction, editable } = view;
  const recentLogs = useRecentLogs(view);
  const complete = useComplete();
  // A pause can have a sad reason, so Home does not keep pointing at it.
  if (openPause(view.tracking.pauses)) return null;

  const status = prediction && cycleStatus(prediction, today, recentLogs);
  const row = rowOf(words, view, status, complete);
  return (
    <>
      <Card tint="pink" style={styles.card}>
        <Row icon="flower" tint="pink" {...row} onPress={() => goToTab('Health')} />
        {Boolean(row.value) && (
          <Text variant="caption" tone="muted" style={styles.label}>
            {words.t('health.estimateLabel')}
          </Text>
        )}
        {editable && (
          <PeriodButton
            small
            today={today}
            logs={recentLogs}
            inPeriod={status?.phase === 'period'}
            style={styles.button}
          />
        )}
      </Card>
      {editable ? (
        <SharingQuestion sharing={view.sharing} />
      ) : (
        <WhatHelps view={view} status={status} />
      )}
    </>
  );
}

export default function HomeCycle() {
  const { user, tracker } = useAccount();
  const { hideCycleOnHome } = usePreferences();
  if (!tracker || hideCycleOnHome) return null;
  return <CycleCards mode={tracker === user ? 'own' : 'partner'} />;
}

const useStyles = makeStyles((colors) => ({
  card: { padding: 0, gap: 0 },
  label: { marginHorizontal: SPACE.lg, marginBottom: SPACE.md },
  button: { margin: SPACE.md, marginTop: 0, backgroundColor: colors.background },
}));
