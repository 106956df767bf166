/** Tells the user at once of a change that the server refused. It also waits in "Needs a look". */
import { useEffect } from 'react';
import { getText } from '@/locales';
import { isRefusedDelete, nameOf, putBack, wayBack } from './keptChanges';
import { readRecords } from './records';
import { onRefusal } from './sync';
import { showProblem, showToast } from './toasts';

function explain({ change, problem }) {
  const { t, problemText } = getText();
  const kept = readRecords('keptChanges').find(({ changeKey }) => changeKey === change.key);
  const { kind, fields = {} } = change.args;
  const about = kept ?? { kind, fields, change: JSON.stringify(change) };
  const text = t(isRefusedDelete(about) ? 'sync.refusedDelete' : 'sync.refused', {
    record: nameOf(about),
    reason: problemText(problem),
  });
  const onPress = () => putBack(kept).catch(showProblem);
  const action = kept && wayBack(kept) === 'form' && { label: t('sync.reopen'), onPress };
  showToast(text, { tone: 'error', action });
}

/** Mounted once, for as long as the app runs. */
export const useRefusalToasts = () => useEffect(() => onRefusal(explain), []);
