/** The records that a restored server has no place for, and saving them as files. */
import { appStore } from '@/store';
import { useAppState } from './records';
import { save } from './transfer/exports';

/** Each `{id, hasOwn}`. */
export const useLostCopies = () => useAppState(({ lostCopies }) => lostCopies);

export const discardLostCopy = (id) => appStore.discardLostCopy(id);

const nameFinder = (list, field) => (id) => list.find((each) => each?.id === id)?.[field] ?? '';

/** By what is saved: the file's extension, and its text. All but the last can be imported again. */
const FILES = {
  wallet: [
    'csv',
    async (copy) =>
      (await import('@couple-wallet/core/wallet/csv')).writeWalletCsv(copy, {
        category: nameFinder(copy.categories, 'name'),
        member: nameFinder([copy.user, copy.partner], 'displayName'),
      }),
  ],
  dates: [
    'ics',
    async ({ events }) =>
      (await import('@couple-wallet/core/transfer/calendarFile')).writeCalendarFile(events, {
        now: Date.now(),
      }),
  ],
  logs: [
    'csv',
    async ({ logs, signs }) =>
      (await import('@couple-wallet/core/transfer/logCsv')).writeLogCsv(logs, signs),
  ],
  everything: ['json', (copy) => JSON.stringify(copy, null, 1)],
};

/** What can be saved of a copy. Logs are in it only if the account itself was lost. */
export const filesOf = ({ hasOwn }) =>
  Object.keys(FILES).filter((file) => hasOwn || file !== 'logs');

/** Saves one of those files. It throws a Problem. */
export function exportLostCopy(id, file) {
  const [extension, write] = FILES[file];
  return save(`kept-${file}`, extension, async () => write(await appStore.readLostCopy(id)));
}
