/** What one day of the dates calendar shows: its number, the bars of trips, and its plans. */
import { fitDay } from '@couple-wallet/core/calendar/monthMarks';
import { dateOf } from '@couple-wallet/core/days';
import { Text as NativeText, PixelRatio, Platform, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { PersonMark } from '@/components/PersonMark';
import { Text } from '@/components/Text';
import { makeStyles, useTheme } from '@/components/theme';
import { RADIUS } from '@/constants/layout';
import { FONTS } from '@/constants/type';

const MOST_DOTS = 3;
const MOST_LINES = 3;
const NUMBER_SIZE = 22;
const MARK_SIZE = 6;
const EMOJI_SIZE = 9;
// Three dots still fit across a day.
const LARGEST_DOT_SCALE = 1.3;
const TEXT_HEIGHT = 12;
const LINE_HEIGHT = TEXT_HEIGHT + 3;
const LINES_TOP = NUMBER_SIZE + 4;
// A single word reads better cut short than broken in two.
const ONE_WORD = /^[!-~]+$/;

/** The height of a day with room for two titles and "+2". */
export const LEAST_TITLED_HEIGHT = LINES_TOP + 2 * LINE_HEIGHT + TEXT_HEIGHT;

/** The same for a trip's bar over a line of dots. */
export const LEAST_DOTTED_HEIGHT = LINES_TOP + 2 * LINE_HEIGHT;

/** What fits in a day of this height, as fitDay takes it. */
function roomIn(height) {
  const linesIn = (space) => Math.min(MOST_LINES, Math.floor((space - LINES_TOP) / LINE_HEIGHT));
  return { lines: linesIn(height), linesWithMore: linesIn(height - TEXT_HEIGHT) };
}

// A day is too narrow to spend three letters on an ellipsis, so its words are cut at the edge.
const CUT = Platform.select({
  // A browser would cut through a letter, so there the rest wraps out of sight.
  web: () => ({}),
  default: (numberOfLines) => ({ numberOfLines, ellipsizeMode: 'clip' }),
});

function Words({ wraps, style, children }) {
  const styles = useStyles();
  return (
    <NativeText
      {...CUT(wraps ? 2 : 1)}
      allowFontScaling={false}
      style={[styles.words, wraps ? styles.twoLines : styles.oneLine, style]}
    >
      {children}
    </NativeText>
  );
}

function Bar({ plan, days, begins, ends, lane }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const place = { top: lane * LINE_HEIGHT, width: `${days * 100}%` };
  const edges = [begins && styles.begins, ends && styles.ends];
  return (
    <View style={[styles.span, place]}>
      <View style={[styles.bar, edges, { backgroundColor: colors.inks[plan.tint] }]}>
        <PersonMark person={plan} size={MARK_SIZE} color={colors.background} />
        <Words style={styles.barTitle}>{plan.title}</Words>
      </View>
    </View>
  );
}

/** `scale` enlarges it. */
function Mark({ plan, size, scale = 1, style }) {
  const styles = useStyles();
  if (!plan.emoji) return <PersonMark person={plan} size={size * scale} style={style} />;
  const larger = scale > 1 && { fontSize: EMOJI_SIZE * scale, lineHeight: TEXT_HEIGHT * scale };
  return (
    <NativeText allowFontScaling={false} style={[styles.emoji, larger]}>
      {plan.emoji}
    </NativeText>
  );
}

function Plan({ plan, wraps }) {
  const styles = useStyles();
  return (
    <View style={[styles.line, styles[plan.tint]]}>
      <Mark plan={plan} size={MARK_SIZE} style={styles.mark} />
      <Words wraps={wraps && !ONE_WORD.test(plan.title)}>{plan.title}</Words>
    </View>
  );
}

function Titles({ marks, height, occasion, planOf }) {
  const styles = useStyles();
  const { shown, more, spare } = fitDay(marks, roomIn(height));
  const showsOccasion = Boolean(occasion) && spare > 0;
  // Spare lines go to the first titles, as a second line each.
  const wrapping = spare - Number(showsOccasion);
  return (
    <>
      {shown.map((date, at) => (
        <Plan key={date.id} plan={planOf(date)} wraps={at < wrapping} />
      ))}
      {more > 0 && (
        <NativeText allowFontScaling={false} style={styles.more}>
          +{more}
        </NativeText>
      )}
      {showsOccasion && (
        <View style={styles.line}>
          <Words wraps={wrapping > shown.length} style={styles.occasion}>
            {occasion}
          </Words>
        </View>
      )}
    </>
  );
}

function Dots({ marks, planOf }) {
  const styles = useStyles();
  const scale = Math.min(PixelRatio.getFontScale(), LARGEST_DOT_SCALE);
  return (
    <View style={styles.dots}>
      {marks.dots.slice(0, MOST_DOTS).map((date) => (
        <Mark key={date.id} plan={planOf(date)} size={MARK_SIZE + 2} scale={scale} />
      ))}
      {marks.dots.length > MOST_DOTS && <Icon name="add" size={10} tone="muted" />}
    </View>
  );
}

function toneOf({ isSelected, isToday, isHoliday, outside }) {
  if (isSelected) return 'onAccent';
  if (isHoliday) return 'danger';
  if (isToday) return 'link';
  return outside ? 'muted' : 'text';
}

/**
 * Drawn over a day and outside its button, whose name already says it all. A trip is drawn once for
 * each week, from its first day there, over the days that follow.
 * @param marks the day's, from markDays
 * @param hasTitles false for dots alone
 * @param occasion a holiday's or a milestone's name, shown if the plans leave a line for it
 * @param planOf gives a date's `{title, tint, shape, emoji}`
 */
export function DayPlans({ marks, hasTitles, height, occasion, planOf }) {
  const styles = useStyles();
  if (marks.dates.length === 0 && !occasion) return null;
  return (
    <View aria-hidden style={[styles.plans, { paddingTop: marks.bars.length * LINE_HEIGHT }]}>
      {marks.bars.map(
        (bar, lane) =>
          bar.days > 0 && <Bar key={lane} {...bar} plan={planOf(bar.date)} lane={lane} />,
      )}
      {hasTitles ? (
        <Titles {...{ marks, height, occasion, planOf }} />
      ) : (
        <Dots {...{ marks, planOf }} />
      )}
    </View>
  );
}

/** `isWithin` marks the further days of a date being chosen. */
export function DayNumber({ day, height, ...state }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isSelected, isToday, isWithin, isEstimated, isMilestone, outside } = state;
  return (
    <View aria-hidden style={[styles.cell, { height }]}>
      <View
        style={[
          styles.number,
          isToday && styles.today,
          isWithin && styles.within,
          isSelected && styles.selected,
          isEstimated && styles.estimated,
        ]}
      >
        <Text
          variant={outside && !isSelected ? 'small' : 'label'}
          tone={toneOf(state)}
          maxFontSizeMultiplier={1.2}
          style={styles.digits}
        >
          {dateOf(day)}
        </Text>
      </View>
      {isMilestone && (
        <Icon name="sparkles" size={10} color={colors.inks.pink} style={styles.milestone} />
      )}
    </View>
  );
}

