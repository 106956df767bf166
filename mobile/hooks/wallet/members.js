/** The two people who can pay. */
import { useAccount } from '@/hooks/account';

/** The user, then the partner. */
export function useMembers() {
  const { user, partner } = useAccount();
  return [user, partner].filter(Boolean);
}

/** A function that gives a member's display name by their id. */
export function useMemberName() {
  const members = useMembers();
  return (id) => members.find((member) => member.id === id)?.displayName ?? '';
}
