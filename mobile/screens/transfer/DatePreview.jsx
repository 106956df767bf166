/** A calendar file's events, to tick those that come in and say whose they are. */
import { hasEnded, startOf } from '@couple-wallet/core/calendar/when';
import { packTicks } from '@couple-wallet/core/transfer/ticks';
import { useState } from 'react';
import { Chip, ChipRow } from '@/components/Chip';
import { Field } from '@/components/Field';
import { Sheet } from '@/components/Sheet';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useDeviceZone, useNow } from '@/hooks/clock';
import { offered, useTicks } from '@/hooks/transfer/ticks';
import { useText } from '@/locales';
import { WhoField } from '../dates/form/WhoField';
import { EncodingChoice } from './EncodingChoice';
import { EventChoice } from './EventChoice';
import { ConfirmFooter, NothingNew } from './ImportSteps';
import { LeftOut } from './LeftOut';
import { SEARCH_FROM, TickList, matching } from './TickList';

const latestFirst = (a, b) => Number(startOf(a) < startOf(b)) - Number(startOf(a) > startOf(b));

export function DatePreview({ title, flow }) {
  const { t } = useText();
  const zone = useDeviceZone();
  const now = useNow();
  const { preview } = flow;
  const { ticks, tick } = useTicks(preview.events);
  const [who, setWho] = useState(null);
  const [search, setSearch] = useState('');
  const all = offered(preview.events).sort(latestFirst);
  const shown = matching(all, search, (event) => `${event.title} ${event.place}`);
  const isUpcoming = (event) =>
    !event.cancelled && (event.repeats ? !event.repeatEnded : !hasEnded(event, now, zone));

  const header = (
    <Stack>
      {all.length === 0 ? (
        <NothingNew preview={preview} />
      ) : (
        <>
          <Text variant="small" tone="muted">
            {t('transfer.dates.tickHint')}
            {preview.unchanged > 0 &&
              ` ${t('transfer.dates.present', { count: preview.unchanged })}`}
          </Text>
          <WhoField label={t('transfer.dates.whose')} value={who} onChange={setWho} />
        </>
      )}
      <EncodingChoice flow={flow} />
      <LeftOut preview={preview} except={['deleted_before']} />
      {all.length >= SEARCH_FROM && (
        <Field label={t('transfer.search')} value={search} onChange={setSearch} />
      )}
      {all.length > 0 && (
        <ChipRow>
          <Chip label={t('transfer.tickAll')} onPress={() => tick(shown, () => true)} />
          <Chip label={t('transfer.dates.tickUpcoming')} onPress={() => tick(shown, isUpcoming)} />
          <Chip label={t('transfer.tickNone')} onPress={() => tick(shown, () => false)} />
        </ChipRow>
      )}
    </Stack>
  );
  const count = ticks.filter(Boolean).length;
  const footer = (
    <ConfirmFooter
      flow={flow}
      label={t('transfer.dates.confirm', { count })}
      isEmpty={all.length === 0}
      disabled={count === 0}
      onConfirm={() => flow.confirm({ pick: packTicks(ticks), who })}
    />
  );
  return (
    <Sheet title={title} footer={footer} scroll={false}>
      <TickList
        data={shown}
        extraData={ticks}
        searched={all.length > 0}
        keyExtractor={({ position }) => String(position)}
        renderItem={({ item }) => (
          <EventChoice
            event={item}
            zone={zone}
            ticked={ticks[item.position]}
            onToggle={() => tick([item], () => !ticks[item.position])}
          />
        )}
        ListHeaderComponent={header}
      />
    </Sheet>
  );
}
