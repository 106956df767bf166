import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { onEachEngine } from '../../testing/onEachEngine.js';
import { lockMember } from '../sync/members.js';
import { atOnce } from './atOnce.js';

const addFeed = (tx, id) => tx.insertInto('feeds').values({ id }).execute();

onEachEngine('queries sent at once', (server) => {
  const feedsLike = (pattern) =>
    server.database.db.selectFrom('feeds').select('id').where('id', 'like', pattern).execute();

  test('fail for their first cause, and leave nothing stored', async () => {
    async function addSeveral(tx) {
      for (const id of ['lost 1', 'lost 2', 'lost 3', 'lost 4']) await addFeed(tx, id);
    }
    await assert.rejects(
      server.database.transact((tx) =>
        atOnce([addSeveral(tx), sql`select * from nowhere`.execute(tx)]),
      ),
      /nowhere/,
    );
    await server.database.transact((tx) => addFeed(tx, 'kept'));
    assert.deepEqual(await feedsLike('lost%'), []);
    assert.deepEqual(await feedsLike('kept'), [{ id: 'kept' }]);
  });

  test('read a member only once their lock is won', async () => {
    const { a, b } = await server.linkCouple();
    const rename = (userId) =>
      server.database.transact(async (tx) => {
        const { user, partner } = await lockMember(tx, userId);
        const displayName = `${(userId === a.id ? user : partner).displayName}!`;
        await tx.updateTable('users').set({ displayName }).where('id', '=', a.id).execute();
      });
    await Promise.all([a, b, a, b, a, b].map(({ id }) => rename(id)));
    assert.equal((await a.get('/me')).user.displayName, 'Aoi!!!!!!');
  });

  if (server.engine !== 'postgres') return;

  test('are refused once their transaction has ended', async () => {
    const { tx } = await server.database.transact(async (tx) => ({ tx }));
    await assert.rejects(addFeed(tx, 'late'));
    assert.deepEqual(await feedsLike('late'), []);
  });
});
