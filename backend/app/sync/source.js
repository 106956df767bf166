/** A member's records in a transaction, as the rules in core read them. */
import { Records } from '@couple-wallet/core/records/records';

/** The feed in which a member finds a kind of record; null for a couple's kind with no couple. */
export const feedOf = (member, { owner }) => (owner === 'user' ? member.user.id : member.coupleId);

/** The source that a `Draft` lies over. Read it inside `transaction.whenLoaded`. */
export async function sourceFor(transaction, member) {
  const { kinds } = transaction.context.rules;
  const shared = member.coupleId && (await transaction.head(member.coupleId));
  const reading =
    (read, nothing) =>
    (kind, ...rest) => {
      const feed = feedOf(member, kinds[kind]);
      return feed ? read(transaction.feed(feed), kind, ...rest) : nothing;
    };
  return {
    find: reading((feed, kind, id) => feed.entry(kind, id).record),
    by: reading((feed, ...query) => feed.by(...query), []),
    between: reading((feed, ...query) => feed.between(...query), []),
    all: reading((feed, kind) => feed.between(kind), []),
    total: (name) => shared?.totals[name] ?? 0,
  };
}

/** Who writes and when, as `Records` takes it. */
export const termsFor = ({ now }, { user, partner, couple, coupleId }) => ({
  user,
  partner,
  couple: coupleId ? couple : null,
  timezone: (couple ?? user).timezone,
  now,
  onServer: true,
});

/** The result of `read(records)` on a member's records. What it writes is not stored. */
export async function readRecords(transaction, member, read) {
  const source = await sourceFor(transaction, member);
  const { kinds } = transaction.context.rules;
  return transaction.whenLoaded(() =>
    read(new Records(kinds, source, termsFor(transaction, member))),
  );
}
