/** The calendar's four styles and their legend. A record is filled, and an estimate is outlined. */
import { View } from 'react-native';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { makeStyles } from '@/components/theme';
import { RADIUS, SPACE } from '@/constants/layout';
import { useText } from '@/locales';

const KINDS = ['period', 'predicted', 'fertile', 'ovulation'];
const OPACITY_BY_DISTANCE = [1, 0.7, 0.5];

/**
 * Fills its parent, behind a day's number. A fertile window is one capsule across its days, so a day
 * says whether it `opens` or `closes` it.
 */
export function DayMark({ kind, size, distance = 0, opens = true, closes = true }) {
  const styles = useStyles();
  const side = kind === 'ovulation' ? size * 0.8 : size;
  const reach = { left: opens ? 2 : -size, right: closes ? 2 : -size, height: size };
  return (
    <View style={[styles.layer, { opacity: OPACITY_BY_DISTANCE[distance] }]}>
      {(kind === 'fertile' || !opens || !closes) && <View style={[styles.capsule, reach]} />}
      {kind !== 'fertile' && <View style={[styles[kind], { width: side, height: side }]} />}
    </View>
  );
}

export function Legend() {
  const styles = useStyles();
  const { t } = useText();
  return (
    <View style={styles.legend}>
      {KINDS.map((kind) => (
        <Stack key={kind} row gap="xs">
          <View style={[styles.sample, kind === 'fertile' && styles.wide]}>
            <DayMark kind={kind} size={13} />
          </View>
          <Text variant="caption" tone="muted">
            {t(kind === 'predicted' ? 'health.predictedShort' : `health.marks.${kind}`)}
          </Text>
        </Stack>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ cycle }) => ({
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  period: { borderRadius: RADIUS.pill, backgroundColor: cycle.period },
  predicted: {
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: cycle.period,
  },
  capsule: {
    position: 'absolute',
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: cycle.fertile,
  },
  ovulation: {
    borderRadius: 3,
    borderWidth: 2,
    borderColor: cycle.ovulation,
    backgroundColor: cycle.ovulationSoft,
    transform: [{ rotate: '45deg' }],
  },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACE.sm + 2,
    rowGap: SPACE.xs,
  },
  sample: { width: 16, height: 18 },
  wide: { width: 26 },
}));
