/** One month's entries under their days, newest first. It scrolls to an entry that was just saved. */
import { formatYen } from '@couple-wallet/core/money';
import { listEntries } from '@couple-wallet/core/wallet/entries';
import { spendingOf } from '@couple-wallet/core/wallet/totals';
import { useDeferredValue, useEffect, useRef } from 'react';
import { FlatList, View } from 'react-native';
import { LIST_PADDING } from '@/components/Screen';
import { Text } from '@/components/Text';
import { makeStyles } from '@/components/theme';
import { SIZE, SPACE } from '@/constants/layout';
import { forgetEntryToShow, useEntryToShow } from '@/hooks/wallet/savedEntry';
import { useText } from '@/locales';
import { EntryRow } from './EntryRow';

const FIRST_SCREEN = 6;
const HIGHLIGHT_MS = 2500;
const MEASURE_MS = 80;

const keyOf = ({ kind, entry }) => `${kind}/${entry.id}`;

/** Each day's first row also carries `daySpent`, and draws the heading. */
function rowsOf(entries) {
  const rows = listEntries(entries);
  let first;
  for (const row of rows) {
    if (first?.entry.on !== row.entry.on) first = row;
    first.daySpent = (first.daySpent ?? 0) + spendingOf(row.kind, row.entry);
  }
  return rows;
}

function DayRow({ kind, entry, daySpent, highlighted }) {
  const styles = useStyles();
  const { t, formatDay } = useText();
  return (
    <View>
      {daySpent !== undefined && (
        <View accessible style={styles.day}>
          <Text variant="label">{formatDay(entry.on, 'weekday')}</Text>
          {daySpent > 0 && (
            <Text variant="small" tone="muted">
              {t('wallet.daySpent', { amount: formatYen(daySpent) })}
            </Text>
          )}
        </View>
      )}
      <EntryRow kind={kind} entry={entry} underDay style={highlighted && styles.highlighted} />
    </View>
  );
}

/** The props that make a FlatList of `rows` scroll to the entry that is to be shown. */
function useScrollTo(wanted, rows) {
  const ref = useRef(null);
  const retry = useRef(null);
  const index = rows.findIndex(({ entry }) => entry.id === wanted?.id);
  const scroll = (to) =>
    ref.current?.scrollToIndex({ index: to, viewPosition: 0.5, animated: false });

  useEffect(() => {
    if (index < 0) return undefined;
    // The first row is in sight from the top, where the balance is too.
    if (index === 0) ref.current.scrollToOffset({ offset: 0, animated: false });
    else retry.current = setTimeout(() => scroll(index), MEASURE_MS);
    const done = setTimeout(forgetEntryToShow, HIGHLIGHT_MS);
    return () => [done, retry.current].forEach(clearTimeout);
  }, [wanted, index]);

  // A far row has not been measured yet. Going near it makes the list draw it.
  function onScrollToIndexFailed({ index: far, averageItemLength }) {
    const offset = far * (averageItemLength || SIZE.row);
    ref.current.scrollToOffset({ offset, animated: false });
    retry.current = setTimeout(() => scroll(far), MEASURE_MS);
  }
  return { ref, onScrollToIndexFailed };
}

export function MonthList({ month, entries, header, empty }) {
  const styles = useStyles();
  const wanted = useEntryToShow();
  const all = rowsOf(entries);
  // A month that has just been turned to shows one screenful first.
  const rows = useDeferredValue(month) === month ? all : all.slice(0, FIRST_SCREEN);
  const scrolling = useScrollTo(wanted, rows);
  return (
    <FlatList
      {...scrolling}
      data={rows}
      renderItem={({ item }) => <DayRow {...item} highlighted={item.entry.id === wanted?.id} />}
      keyExtractor={keyOf}
      initialNumToRender={FIRST_SCREEN}
      windowSize={3}
      contentContainerStyle={styles.list}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  list: { ...LIST_PADDING, gap: SPACE.sm },
  day: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.sm,
  },
  highlighted: { boxShadow: `0 0 0 2px ${colors.accent}` },
}));
