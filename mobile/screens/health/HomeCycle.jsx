/** What Home shows of health: the next period, and for the tracker a one-tap start. */
import { openPause } from '@couple-wallet/core/cycle/pauses';
import { cycleStatus } from '@couple-wallet/core/cycle/status';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { makeStyles } from '@/components/theme';
import { SPACE } from '@/constants/layout';
import { useAccount } from '@/hooks/account';
import { useToday } from '@/hooks/clock';
import { usePrediction } from '@/hooks/health/prediction';
import { useRecentLogs } from '@/hooks/health/view';
import { goToTab } from '@/hooks/navigation';
import { useTracking } from '@/hooks/records';
import { useText } from '@/locales';
import { PeriodButton } from './PeriodButton';
import { headline } from './wording';

function CycleCard({ tracker, own }) {
  const styles = useStyles();
  const words = useText();
  const { t } = words;
  const today = useToday();
  const prediction = usePrediction();
  const paused = openPause(useTracking(tracker.id).pauses);
  const recentLogs = useRecentLogs({ owner: tracker, today });
  // A pause can have a sad reason, so Home does not keep pointing at it.
  if (paused) return null;

  const name = tracker.displayName;
  const status = prediction && cycleStatus(prediction, today, recentLogs);
  const waiting = own ? t('health.noStart') : t('health.partner.noStart', { name });
  return (
    <Card tint="pink" style={styles.card}>
      <Row
        icon="flower"
        tint="pink"
        title={own ? t('health.nextPeriod') : t('health.partner.nextPeriod', { name })}
        note={status ? headline(words, status.daysLeft, 'brief') : waiting}
        value={prediction && words.nameDay(prediction.nextPeriodStart, today)}
        onPress={() => goToTab('Health')}
      />
      {prediction && (
        <Text variant="caption" tone="muted" style={styles.label}>
          {t('health.estimateLabel')}
        </Text>
      )}
      {own && (
        <PeriodButton
          small
          today={today}
          logs={recentLogs}
          inPeriod={status?.phase === 'period'}
          style={styles.button}
        />
      )}
    </Card>
  );
}

export default function HomeCycle() {
  const { user, tracker } = useAccount();
  return tracker && <CycleCard tracker={tracker} own={tracker === user} />;
}

const useStyles = makeStyles((colors) => ({
  card: { padding: 0, gap: 0 },
  label: { marginHorizontal: SPACE.lg, marginBottom: SPACE.md },
  button: { margin: SPACE.md, marginTop: 0, backgroundColor: colors.background },
}));
