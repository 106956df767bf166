/** "Needs a look": what was refused, replaced unseen or left in an open form, and putting it back. */
import { formatYen } from '@couple-wallet/core/money';
import { KINDS } from '@couple-wallet/core/records/kinds';
import { hasTextsOf, typedFieldsOf } from '@couple-wallet/core/records/record';
import { useShallow } from 'zustand/react/shallow';
import { getText } from '@/locales';
import { readAccount } from './account';
import { readRecord, readState, useAppState } from './records';
import { openSheet } from './sheets';
import { changeOrThrow, deleteRecord } from './writes';

const byAmount = ({ amount }) => Number.isInteger(amount) && formatYen(amount);
const byDay = ({ day }) => /^\d{4}-\d\d-\d\d$/.test(day) && getText().formatDay(day);

/** How each kind is named to its writer, and the sheet of its form. */
const FORMS = {
  deposits: { sheet: 'entry', name: byAmount },
  expenses: { sheet: 'entry', name: byAmount },
  repayments: { sheet: 'repayment', name: byAmount },
  recurring: { sheet: 'recurring', name: byAmount },
  photos: { name: ({ dateEventId }) => readRecord('events', dateEventId)?.title },
  signs: { name: ({ name }) => name },
  categories: { sheet: 'category', name: ({ name }) => name },
  events: { sheet: 'date', name: ({ title }) => title },
  logs: { sheet: 'log', name: byDay },
};

/** Changes that would only be refused again, and the sheet in which each is decided afresh. */
const DECIDED_AGAIN = {
  settleUp: ({ payeeId, amount, on, way }) => [
    'repayment',
    { draft: { payeeId, amount, on, toWallet: way === 'toWallet' } },
  ],
  payRest: ({ payerId, amount, on }) => [
    'entry',
    { kind: 'deposits', draft: { payerId, amount, on } },
  ],
  setOpeningBalance: () => ['openingBalance'],
  matchBank: () => ['matchBank'],
};

const presentRecord = ({ kind, recordId }) => KINDS[kind] && readRecord(kind, recordId);
const changeOf = (kept) => JSON.parse(kept.change);
const wholeOf = (kept) => ({ ...kept.record, ...presentRecord(kept), ...kept.fields });

/** Whether it was stored after all, though not quite as it was entered. */
export const wasSavedOtherwise = (kept) => kept.problem?.code === 'category_replaced';

/** Whether overwritten text stands in its record again, as when the partner undid their delete. */
function isBack(tables, { reason, kind, recordId, fields }) {
  const record = reason === 'overwritten' && tables[kind]?.get(recordId);
  return (
    Boolean(record) &&
    typedFieldsOf(KINDS[kind]).every((field) => hasTextsOf(record[field], fields[field]))
  );
}

/** The entries that still need a look, in no order. */
export const useKeptChanges = () =>
  useAppState(
    useShallow(({ tables }) => tables.keptChanges.all().filter((kept) => !isBack(tables, kept))),
  );

/** What an entry is about, such as "The expense of ¥1,200". */
export function nameOf(kept) {
  const name = FORMS[kept.kind]?.name({ ...changeOf(kept)?.args, ...wholeOf(kept) });
  return getText().t(`sync.recordNames.${name ? kept.kind : 'other'}`, { name });
}

/** Whether it was a delete that the server refused. */
export const isRefusedDelete = (kept) => changeOf(kept)?.name === 'delete';

/** Each `{field, text}` that was typed. */
export function typedTexts(kept) {
  const { text } = changeOf(kept)?.args ?? {};
  const typed = (KINDS[kept.kind]?.texts ?? []).map((field) => ({
    field,
    text: kept.fields[field],
  }));
  const items = [kept.fields.checklist]
    .flat()
    .map((item) => ({ field: 'other', text: item?.text }));
  return [...typed, ...items, { field: 'other', text }].filter(
    (each) => each.text && typeof each.text === 'string',
  );
}

/** How an entry can be put back: by its 'form', 'atOnce', by a 'retry', or not at all. */
export function wayBack(kept) {
  const { kind, reason, fields, problem } = kept;
  if (!KINDS[kind] || (KINDS[kind].owner === 'couple' && !readAccount().linked)) return null;
  // Only a log's form says who will see the note.
  if (reason === 'overwritten' && kind !== 'logs') return 'atOnce';
  // No form makes a pay-in with its repayment. Home offers that again while anything is owed.
  if (changeOf(kept)?.args?.way === 'asPayIn') return null;
  const isTyped = Object.keys(fields).length > 0 && (kind !== 'logs' || fields.day);
  if ((FORMS[kind]?.sheet && isTyped) || DECIDED_AGAIN[changeOf(kept)?.name]) return 'form';
  // What was meant for a former couple must not go to a new one unseen.
  return kept.change && problem.code !== 'couple_changed' ? 'retry' : null;
}

function sheetFor(kept) {
  const { kind } = kept;
  const change = changeOf(kept);
  if (DECIDED_AGAIN[change?.name]) return DECIDED_AGAIN[change.name](change.args);
  if (kind === 'events') {
    // An occurrence may have no record. The form finds it, or else starts a new date.
    const { title, seen } = change?.args ?? {};
    const fallback = { title, ...seen, repeat: null, ...kept.record };
    return ['date', { id: kept.recordId, draft: kept.fields, fallback }];
  }
  const present = presentRecord(kept);
  const draft = present ? kept.fields : wholeOf(kept);
  const target = kind === 'logs' ? { day: draft.day } : { id: present?.id };
  return [FORMS[kind].sheet, { kind, ...target, draft }];
}

/** Opens an entry's form with what was typed. Resolves to whether it was then saved. */
async function reopen(kept) {
  const [sheet, props] = sheetFor(kept);
  const before = readState().changesMade;
  await openSheet(sheet, props, { unsaved: Boolean(props?.draft) });
  return readState().changesMade > before;
}

/** The kept fields, with a list's items added to those that it has by now. */
function fieldsToPutBack(kept) {
  const present = presentRecord(kept);
  const lists = (KINDS[kept.kind].textLists ?? [])
    .filter((field) => present && kept.fields[field])
    .map((field) => {
      const isMissing = ({ id }) => !present[field].some((item) => item.id === id);
      return [field, [...present[field], ...kept.fields[field].filter(isMissing)]];
    });
  return { ...kept.fields, ...Object.fromEntries(lists) };
}

/** Takes an entry off the list, and resolves to the function that undoes that. */
export const dismiss = (kept) => deleteRecord('keptChanges', kept.id);

/** Puts an entry back, and takes it off the list. Resolves to whether it did; throws a Problem. */
export async function putBack(kept) {
  const { kind, recordId: id, record } = kept;
  const way = wayBack(kept);
  if (way === 'form' && !(await reopen(kept))) return false;
  if (way === 'atOnce') {
    const fields = fieldsToPutBack(kept);
    // The list shows only the kept text, so the one that it replaces is kept for its writer in turn.
    const shown = { opened: { id, ...fields } };
    await changeOrThrow('save', { kind, id, fields, opened: record ?? undefined }, shown);
  }
  if (way === 'retry') await changeOrThrow(changeOf(kept).name, changeOf(kept).args);
  await dismiss(kept);
  return true;
}
