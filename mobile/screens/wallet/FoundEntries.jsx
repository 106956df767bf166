/** The entries that match a query, over their count and total, drawn a page at a time. */
import { startTransition, useEffect, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { EmptyState, Loading } from '@/components/EmptyState';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { SPACE } from '@/constants/layout';
import { useComplete } from '@/hooks/sync';
import { useEntrySearch } from '@/hooks/wallet/search';
import { useText } from '@/locales';
import { EntryRow } from './EntryRow';
import { Sums } from './Sums';

const FIRST_SCREEN = 6;
const PAGE = 60;

const renderRow = ({ item }) => <EntryRow kind={item.kind} entry={item.entry} />;
const keyOf = ({ kind, entry }) => `${kind}/${entry.id}`;

/** Whether this query's first screenful has been drawn, so that the rows below it may follow. */
function useDrawn(query) {
  const key = JSON.stringify(query);
  const [drawn, setDrawn] = useState(null);
  useEffect(() => startTransition(() => setDrawn(key)), [key]);
  return drawn === key;
}

/** For a Sheet with `scroll={false}`. `children` go above the list, and scroll with it. */
export function FoundEntries({ query, emptyText, children }) {
  const { t, language } = useText();
  const [length, setLength] = useState(PAGE);
  const { rows, count, sums } = useEntrySearch(query, length);
  const isDrawn = useDrawn(query);
  if (!useComplete()) return <Loading />;
  const header = (
    <Stack>
      {children}
      {count > 0 && (
        <Sums sums={sums} sparse>
          <Text variant="small" tone="muted" aria-live="polite">
            {t('wallet.search.count', { count, number: count.toLocaleString(language) })}
          </Text>
        </Sums>
      )}
    </Stack>
  );
  return (
    <FlatList
      data={isDrawn ? rows : rows.slice(0, FIRST_SCREEN)}
      renderItem={renderRow}
      keyExtractor={keyOf}
      initialNumToRender={FIRST_SCREEN}
      windowSize={3}
      onEndReached={() => isDrawn && rows.length < count && setLength(rows.length + PAGE)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      ListHeaderComponent={header}
      ListEmptyComponent={<EmptyState icon="search" text={emptyText} />}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm, gap: SPACE.sm },
});
