/** A long list of dates that reads one page further each time its end comes near. */
import { isIdea, spanOf } from '@couple-wallet/core/calendar/when';
import { monthOf } from '@couple-wallet/core/days';
import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { LIST_PADDING, SectionHeading } from '@/components/Screen';
import { SPACE } from '@/constants/layout';
import { useCalendarView } from '@/hooks/dates/calendar';
import { useText } from '@/locales';
import { DateRow } from './DateRow';

const PAGE = 20;
const FIRST_SCREEN = 7;

/**
 * @param read `(events, {now, zone, limit}) => dates`; keep its identity
 * @param byMonth puts a heading over each month
 * @param trailing gives a date's control at the right of its row
 */
export function DateList({ read, byMonth, countdown, trailing, header, empty }) {
  const { formatMonth } = useText();
  const view = useCalendarView();
  const [limit, setLimit] = useState(PAGE);
  const dates = useMemo(() => read(view.events, { ...view, limit }), [read, view, limit]);
  const monthAt = (index) =>
    dates[index] && !isIdea(dates[index]) && monthOf(spanOf(dates[index], view.zone).first);

  const renderItem = ({ item, index }) => (
    <View style={styles.item}>
      {byMonth && monthAt(index) !== monthAt(index - 1) && (
        <SectionHeading title={formatMonth(monthAt(index))} />
      )}
      <DateRow date={item} view={view} countdown={countdown} trailing={trailing?.(item)} />
    </View>
  );

  return (
    <FlatList
      data={dates}
      renderItem={renderItem}
      initialNumToRender={FIRST_SCREEN}
      windowSize={3}
      onEndReached={() => dates.length === limit && setLimit(limit * 2)}
      onEndReachedThreshold={0.5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={dates.length > 0 ? header : null}
      ListEmptyComponent={empty}
      contentContainerStyle={LIST_PADDING}
    />
  );
}

const styles = StyleSheet.create({ item: { gap: SPACE.md, paddingTop: SPACE.md } });
