/** The top of the Health tab: where today stands, and the estimates. */
import { lengthsBeyondRule } from '@couple-wallet/core/cycle/cycles';
import { useWindowDimensions } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Stack } from '@/components/Stack';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { makeStyles, useTheme } from '@/components/theme';
import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import { useRefinedEstimate } from '@/hooks/health/refined';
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
  // The headline says that the estimate has passed.
  if (phase === 'past') return [headline(words, daysLeft), t('health.long.day', { day: cycleDay })];
  const line = phase && t('health.status', { day: cycleDay, phase: t(`health.phases.${phase}`) });
  return [headline(words, daysLeft), line];
}

/** `status` is from `cycleStatus`. */
export function StatusCard({ view, status }) {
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

const useStyles = makeStyles((colors) => ({
  card: { gap: SPACE.md, padding: SPACE.md, paddingBottom: SPACE.sm },
  lead: { flexGrow: 1, flexShrink: 1, padding: SPACE.xs },
  panel: { padding: SPACE.md, borderRadius: RADIUS.row, backgroundColor: colors.background },
  grow: { flex: 1 },
  method: { minHeight: SIZE.target, paddingHorizontal: SPACE.xs, gap: 2 },
}));
