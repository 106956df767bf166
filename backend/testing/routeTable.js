/** Every route that the app registers, and a valid call to each. */
import assert from 'node:assert/strict';
import { subscribe } from 'node:diagnostics_channel';
import { existsSync, readdirSync } from 'node:fs';
import { KINDS } from '@couple-wallet/core/records/kinds';

// The routes of the server that started last.
let registered;

// Fastify announces each instance before it has any route, so none can be added unseen.
subscribe('fastify.initialization', ({ fastify }) => {
  const routes = (registered = new Set());
  fastify.addHook('onRoute', ({ method, url }) => {
    for (const verb of [method].flat()) if (verb !== 'HEAD') routes.add(`${verb} ${url}`);
  });
});

// A feature's `testing/calls.js` exports `fields(text, categoryId)`, valid fields for each of its
// kinds that has the usual routes, and `calls(ids)`, a call to each of its other routes. Its
// `save(user, ids)` makes any other records that those calls aim at, and returns their ids by kind.
const FEATURES = await Promise.all(
  readdirSync(new URL('../app', import.meta.url))
    .map((folder) => new URL(`../app/${folder}/testing/calls.js`, import.meta.url))
    .filter((file) => existsSync(file))
    .map((file) => import(file)),
);
const fromFeatures = (name, ...args) =>
  Object.assign({}, ...FEATURES.map((feature) => feature[name]?.(...args)));

/** Valid fields for each kind of record with the usual routes, with `text` wherever text goes. */
export const sampleFields = (text, categoryId) => fromFeatures('fields', text, categoryId);

const kindsIn = (fields) => Object.entries(KINDS).filter(([kind]) => kind in fields);

function recordCalls(ids, fields) {
  const calls = {};
  for (const [kind, { single }] of kindsIn(fields)) {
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
 * or a session come last, by their `last`. It fails if a route has no line in its feature's calls.
 * @param ids the record of each kind to aim at
 */
export function callsToEveryRoute(ids, fields) {
  const calls = {
    'GET /status': { open: true },
    'GET /openapi.json': { open: true },
    ...recordCalls(ids, fields),
    ...fromFeatures('calls', ids),
  };
  assert.deepEqual(Object.keys(calls).sort(), [...registered].sort());
  const inOrder = Object.entries(calls).sort(([, a], [, b]) => (a.last ?? 0) - (b.last ?? 0));
  return inOrder.map(([route, call]) => {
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
  for (const [kind, { single, owner }] of kindsIn(fields)) {
    const saved = single
      ? await user.patch(`/${kind}/${owner === 'user' ? user.id : coupleId}`, fields[kind])
      : await user.post(`/${kind}`, fields[kind]);
    ids[kind] = saved.id;
  }
  for (const feature of FEATURES) Object.assign(ids, await feature.save?.(user, ids));
  return ids;
}
