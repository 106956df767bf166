/** Remembers how the user had a sheet read, for the next one with the same header. */
import { derivedId } from '@couple-wallet/core/records/ids';
import { readAccount } from '@/hooks/account';
import { readRecord } from '@/hooks/records';
import { saveRecord } from '@/hooks/writes';

// The year belongs to one file, and not to its layout.
const REMEMBERED = ['encoding', 'tab', 'header', 'columns', 'words', 'order', 'thousands'];

const idOf = (url, key) => derivedId('sheet layout', readAccount().user.id, url, key);

/** `{choices, categories}` as last confirmed for this header, or undefined. */
export function recallLayout(url, key) {
  const layout = readRecord('sheetLayouts', idOf(url, key));
  return layout && JSON.parse(layout.json);
}

/**
 * Keeps the choices that a header was imported with, if the user made any.
 * @param categories where each of the file's categories went, as `[name, choice]`
 */
export async function rememberLayout(url, key, all, categories = []) {
  const choices = Object.fromEntries(
    Object.entries(all).filter(([name]) => REMEMBERED.includes(name)),
  );
  if (Object.keys(choices).length + categories.length === 0) return;
  await saveRecord('sheetLayouts', idOf(url, key), {
    json: JSON.stringify({ choices, categories }),
  });
}
