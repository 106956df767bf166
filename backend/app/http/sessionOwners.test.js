import assert from 'node:assert/strict';
import { test } from 'node:test';
import { onEachEngine } from '../../testing/onEachEngine.js';
import { digest } from '../digest.js';
import { createOwnerLookup } from './sessionOwners.js';

onEachEngine('sessions looked up together', (server) => {
  test('each give their own user, and an ended one nobody', async () => {
    const { a, b } = await server.linkCouple();
    const ownerOf = createOwnerLookup(server.database.db);
    const owners = (...tokens) => Promise.all(tokens.map((token) => ownerOf(digest(token))));
    const tokens = Array.from({ length: 40 }, () => [a.token, 'unknown', b.token]).flat();
    const ids = Array.from({ length: 40 }, () => [a.id, undefined, b.id]).flat();
    assert.deepEqual(await owners(...tokens), ids);

    await a.post('/auth/logout');
    assert.deepEqual(await owners(a.token, b.token), [undefined, b.id]);
  });
});
