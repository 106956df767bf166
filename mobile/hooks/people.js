/** The colour and mark of each person, and of the two together. Both phones show the same. */
import { useText } from '@/locales';
import { useAccount } from './account';

const US = { tint: 'blue', shape: 'dot' };
// By place in the couple, which is the same for both: the one who invited, then the one who joined.
const LOOKS = [
  { tint: 'orange', shape: 'triangle' },
  { tint: 'purple', shape: 'square' },
];

/**
 * `{people, us, whose}`. Each person is `{id, name, tint, shape}`, where `tint` names one of the
 * palette's tints and inks. `whose(id)` gives that person, or `us` for null.
 */
export function usePeople() {
  const { t } = useText();
  const { user, partner, couple } = useAccount();
  const people = [user, partner].filter(Boolean).map(({ id, displayName }) => ({
    id,
    name: displayName ?? '',
    ...LOOKS[couple?.memberIds[1] === id ? 1 : 0],
  }));
  const us = { id: null, name: t('photos.month.us'), ...US };
  return { people, us, whose: (id) => people.find((person) => person.id === id) ?? us };
}
