/** What a wallet file would add, month by month, with a tick for every row. */
import { formatYen } from '@couple-wallet/core/money';
import { useState } from 'react';
import { Chip, ChipRow } from '@/components/Chip';
import { Field } from '@/components/Field';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { byMonth, tally, useWalletPreview } from '@/hooks/transfer/walletPreview';
import { useText } from '@/locales';
import { EncodingChoice } from './EncodingChoice';
import { ConfirmFooter, FoundCard, NothingNew } from './ImportSteps';
import { LeftOut, Warnings } from './LeftOut';
import { SheetReading } from './SheetReading';
import { SEARCH_FROM, TickList, matching } from './TickList';
import { CategoryChoices, PayingChoices } from './WalletChoices';
import { MonthChoice, RowChoice } from './WalletRows';

const MOST_ROWS_OPEN_AT_FIRST = 60;
const GUESSED_SOURCES = ['sheet', 'splitwise'];

function Found({ preview, state: { rows, ticks } }) {
  const { t } = useText();
  const { count, spent } = tally(rows, ticks);
  const similar = rows.filter(({ status }) => status === 'similar').length;
  const remarks = [
    preview.unchanged > 0 && t('transfer.wallet.present', { count: preview.unchanged }),
    similar > 0 && t('transfer.wallet.similarCount', { count: similar }),
  ].filter(Boolean);
  return (
    <>
      <FoundCard source={preview.source} figure={formatYen(spent)} {...preview.found}>
        <Text variant="small" center>
          {t('transfer.wallet.spentIn', { count })}
        </Text>
      </FoundCard>
      {remarks.length > 0 && <Notice text={remarks.join(' ')} />}
    </>
  );
}

export function WalletPreview({ title, flow }) {
  const { t } = useText();
  const { preview } = flow;
  const state = useWalletPreview(flow);
  const { rows, ticks, tick, categories } = state;
  const [search, setSearch] = useState('');
  const [opened, setOpened] = useState({});
  const textOf = (row) => `${row.note} ${categories[row.category]?.name ?? ''} ${row.amount}`;
  const shown = matching(rows, search, textOf);
  const isOpen = (month) => opened[month] ?? shown.length <= MOST_ROWS_OPEN_AT_FIRST;
  const lines = byMonth(shown).flatMap((one) => [one, ...(isOpen(one.month) ? one.rows : [])]);
  const isEmpty = rows.length === 0;

  const header = (
    <Stack gap="lg">
      <Warnings warnings={preview.warnings} />
      {isEmpty ? <NothingNew preview={preview} /> : <Found preview={preview} state={state} />}
      <EncodingChoice flow={flow} />
      <SheetReading sort="wallet" flow={flow} folded={!GUESSED_SOURCES.includes(preview.source)} />
      {!isEmpty && <PayingChoices state={state} isOwn={preview.source === 'own'} />}
      <CategoryChoices state={state} />
      <LeftOut preview={preview} except={['deleted_before', 'matches_entry']} />
      {!isEmpty && (
        <Stack gap="sm">
          <Text variant="heading" role="heading">
            {t('transfer.wallet.months')}
          </Text>
          <Text variant="small" tone="muted">
            {t('transfer.wallet.tickHint')}
          </Text>
          {rows.length >= SEARCH_FROM && (
            <Field label={t('transfer.search')} value={search} onChange={setSearch} />
          )}
          <ChipRow>
            <Chip label={t('transfer.tickAll')} onPress={() => tick(shown, () => true)} />
            <Chip label={t('transfer.tickNone')} onPress={() => tick(shown, () => false)} />
          </ChipRow>
        </Stack>
      )}
    </Stack>
  );
  const { count } = tally(rows, ticks);
  const footer = (
    <ConfirmFooter
      flow={flow}
      label={t('transfer.wallet.confirm', { count })}
      isEmpty={isEmpty}
      disabled={count === 0}
      onConfirm={state.confirm}
    />
  );
  const renderLine = ({ item }) =>
    item.month ? (
      <MonthChoice
        {...item}
        state={state}
        isOpen={isOpen(item.month)}
        onOpen={() => setOpened({ ...opened, [item.month]: !isOpen(item.month) })}
      />
    ) : (
      <RowChoice row={item} state={state} />
    );
  return (
    <Sheet title={title} footer={footer} scroll={false}>
      <TickList
        data={lines}
        extraData={state}
        searched={!isEmpty}
        keyExtractor={({ month, position }) => month ?? String(position)}
        renderItem={renderLine}
        ListHeaderComponent={header}
      />
    </Sheet>
  );
}
