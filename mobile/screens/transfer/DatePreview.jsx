/** A calendar file's events, to tick those that come in. */
import { hasEnded, startOf } from '@couple-wallet/core/calendar/when';
import { foldForSearch } from '@couple-wallet/core/text';
import { packTicks } from '@couple-wallet/core/transfer/ticks';
import { useCallback, useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Chip, ChipRow } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { Field } from '@/components/Field';
import { Sheet } from '@/components/Sheet';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { SPACE } from '@/constants/layout';
import { useDeviceZone, useNow } from '@/hooks/clock';
import { useText } from '@/locales';
import { EventChoice } from './EventChoice';
import { ConfirmFooter } from './ImportSteps';
import { SkippedList } from './SkippedList';

const SEARCH_FROM = 8;

/** The events that are not here yet, latest first, each with its position in the file. */
const offered = (events) =>
  events
    .map((event, position) => ({ ...event, position }))
    .filter(({ status }) => status !== 'present')
    .sort((a, b) => Number(startOf(a) < startOf(b)) - Number(startOf(a) > startOf(b)));

export function DatePreview({ title, flow }) {
  const { t } = useText();
  const zone = useDeviceZone();
  const now = useNow();
  const { events, unchanged, skipped } = flow.preview;
  const [ticks, setTicks] = useState(() => events.map(({ status }) => status === 'new'));
  const [search, setSearch] = useState('');
  const all = useMemo(() => offered(events), [events]);
  const shown = useMemo(() => {
    const wanted = foldForSearch(search.trim());
    return wanted
      ? all.filter((e) => foldForSearch(`${e.title} ${e.place}`).includes(wanted))
      : all;
  }, [all, search]);

  const toggle = useCallback(
    (position) => setTicks((before) => before.map((on, at) => on !== (at === position))),
    [],
  );
  const tickShown = (test) => {
    const next = [...ticks];
    for (const event of shown) next[event.position] = test(event);
    setTicks(next);
  };
  const isUpcoming = (event) =>
    !event.cancelled && (event.repeats ? !event.repeatEnded : !hasEnded(event, now, zone));

  const header = (
    <Stack gap="sm">
      <Text variant="small" tone="muted">
        {t('transfer.dates.tickHint')}
        {unchanged > 0 && ` ${t('transfer.dates.present', { count: unchanged })}`}
      </Text>
      <SkippedList skipped={skipped.filter(({ code }) => code !== 'deleted_before')} />
      {all.length >= SEARCH_FROM && (
        <Field label={t('transfer.dates.search')} value={search} onChange={setSearch} />
      )}
      <ChipRow>
        <Chip label={t('transfer.dates.tickAll')} onPress={() => tickShown(() => true)} />
        <Chip label={t('transfer.dates.tickUpcoming')} onPress={() => tickShown(isUpcoming)} />
        <Chip label={t('transfer.dates.tickNone')} onPress={() => tickShown(() => false)} />
      </ChipRow>
    </Stack>
  );
  const count = ticks.filter(Boolean).length;
  const footer = (
    <ConfirmFooter
      flow={flow}
      label={t('transfer.dates.confirm', { count })}
      disabled={count === 0}
      onConfirm={() => flow.confirm({ pick: packTicks(ticks) })}
    />
  );
  return (
    <Sheet title={title} footer={footer} scroll={false}>
      <FlatList
        data={shown}
        extraData={ticks}
        keyExtractor={({ position }) => String(position)}
        renderItem={({ item }) => (
          <EventChoice event={item} zone={zone} ticked={ticks[item.position]} onToggle={toggle} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={<EmptyState text={t('transfer.dates.noMatch')} />}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.xl, paddingBottom: SPACE.lg, gap: SPACE.sm },
});
