/** What one day of the dates calendar shows: its number, the bars of trips, and dots. */
import { dateOf } from '@couple-wallet/core/days';
import { Text as NativeText, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { makeStyles, useTheme } from '@/components/theme';
import { RADIUS } from '@/constants/layout';
import { FONTS } from '@/constants/type';
import { lookOf } from './looks';
import { fullTitle } from './wording';

const MOST_DOTS = 3;
const NUMBER_SIZE = 30;
const BAR_HEIGHT = 16;
const LANE_HEIGHT = BAR_HEIGHT + 1;
const BARS_TOP = NUMBER_SIZE + 4;

function Bar({ date, days, begins, ends, lane, zone }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const place = { top: BARS_TOP + lane * LANE_HEIGHT, width: `${days * 100}%` };
  const edges = [begins && styles.begins, ends && styles.ends];
  const backgroundColor = colors.inks[lookOf(date, zone).tint];
  return (
    <View aria-hidden style={[styles.span, place]}>
      <View style={[styles.bar, edges, { backgroundColor }]}>
        <NativeText numberOfLines={1} allowFontScaling={false} style={styles.barTitle}>
          {days > 1 ? fullTitle(date) : date.emoji || date.title}
        </NativeText>
      </View>
    </View>
  );
}

/** A trip is drawn once for each week, from its first day there, over the days that follow. */
export const TripBars = ({ bars, zone }) =>
  bars.map((bar, lane) => bar.days > 0 && <Bar key={lane} {...bar} lane={lane} zone={zone} />);

function Dot({ date, zone }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return date.emoji ? (
    <NativeText allowFontScaling={false} style={styles.emoji}>
      {date.emoji}
    </NativeText>
  ) : (
    <View style={[styles.dot, { backgroundColor: colors.inks[lookOf(date, zone).tint] }]} />
  );
}

function toneOf({ isSelected, isToday, holiday, outside }) {
  if (isSelected) return 'onAccent';
  if (holiday) return 'danger';
  if (isToday) return 'link';
  return outside ? 'muted' : 'text';
}

/** `isWithin` marks the further days of a date being chosen. */
export function DayMarks({ day, dots, bars, milestone, estimated, isWithin, zone, ...state }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isSelected, isToday, outside } = state;
  return (
    <View aria-hidden style={styles.cell}>
      <View
        style={[
          styles.number,
          isToday && styles.today,
          isWithin && styles.within,
          isSelected && styles.selected,
          estimated && styles.estimated,
        ]}
      >
        <Text
          variant={outside && !isSelected ? 'small' : 'label'}
          tone={toneOf(state)}
          maxFontSizeMultiplier={1.3}
        >
          {dateOf(day)}
        </Text>
      </View>
      <View style={[styles.dots, { marginTop: 1 + bars.length * LANE_HEIGHT }]}>
        {Boolean(milestone) && <Icon name="sparkles" size={12} color={colors.inks.pink} />}
        {dots.slice(0, MOST_DOTS - Number(Boolean(milestone))).map((date) => (
          <Dot key={date.id} date={date} zone={zone} />
        ))}
      </View>
    </View>
  );
}

/** The ring of an estimated period day, for the legend. */
export function EstimateRing() {
  const styles = useStyles();
  return <View style={[styles.ring, styles.estimated]} />;
}

const useStyles = makeStyles((colors) => ({
  cell: {
    alignItems: 'center',
    paddingVertical: 2,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  number: {
    width: NUMBER_SIZE,
    height: NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  today: { backgroundColor: colors.tints.blue, borderWidth: 1.5, borderColor: colors.accent },
  within: { backgroundColor: colors.chosen },
  selected: { backgroundColor: colors.accent },
  estimated: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.cycle.period },
  ring: { width: 16, height: 16, borderRadius: RADIUS.pill },
  span: { position: 'absolute', left: 0, height: BAR_HEIGHT, pointerEvents: 'none' },
  bar: { flex: 1, justifyContent: 'center', paddingLeft: 5, paddingRight: 2 },
  begins: { marginLeft: 3, borderTopLeftRadius: 8, borderBottomLeftRadius: 8 },
  ends: { marginRight: 3, borderTopRightRadius: 8, borderBottomRightRadius: 8 },
  barTitle: { ...FONTS.bold, fontSize: 11, lineHeight: BAR_HEIGHT, color: colors.background },
  dots: { height: 14, flexDirection: 'row', alignItems: 'center' },
  dot: { marginHorizontal: 1.5, width: 6, height: 6, borderRadius: 3 },
  emoji: { fontSize: 11, lineHeight: 14, color: colors.text },
}));
