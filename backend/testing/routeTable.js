/** Every route that the app registers, and a valid call to each. */
import assert from 'node:assert/strict';
import { subscribe } from 'node:diagnostics_channel';
import { KINDS } from '@couple-wallet/core/records/kinds';

const registered = new Set();

// Fastify announces each instance before it has any route, so none can be added unseen.
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) => {
    for (const verb of [method].flat()) if (verb !== 'HEAD') registered.add(`${verb} ${url}`);
  }),
);

const bytes = (...lines) => new TextEncoder().encode(lines.join('\r\n'));

/** Valid fields for each kind of record, with `text` wherever free text goes. */
export const sampleFields = (text, categoryId) => ({
  settings: { closingDay: 3, timezone: 'Asia/Tokyo', togetherSince: '2020-02-02' },
  categories: { name: text, icon: 'paw', archived: false, sortOrder: 7 },
  events: {
    title: text,
    startsAt: '2027-03-06T01:00:00Z',
    timezone: 'Asia/Tokyo',
    repeat: 'FREQ=WEEKLY',
    checklist: [{ text, done: false }],
  },
  deposits: { amount: 7, on: '2027-03-01', note: text },
  expenses: { amount: 3, on: '2027-03-01', note: text, categoryId, dateEventId: null },
  preferences: { language: 'ja', morningPromptTime: '06:45' },
  tracking: { pauses: [{ from: '2027-01-01', to: '2027-01-02', reason: text }] },
  logs: { day: '2027-03-01', periodFlag: 'start', symptoms: ['cramps'], note: text },
});

function recordCalls(ids, fields) {
  const calls = {};
  for (const [kind, { single }] of Object.entries(KINDS)) {
    const [id, body] = [ids[kind], fields[kind]];
    calls[`GET /${kind}/:id`] = { kind, id };
    calls[`PATCH /${kind}/:id`] = { kind, id, body };
    if (single) continue;
    calls[`GET /${kind}`] = { query: { limit: 50 } };
    calls[`POST /${kind}`] = { body: { id, ...body } };
    calls[`DELETE /${kind}/:id`] = { kind, id };
  }
  return calls;
}

/**
 * A `{route, method, url, id?, kind?, query?, body?, open?}` for each route. Those that end a couple
 * or a session come last. It fails if a route has no line here, so add one with each new route.
 * @param ids the record of each kind to aim at
 */
export function callsToEveryRoute(ids, fields) {
  const [email, password] = ['nobody@example.com', 'not the password'];
  const calendar = [
    'BEGIN:VEVENT',
    'UID:1',
    'SUMMARY:Tea',
    'DTSTART:20270301T010000Z',
    'END:VEVENT',
  ];
  const calls = {
    'GET /status': { open: true },
    'GET /openapi.json': { open: true },
    'POST /auth/signup': { open: true, body: { email, password, timezone: 'UTC' } },
    'POST /auth/login': { open: true, body: { email, password } },
    'POST /auth/password-reset': { open: true, body: { email } },
    'POST /auth/password-reset/confirm': { open: true, body: { email, password, code: 'AAAA' } },
    ...recordCalls(ids, fields),
    'GET /events': { query: { from: '2027-03-01', to: '2027-03-31' } },
    'GET /changes': { query: { since: '' } },
    'GET /balance': {},
    'GET /report': { query: { month: '2027-03' } },
    'GET /prediction': {},
    'GET /me': {},
    'GET /me/export': {},
    'GET /me/devices': {},
    'GET /logs/export': {},
    'GET /events/export': {},
    'POST /logs/import': { body: bytes('date,mood', '2027-02-01,3') },
    'POST /events/import': { body: bytes('BEGIN:VCALENDAR', ...calendar, 'END:VCALENDAR') },
    'PUT /me/device': { body: { token: 'device', platform: 'web' } },
    'PATCH /me': { body: { displayName: 'Renamed', isTracker: false, timezone: 'UTC' } },
    'DELETE /me': { body: { password } },
    'POST /auth/password': { body: { password, newPassword: password } },
    'POST /auth/logout-others': {},
    'POST /couples/invite': {},
    'POST /couples/join': { body: { code: 'AAAAAA' } },
    'POST /couples/unlink': {},
    'POST /auth/logout': {},
  };
  assert.deepEqual(Object.keys(calls).sort(), [...registered].sort());
  return Object.entries(calls).map(([route, call]) => {
    const [method, url] = route.split(' ');
    return { route, method, url, ...call };
  });
}

/** Makes one such call as a client. */
export function send(client, { method, url, id, query, body, headers }) {
  const path = url.replace(':id', () => id) + (query ? `?${new URLSearchParams(query)}` : '');
  return client.call(method, path, body, headers);
}

/** Has a user save one record of each kind, and returns their ids. */
export async function saveOneOfEach(user, coupleId, fields) {
  const ids = {};
  for (const [kind, { single, owner }] of Object.entries(KINDS)) {
    const saved = single
      ? await user.patch(`/${kind}/${owner === 'user' ? user.id : coupleId}`, fields[kind])
      : await user.post(`/${kind}`, fields[kind]);
    ids[kind] = saved.id;
  }
  return ids;
}