/** The ring of an estimated period day, for the legend. */
export function EstimateRing() {
  const styles = useStyles();
  return <View style={[styles.ring, styles.estimated]} />;
}

const useStyles = makeStyles((colors) => ({
  ...Object.fromEntries(
    Object.entries(colors.tints).map(([tint, backgroundColor]) => [tint, { backgroundColor }]),
  ),
  cell: { paddingTop: 2, borderTopWidth: 1, borderColor: colors.divider },
  number: {
    minWidth: NUMBER_SIZE,
    height: NUMBER_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  digits: { fontSize: 13, lineHeight: 16 },
  today: { backgroundColor: colors.tints.blue, borderWidth: 1.5, borderColor: colors.accent },
  within: { backgroundColor: colors.chosen },
  selected: { backgroundColor: colors.accent },
  estimated: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.cycle.period },
  ring: { width: 14, height: 14, borderRadius: RADIUS.pill },
  milestone: { position: 'absolute', top: 3, right: 0 },
  span: { position: 'absolute', left: 0, height: LINE_HEIGHT - 1 },
  plans: { position: 'absolute', top: LINES_TOP, left: 0, right: 0, pointerEvents: 'none' },
  bar: { flex: 1, paddingLeft: 3, flexDirection: 'row', alignItems: 'center', gap: 3 },
  begins: { marginLeft: 1, borderTopLeftRadius: 4, borderBottomLeftRadius: 4 },
  ends: { marginRight: 1, borderTopRightRadius: 4, borderBottomRightRadius: 4 },
  line: {
    marginHorizontal: 1,
    marginBottom: 1,
    paddingLeft: 2,
    paddingVertical: 1,
    alignItems: 'flex-start',
    flexDirection: 'row',
    gap: 2,
    borderRadius: 4,
  },
  words: {
    ...FONTS.regular,
    flex: 1,
    fontSize: 10,
    lineHeight: TEXT_HEIGHT,
    letterSpacing: -0.3,
    marginRight: -1,
    color: colors.text,
    overflow: 'hidden',
  },
  oneLine: { height: TEXT_HEIGHT, ...Platform.select({ web: { lineBreak: 'anywhere' } }) },
  twoLines: { maxHeight: 2 * TEXT_HEIGHT },
  occasion: { color: colors.danger, fontSize: 9, textAlign: 'center' },
  mark: { marginTop: (TEXT_HEIGHT - MARK_SIZE) / 2 },
  emoji: { fontSize: EMOJI_SIZE, lineHeight: TEXT_HEIGHT, color: colors.text },
  barTitle: { ...FONTS.bold, letterSpacing: 0, color: colors.background },
  more: {
    ...FONTS.bold,
    fontSize: 10,
    lineHeight: TEXT_HEIGHT,
    textAlign: 'center',
    color: colors.muted,
  },
  dots: {
    minHeight: 14,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
}));
