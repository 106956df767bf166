/**
 * A member: a user with all that decides what they may see, read in one statement.
 * - `user`, `couple`, `partner`, `partnerLeft`: as in `GET /me`.
 * - `coupleId`: the couple's id once it has two members, else null.
 * - `heads`: `{own, shared}`, the last commit and the sums of the user's feed and the couple's.
 * - `totals`: the couple's running sums by name.
 * - `prediction`: the tracker's stored one, as JSON text.
 */
import { Problem } from '@couple-wallet/core/problem';
import { KINDS } from '@couple-wallet/core/records/kinds';
import { atOnce } from '../db/atOnce.js';
import { isSqlite, prepared } from '../db/prepared.js';

const PERSON = ['id', 'displayName', 'isTracker', 'timezone', 'prediction'];
const HEAD = ['revision', 'tag', 'totals', 'bytes', 'dueAt'];

const members = (db) =>
  db
    .selectFrom('users as user')
    .innerJoin('feeds as own', 'own.id', 'user.id')
    .leftJoin('couples as couple', 'couple.id', 'user.coupleId')
    .leftJoin('feeds as shared', 'shared.id', 'user.coupleId')
    .leftJoin('users as partner', (join) =>
      join.onRef('partner.coupleId', '=', 'user.coupleId').onRef('partner.id', '!=', 'user.id'),
    )
    .leftJoin('invites as invite', (join) =>
      join.onRef('invite.coupleId', '=', 'user.coupleId').on('invite.usedAt', 'is', null),
    )
    .leftJoin('records as settings', (join) =>
      join
        .onRef('settings.feed', '=', 'user.coupleId')
        .on('settings.kind', '=', 'settings')
        .onRef('settings.id', '=', 'user.coupleId'),
    )
    .select(
      Object.entries({
        user: [...PERSON, 'email', 'createdAt', 'partnerLeft'],
        partner: PERSON,
        couple: ['id', 'status', 'creatorId', 'joinerId', 'createdAt', 'linkedOn'],
        own: HEAD,
        shared: HEAD,
        invite: ['code', 'expiresAt'],
        settings: ['body'],
      }).flatMap(([table, columns]) => columns.map((c) => `${table}.${c} as ${table}_${c}`)),
    );

const rowsById = prepared((db, value) => members(db).where('user.id', '=', value('userId')));
const rowsBySession = prepared((db, value) =>
  members(db).where(
    'user.id',
    '=',
    db.selectFrom('sessions').select('userId').where('tokenHash', '=', value('tokenHash')),
  ),
);

// In the order of their ids, so that two transactions cannot wait for each other.
const lockHouseholds = prepared((db, value) =>
  db
    .selectFrom('users')
    .select('id')
    .where(({ eb, or }) =>
      or([
        eb('id', 'in', [value('userId'), value('otherId')]),
        eb(
          'coupleId',
          '=',
          db.selectFrom('users').select('coupleId').where('id', '=', value('userId')),
        ),
      ]),
    )
    .orderBy('id')
    .forNoKeyUpdate(),
);

function coupleIn(row) {
  const { closingDay, timezone } = row.settings_body
    ? JSON.parse(row.settings_body)
    : { ...KINDS.settings.defaults, timezone: row.user_timezone };
  return {
    id: row.couple_id,
    status: row.couple_status,
    memberIds: [row.couple_creatorId, row.couple_joinerId].filter(Boolean),
    closingDay,
    timezone,
    currency: 'JPY',
    createdAt: row.couple_createdAt,
    linkedOn: row.couple_linkedOn,
    invite: row.invite_code && { code: row.invite_code, expiresAt: row.invite_expiresAt },
  };
}

/** A feed's head, from a row in which its columns have this prefix. */
export const headIn = (row, feed, prefix = '') => ({
  feed,
  revision: row[`${prefix}revision`],
  tag: row[`${prefix}tag`],
  totals: JSON.parse(row[`${prefix}totals`] ?? '{}'),
  bytes: row[`${prefix}bytes`],
  dueAt: row[`${prefix}dueAt`],
});

/** The refusal for a session that has ended, or never was. */
export const signedOut = () => new Problem('unauthorized', 'Sign in again');

function memberIn(row) {
  if (!row) return undefined;
  const coupleId = row.partner_id && row.couple_id;
  const trackersPrediction = row.user_isTracker
    ? row.user_prediction
    : row.partner_isTracker && row.partner_prediction;
  const shared = headIn(row, coupleId, 'shared_');
  return {
    user: {
      id: row.user_id,
      email: row.user_email,
      displayName: row.user_displayName,
      coupleId: row.couple_id,
      isTracker: row.user_isTracker === 1,
      timezone: row.user_timezone,
      createdAt: row.user_createdAt,
    },
    couple: row.couple_id && coupleIn(row),
    partner: row.partner_id && {
      id: row.partner_id,
      displayName: row.partner_displayName,
      isTracker: row.partner_isTracker === 1,
      timezone: row.partner_timezone,
    },
    partnerLeft: JSON.parse(row.user_partnerLeft),
    coupleId,
    heads: { own: headIn(row, row.user_id, 'own_'), shared },
    totals: shared.totals,
    prediction: trackersPrediction || 'null',
  };
}

/** The member with this id, or undefined. */
export const readMember = async (db, userId) => memberIn((await rowsById(db, { userId }))[0]);

/** The member who holds a session, or undefined. */
export const memberBySession = async (db, tokenHash) =>
  memberIn((await rowsBySession(db, { tokenHash }))[0]);

/** Reads a member, and keeps other transactions from them and their partner until this one ends. */
export async function lockMember(tx, userId, otherId = userId) {
  // SQLite runs one writing transaction at a time.
  if (isSqlite(tx)) return readMember(tx, userId);
  const [locked, member] = await atOnce([
    lockHouseholds(tx, { userId, otherId }),
    readMember(tx, userId),
  ]);
  const joinedMeanwhile = member?.partner && !locked.some(({ id }) => id === member.partner.id);
  return joinedMeanwhile ? lockMember(tx, userId, otherId) : member;
}

/** The body of `GET /me`. */
export const meOf = ({ user, couple, partner, partnerLeft }) => ({
  user,
  couple,
  partner,
  ...(partnerLeft && { partnerLeft }),
});

/** Refuses a write that was made, by its Couple-Id header, in another couple than the present. */
export function refuseIfCoupleChanged(member, { coupleId }) {
  if (coupleId && coupleId !== (member.coupleId ?? 'none')) {
    throw new Problem('couple_changed', 'This was written for a couple that you are no longer in');
  }
}
