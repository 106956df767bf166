/** A quiet word that a date may fall in the estimated period, with a weekend that would not. */
import { nearestClearWeekend, windowOver } from '@couple-wallet/core/calendar/planning';
import { isIdea, spanOf } from '@couple-wallet/core/calendar/when';
import { addDays, daysBetween } from '@couple-wallet/core/days';
import { StyleSheet } from 'react-native';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useAccount } from '@/hooks/account';
import { usePeriodWindows } from '@/hooks/dates/cycle';
import { useText } from '@/locales';

/** `onMove` gets how many days to move by. Without it, no weekend is offered. */
export function PeriodNotice({ date, view, onMove }) {
  const { t, formatDayRange } = useText();
  const { prediction, windows } = usePeriodWindows();
  const { tracker } = useAccount();
  const concernsHer = !date.who || date.who === tracker?.id;
  // A part's day is its trip's to choose, and a surprise's is its planner's.
  const isFixed = date.anniversary || date.tripId || date.withheld;
  if (isIdea(date) || date.cancelled || isFixed || !concernsHer) return null;
  const span = spanOf(date, view.zone);
  const window = windowOver(windows, span);
  if (!window) return null;
  const clear = onMove && nearestClearWeekend(view.events, date, { ...view, prediction });
  const likely = t('dates.periodNotice', { days: formatDayRange(window.from, window.to) });
  const weekend = clear && formatDayRange(clear.saturday, addDays(clear.saturday, 1));
  const move = clear && {
    label: t('dates.moveToWeekend'),
    onPress: () => onMove(daysBetween(span.first, clear.day)),
    style: styles.move,
  };
  return (
    <Notice
      tint="pink"
      icon="water-outline"
      text={clear ? t('dates.withClearWeekend', { likely, weekend }) : likely}
      actions={move ? [move] : []}
    >
      <Text variant="caption" tone="muted">
        {t('health.estimateLabel')}
      </Text>
    </Notice>
  );
}

const styles = StyleSheet.create({ move: { flexShrink: 1 } });
