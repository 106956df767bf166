/** The top of the Health tab: where today stands, the estimates, or why there are none. */
import { openPause } from '@couple-wallet/core/cycle/pauses';
import { useWindowDimensions } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { Stack } from '@/components/Stack';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { makeStyles, useTheme } from '@/components/theme';
import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import { useTemperatureEstimate } from '@/hooks/health/temperature';
import { changeTracking } from '@/hooks/health/tracking';
import { openSheet } from '@/hooks/sheets';
import { useText } from '@/locales';
import { CycleRing } from './CycleRing';
import { Facts } from './Facts';
import { headline, rangeName } from './wording';

// With less room than this beside the ring, as with large text, the headline goes under it.
const HEADLINE_WIDTH = 140;

function TemperatureEstimate({ view }) {
  const words = useText();
  const { colors } = useTheme();
  const styles = useStyles();
  const estimate = useTemperatureEstimate(view);
  if (!estimate) return null;
  const key = estimate.nextPeriodStart < view.today ? 'past' : 'ahead';
  return (
    <Stack row gap="sm">
      <Icon name="thermometer-outline" size={18} color={colors.cycle.temperature} />
      <Text variant="small" style={styles.grow}>
        {words.t(`health.fromTemperature.${key}`, {
          day: words.nameDay(estimate.nextPeriodStart, view.today),
        })}
      </Text>
    </Stack>
  );
}

function Estimates({ view, status }) {
  const styles = useStyles();
  const words = useText();
  const { t, formatDayRange } = words;
  const { prediction, today, mode } = view;
  const { fontScale } = useWindowDimensions();
  return (
    <Card tint="pink" style={styles.card}>
      <Stack row wrap>
        <CycleRing prediction={prediction} cycleDay={status.cycleDay} />
        <Stack
          gap="xs"
          style={{ flexGrow: 1, flexShrink: 1, flexBasis: HEADLINE_WIDTH * fontScale }}
        >
          <Text variant="subtitle">{headline(words, status.daysLeft)}</Text>
          <Text variant="small" tone="muted">
            {t('health.status', {
              day: status.cycleDay,
              phase: t(`health.phases.${status.phase}`),
            })}
          </Text>
        </Stack>
      </Stack>
      <Stack style={styles.panel}>
        <Facts
          facts={[
            {
              name: t(status.daysLeft < 0 ? 'health.wasExpected' : 'health.nextPeriod'),
              value: words.nameDay(prediction.nextPeriodStart, today),
              detail: t('health.likely', {
                range: formatDayRange(prediction.likelyStart, prediction.likelyEnd),
              }),
            },
            {
              name: t('health.marks.ovulation'),
              value: words.nameDay(prediction.ovulationDay, today),
            },
            {
              name: t('health.marks.fertile'),
              value: rangeName(words, prediction.fertileStart, prediction.fertileEnd, today),
            },
          ]}
        />
        <TemperatureEstimate view={view} />
      </Stack>
      <Tappable onPress={() => openSheet('cycleMethod', { mode })} style={styles.method}>
        <Text variant="caption" tone="muted">
          {t('health.estimateLabel')}
        </Text>
        <Text variant="label" tone="link">
          {t('cycles.method.title')}
        </Text>
      </Tappable>
    </Card>
  );
}

function NoEstimate({ view: { editable, owner, tracking, cycles, today } }) {
  const words = useText();
  const { t } = words;
  const styles = useStyles();
  const name = owner.displayName;
  const pause = openPause(tracking.pauses);
  if (pause) {
    return (
      <Card tint="purple" style={styles.empty}>
        <EmptyState
          icon="pause"
          tint="purple"
          title={t('health.pause.paused')}
          text={editable && t('health.pause.since', { day: words.nameDay(pause.from, today) })}
          action={
            editable && {
              label: t('health.pause.resume'),
              onPress: () => openSheet('cyclePause'),
              style: styles.onTint,
            }
          }
        />
      </Card>
    );
  }
  const resumed = editable && cycles.length > 0;
  const isNew = editable && cycles.length === 0 && !tracking.askedForPastStarts;
  const ownHint = isNew ? t('health.starts.question') : resumed && t('health.pause.waiting');
  return (
    <Card tint="pink" style={styles.empty}>
      <EmptyState
        icon="flower"
        tint="pink"
        title={t('health.noStart')}
        text={editable ? ownHint : t('health.partner.noStart', { name })}
      />
      {isNew && (
        <Stack gap="xs" style={styles.choices}>
          <Button small label={t('health.starts.add')} onPress={() => openSheet('pastStarts')} />
          <Stack row wrap gap="sm" style={styles.centred}>
            <Button
              small
              variant="text"
              label={t('health.starts.import')}
              onPress={() => openSheet('healthImport')}
            />
            <Button
              small
              variant="text"
              label={t('common.skip')}
              onPress={() => changeTracking({ askedForPastStarts: true })}
            />
          </Stack>
        </Stack>
      )}
    </Card>
  );
}

/** `status` is from `cycleStatus`, or null without a prediction. */
export function StatusCard({ view, status }) {
  return status ? <Estimates view={view} status={status} /> : <NoEstimate view={view} />;
}

const useStyles = makeStyles((colors) => ({
  card: { gap: SPACE.md, padding: SPACE.md, paddingBottom: SPACE.sm },
  panel: { padding: SPACE.md, borderRadius: RADIUS.row, backgroundColor: colors.background },
  empty: { padding: 0, gap: 0 },
  choices: { margin: SPACE.lg, marginTop: -SPACE.sm, marginBottom: SPACE.sm },
  centred: { justifyContent: 'center' },
  onTint: { marginTop: SPACE.sm, backgroundColor: colors.background },
  grow: { flex: 1 },
  method: { minHeight: SIZE.target, paddingHorizontal: SPACE.xs, gap: 2 },
}));
