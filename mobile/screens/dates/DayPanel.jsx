/** The bar under the month, which names the chosen day, adds a date, and opens into the day's list. */
import { holidayOn } from '@couple-wallet/core/calendar/holidays';
import { milestoneOn } from '@couple-wallet/core/calendar/together';
import { isOn } from '@couple-wallet/core/calendar/when';
import { monthOf } from '@couple-wallet/core/days';
import { ScrollView, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { makeStyles, useTheme } from '@/components/theme';
import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import { useCalendarView, useOccurrences } from '@/hooks/dates/calendar';
import { useCoupleSettings } from '@/hooks/records';
import { openSheet } from '@/hooks/sheets';
import { useText } from '@/locales';
import { joined } from '@/locales/formats';
import { DateRow } from './DateRow';
import { LeftAfterDates } from './LeftAfterDates';
import { useLook } from './looks';
import { countdownTo, grouped, titleOf } from './wording';

function DayList({ day, dates, view, onAdd }) {
  const styles = useStyles();
  const text = useText();
  const { t } = text;
  const count = milestoneOn(useCoupleSettings().togetherSince, day);
  const isAboutMoney = day === view.today || dates.some(({ budget }) => budget);
  return (
    <ScrollView style={styles.list} contentContainerStyle={styles.rows}>
      {Boolean(count) && (
        <Row
          tint="pink"
          icon="sparkles"
          title={t('dates.daysTogether', { count, number: grouped(count, text) })}
          detail={countdownTo(day, view.today, text)}
        />
      )}
      {dates.map((date) => (
        <DateRow key={date.id} date={date} view={view} withinDay={day} />
      ))}
      {dates.length === 0 && (
        <Row icon="add" title={t('dates.freeDay')} note={t('dates.freeDayHint')} onPress={onAdd} />
      )}
      {isAboutMoney && monthOf(day) === monthOf(view.today) && <LeftAfterDates view={view} />}
    </ScrollView>
  );
}

/** While the list is folded, the day's plans open straight from the bar. */
function Shortcut({ date, zone }) {
  const styles = useStyles();
  const text = useText();
  const { colors } = useTheme();
  const { tint } = useLook(date, zone);
  return (
    <Tappable
      onPress={() => openSheet('dateDetail', { id: date.id })}
      style={[styles.shortcut, { backgroundColor: colors.tints[tint] }]}
    >
      <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.5}>
        {titleOf(date, text)}
      </Text>
    </Tappable>
  );
}

export function DayPanel({ day, isOpen, onToggle, onAdd }) {
  const styles = useStyles();
  const { t, language, nameDay } = useText();
  const view = useCalendarView();
  const dates = useOccurrences(day, day);
  const planned = dates.filter(isOn);
  const count = planned.length;
  const hasShortcuts = !isOpen && count > 0;
  const plans = count > 0 ? t('photos.month.plans', { count }) : t('photos.month.noPlans');
  return (
    <View style={styles.panel}>
      <View style={styles.bar}>
        <Tappable
          aria-expanded={isOpen}
          onPress={onToggle}
          style={[styles.toggle, hasShortcuts && styles.besideShortcuts]}
        >
          <Icon name={isOpen ? 'chevron-down' : 'chevron-up'} size={20} tone="link" />
          <View style={styles.words}>
            <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.5}>
              {nameDay(day, view.today, 'weekday')}
            </Text>
            <Text variant="caption" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.5}>
              {joined(plans, holidayOn(day)?.[language])}
            </Text>
          </View>
        </Tappable>
        {hasShortcuts && (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.shortcuts}
            contentContainerStyle={styles.shortcutRow}
          >
            {planned.map((date) => (
              <Shortcut key={date.id} date={date} zone={view.zone} />
            ))}
          </ScrollView>
        )}
        <IconButton
          label={t('dates.add')}
          icon="add"
          size={28}
          tone="onPrimary"
          style={styles.add}
          onPress={onAdd}
        />
      </View>
      {isOpen && <DayList key={day} {...{ day, dates, view, onAdd }} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  panel: {
    maxHeight: '54%',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.sheet,
    boxShadow: `0 -4px 8px -5px ${colors.shadow}`,
  },
  bar: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
  },
  toggle: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SIZE.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  besideShortcuts: { flexGrow: 0, maxWidth: '55%' },
  words: { flexShrink: 1 },
  shortcuts: { flex: 1 },
  shortcutRow: { gap: SPACE.xs },
  shortcut: {
    minWidth: SIZE.target,
    maxWidth: 160,
    minHeight: SIZE.target,
    paddingHorizontal: SPACE.md,
    justifyContent: 'center',
    borderRadius: RADIUS.row,
  },
  add: { backgroundColor: colors.primary },
  list: { flexGrow: 0 },
  rows: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md, gap: SPACE.sm },
}));
