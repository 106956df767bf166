/** What the one who was left is told. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { link } from '../../testing/client.js';
import { onEachEngine } from '../../testing/onEachEngine.js';

onEachEngine('a partner who leaves', (server) => {
  const newsFor = async (user) => (await user.get('/me')).partnerLeft;

  test('only the other is told of an unlink, until they link again', async () => {
    const { a, b } = await server.linkCouple();
    await b.post('/couples/unlink');
    const news = await newsFor(a);
    assert.deepEqual([news.reason, news.at.slice(0, 10)], ['unlinked', '2027-03-10']);
    assert.equal(await newsFor(b), undefined);

    await a.post('/couples/invite');
    await a.post('/couples/unlink');
    assert.deepEqual(await newsFor(a), news);
    await link(b, a);
    assert.equal(await newsFor(a), undefined);
  });

  test('a deleted account is told apart, and not named', async () => {
    const { a, b } = await server.linkCouple();
    await b.delete('/me', { password: b.password });
    const { at, ...rest } = await newsFor(a);
    assert.deepEqual(rest, { reason: 'deleted' });
  });
});
