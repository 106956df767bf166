/** Adding one of her own signs. */
import { signIdFor } from '@couple-wallet/core/cycle/signs';
import { readAccount } from '@/hooks/account';
import { readRecords } from '@/hooks/records';
import { makeChange } from '@/hooks/writes';

/** Resolves to `{record: {id}, problems}`. A name that she has already gives that sign. */
export async function addSign(name) {
  const id = signIdFor(readRecords('signs'), readAccount().user.id, name);
  const { problems } = await makeChange('addSign', { id, name });
  return { record: { id }, problems };
}
