/**
 * A member: a user with all that decides what they may see, read in one statement.
 * - `user`, `couple`, `partner`: as in `GET /me`.
 * - `coupleId`: the couple's id once it has two members, else null.
 * - `heads`: `{own, shared}`, the last commit of the user's feed and of the couple's.
 * - `balance`, and the tracker's stored `prediction` as JSON text.
 */
import { Problem } from '@couple-wallet/core/problem';
import { KINDS } from '@couple-wallet/core/records/kinds';
import { isSqlite, prepared } from '../db/prepared.js';

const PERSON = ['id', 'displayName', 'isTracker', 'timezone', 'prediction'];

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
        user: [...PERSON, 'email', 'createdAt'],
        partner: PERSON,
        couple: ['id', 'status', 'creatorId', 'joinerId', 'createdAt', 'linkedOn'],
        own: ['revision', 'tag'],
        shared: ['revision', 'tag', 'balance'],
        invite: ['code', 'expiresAt'],
        settings: ['body'],
      }).flatMap(([table, columns]) => columns.map((c) => `${table}.${c} as ${table}_${c}`)),
    );

const rowsById = prepared((db, $) => members(db).where('user.id', '=', $.userId));
const rowsBySession = prepared((db, $) =>
  members(db).where(
    'user.id',
    '=',
    db.selectFrom('sessions').select('userId').where('tokenHash', '=', $.tokenHash),
  ),
);

// In the order of their ids, so that two transactions cannot wait for each other.
const lockHouseholds = prepared((db, $) =>
  db
    .selectFrom('users')
    .select('id')
    .where(({ eb, or }) =>
      or([
        eb('id', 'in', [$.userId, $.otherId]),
        eb('coupleId', '=', db.selectFrom('users').select('coupleId').where('id', '=', $.userId)),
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

function memberIn(row) {
  if (!row) return undefined;
  const coupleId = row.partner_id && row.couple_id;
  const trackersPrediction = row.user_isTracker
    ? row.user_prediction
    : row.partner_isTracker && row.partner_prediction;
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
    coupleId,
    heads: {
      own: { feed: row.user_id, revision: row.own_revision, tag: row.own_tag },
      shared: { feed: coupleId, revision: row.shared_revision, tag: row.shared_tag },
    },
    balance: row.shared_balance,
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
  const locked = await lockHouseholds(tx, { userId, otherId });
  const member = await readMember(tx, userId);
  const joinedMeanwhile = member?.partner && !locked.some(({ id }) => id === member.partner.id);
  return joinedMeanwhile ? lockMember(tx, userId, otherId) : member;
}

/** The body of `GET /me`. */
export const meOf = ({ user, couple, partner }) => ({ user, couple, partner });

/** The prediction as the API gives it, or null. */
export function predictionOf({ prediction, coupleId }) {
  const estimate = JSON.parse(prediction);
  return estimate && { coupleId, ...estimate };
}

/** Refuses a write that was made, by its Couple-Id header, in another couple than the present. */
export function refuseIfCoupleChanged(member, { coupleId }) {
  if (coupleId && coupleId !== (member.coupleId ?? 'none')) {
    throw new Problem('couple_changed', 'This was written for a couple that you are no longer in');
  }
}
