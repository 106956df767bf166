/** What the user decides in a wallet import's preview: the rows, their categories and who paid. */
import { monthOf } from '@couple-wallet/core/days';
import { packTicks } from '@couple-wallet/core/transfer/ticks';
import { balanceChangeOf, spendingOf } from '@couple-wallet/core/wallet/totals';
import { useState } from 'react';
import { useAccount } from '@/hooks/account';
import { useRecords } from '@/hooks/records';
import { offered, useTicks } from './ticks';

/** What a category of the file can become, beside one of the couple's own. */
export const [NEW_CATEGORY, LEAVE_OUT] = ['new', 'leaveOut'];

const sumOf = (rows, measure) => rows.reduce((sum, row) => sum + measure(row.kind, row), 0);

/** `{count, spent}` of some rows: how many are ticked, and their spending less refunds. */
export function tally(rows, ticks) {
  const ticked = rows.filter(({ position }) => ticks[position]);
  return { count: ticked.length, spent: sumOf(ticked, spendingOf) };
}

/** The rows of each month as `{month, rows}`, the latest first in both. */
export function byMonth(rows) {
  const months = [];
  for (const row of [...rows].sort((a, b) => Number(a.on < b.on) - Number(a.on > b.on))) {
    if (months.at(-1)?.month !== monthOf(row.on)) months.push({ month: monthOf(row.on), rows: [] });
    months.at(-1).rows.push(row);
  }
  return months;
}

/** The state of the preview's controls, and `confirm`, which imports what they say. */
export function useWalletPreview(flow) {
  const { preview, recalled, name } = flow;
  const { user } = useAccount();
  const held = useRecords('categories');
  const [mapped, setMapped] = useState(() => new Map(recalled?.categories));
  const [payerId, setPayerId] = useState(user.id);
  const [payerIds, setPayerIds] = useState({});
  const [keepsBalance, setKeepsBalance] = useState(true);

  const isUsable = (choice) =>
    [NEW_CATEGORY, LEAVE_OUT].includes(choice) || held.some(({ id }) => id === choice);
  const categories = preview.categories.map(({ name: inFile, id }) => ({
    name: inFile,
    choice: isUsable(mapped.get(inFile)) ? mapped.get(inFile) : (id ?? NEW_CATEGORY),
  }));
  const isWanted = (row) => row.status === 'new' && categories[row.category]?.choice !== LEAVE_OUT;
  const { ticks, tick } = useTicks(preview.rows, isWanted);
  const rows = offered(preview.rows);
  const payers = preview.payers.map((payer, at) => ({ ...payer, id: payerIds[at] ?? payer.id }));

  function mapCategory(position, choice) {
    const { name: inFile, choice: before } = categories[position];
    setMapped(new Map(mapped).set(inFile, choice));
    if (choice !== LEAVE_OUT && before !== LEAVE_OUT) return;
    const its = rows.filter(({ category }) => category === position);
    tick(its, ({ status }) => choice !== LEAVE_OUT && status === 'new');
  }

  function confirm() {
    // A row that is ticked again after its category was left out goes where it would have gone.
    const chosen = categories.flatMap(({ name: inFile, choice }, position) =>
      mapped.has(inFile) && choice !== LEAVE_OUT ? [[position, choice]] : [],
    );
    const choices = { pick: packTicks(ticks), categories: Object.fromEntries(chosen), name };
    const paying =
      preview.source === 'own'
        ? { payers: payers.map(({ id }) => id) }
        : { payer: payerId, offset: Number(keepsBalance) };
    return flow.confirm({ ...choices, ...paying }, [...mapped]);
  }

  const ticked = rows.filter(({ position }) => ticks[position]);
  return {
    ...{ rows, ticks, tick, categories, mapCategory, confirm },
    ...{ payerId, setPayerId, payers, keepsBalance, setKeepsBalance },
    setPayer: (at, id) => setPayerIds({ ...payerIds, [at]: id }),
    balanceChange: sumOf(ticked, balanceChangeOf),
  };
}
