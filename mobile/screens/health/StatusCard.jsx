/** The top of the Health tab: where today stands, the estimates, or why there are none. */
import { lengthsBeyondRule } from '@couple-wallet/core/cycle/cycles';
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
import { useRefinedEstimate } from '@/hooks/health/refined';
import { changeTracking } from '@/hooks/health/tracking';
import { openSheet } from '@/hooks/sheets';
import { useText } from '@/locales';
import { CycleRing } from './CycleRing';
import { Facts } from './Facts';
import { headline, isStaleGuess, rangeName, spanOf } from './wording';

// With less room than this beside the ring, as with large text, the headline goes under it.
const HEADLINE_WIDTH = 140;

const SOURCE_ICONS = { test: 'flask-outline', temperature: 'thermometer-outline' };

function RefinedEstimate({ view }) {
  const words = useText();
  const { colors } = useTheme();
  const styles = useStyles();
  const estimate = useRefinedEstimate(view);
  if (!estimate) return null;
  const { source, nextPeriodStart, likelyStart, likelyEnd } = estimate;
  return (
    <Stack row gap="sm">
      <Icon name={SOURCE_ICONS[source]} size={18} color={colors.cycle.temperature} />
      <Text variant="small" style={styles.grow}>
        {words.t(`health.refined.${source}.${nextPeriodStart < view.today ? 'past' : 'ahead'}`, {
          day: words.nameDay(nextPeriodStart, view.today),
          range: words.formatDayRange(likelyStart, likelyEnd),
        })}
      </Text>
    </Stack>
  );
}

/** The headline and the line under it. Today's period comes first, then cycles too long to count. */
function leadOf(words, view, status, longCycles) {
  const { t } = words;
  const { cycleDay, periodDay, phase, daysLeft } = status;
  if (periodDay) return [t('health.periodToday', { day: periodDay })];
  if (longCycles) return [t('health.long.title'), t('health.long.day', { day: cycleDay })];
  if (isStaleGuess(view, status)) return [t('health.unreliable')];
  const line = phase && t('health.status', { day: cycleDay, phase: t(`health.phases.${phase}`) });
  return [headline(words, daysLeft), line];
}

function Estimates({ view, status }) {
  const styles = useStyles();
  const words = useText();
  const { t, formatDayRange } = words;
  const { prediction, today, mode } = view;
  const { fontScale } = useWindowDimensions();
  const longCycles = lengthsBeyondRule(view.cycles ?? []);
  const [lead, line] = leadOf(words, view, status, longCycles);
  const isWindowAhead = today <= prediction.fertileEnd;
  const isAssumed = Boolean(longCycles) || isStaleGuess(view, status);
  const dateName = isAssumed ? 'long.assumed' : status.daysLeft < 0 ? 'wasExpected' : 'nextPeriod';
  return (
    <Card tint="pink" style={styles.card}>
      <Stack row wrap>
        {status.cycleDay && <CycleRing prediction={prediction} cycleDay={status.cycleDay} />}
        <Stack gap="xs" style={[styles.lead, { flexBasis: HEADLINE_WIDTH * fontScale }]}>
          <Text variant="subtitle">{lead}</Text>
          {Boolean(line) && (
            <Text variant="small" tone="muted">
              {line}
            </Text>
          )}
        </Stack>
      </Stack>
      <Stack style={styles.panel}>
        {longCycles && (
          <Text variant="small">{t('health.long.text', { days: spanOf(words, longCycles) })}</Text>
        )}
        <Facts
          facts={[
            {
              name: t(`health.${dateName}`, { days: prediction.avgCycleDays }),
              value: words.nameDay(prediction.nextPeriodStart, today),
              detail:
                !isAssumed &&
                t('health.likely', {
                  range: formatDayRange(prediction.likelyStart, prediction.likelyEnd),
                }),
            },
            isWindowAhead && {
              name: t('health.marks.ovulation'),
              value: words.nameDay(prediction.ovulationDay, today),
            },
            isWindowAhead && {
              name: t('health.marks.fertile'),
              value: rangeName(words, prediction.fertileStart, prediction.fertileEnd, today),
            },
          ]}
        />
        <RefinedEstimate view={view} />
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
  const resumed = editable && cycles?.length > 0;
  const isNew = editable && cycles?.length === 0 && !tracking.askedForPastStarts;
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
  lead: { flexGrow: 1, flexShrink: 1, padding: SPACE.xs },
  panel: { padding: SPACE.md, borderRadius: RADIUS.row, backgroundColor: colors.background },
  empty: { padding: 0, gap: 0 },
  choices: { margin: SPACE.lg, marginTop: -SPACE.sm, marginBottom: SPACE.sm },
  centred: { justifyContent: 'center' },
  onTint: { marginTop: SPACE.sm, backgroundColor: colors.background },
  grow: { flex: 1 },
  method: { minHeight: SIZE.target, paddingHorizontal: SPACE.xs, gap: 2 },
}));
