/** Tells the user about each write that the server dropped, and offers what was typed back. */
import { formatYen } from '@couple-wallet/core/money';
import { useEffect } from 'react';
import { getText } from '@/locales';
import { readAccount } from './account';
import { readRecord } from './records';
import { openSheet } from './sheets';
import { onRefusal } from './sync';
import { showToast } from './toasts';

const entry = { sheet: 'entry', name: ({ amount }) => formatYen(amount) };

const FORMS = {
  deposits: entry,
  expenses: entry,
  categories: { sheet: 'category', name: ({ name }) => name },
  events: { sheet: 'date', name: ({ title }) => title },
  logs: { sheet: 'log', name: ({ day }) => getText().formatDay(day) },
};

function reopen(kind, id, draft) {
  const target = kind === 'logs' ? { day: draft.day } : { id: readRecord(kind, id)?.id };
  openSheet(FORMS[kind].sheet, { kind, ...target, draft }, { unsaved: true });
}

function explain({ kind, id, action, record, problem }) {
  const { t, problemText } = getText();
  const form = record && FORMS[kind];
  const text = t(action === 'delete' ? 'common.refusedDelete' : 'common.refused', {
    record: t(`common.recordNames.${form ? kind : 'other'}`, { name: form?.name(record) }),
    reason: problemText(problem),
  });
  // What was meant for a former couple must not be offered to a new one.
  const belongs = kind === 'logs' || (readAccount().linked && problem.code !== 'couple_changed');
  const offer = Boolean(form) && action !== 'delete' && belongs;
  showToast(text, {
    tone: 'error',
    stay: offer,
    action: offer && { label: t('common.reopen'), onPress: () => reopen(kind, id, record) },
  });
}

/** Mounted once, for as long as the app runs. */
export const useRefusalToasts = () => useEffect(() => onRefusal(explain), []);
