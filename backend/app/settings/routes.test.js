/** The couple's settings. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { onEachEngine, refused } from '../../testing/onEachEngine.js';

onEachEngine('settings', (server) => {
  test('"together since" cannot be after today in the couple’s zone', async () => {
    const { a, coupleId } = await server.linkCouple();
    const save = (fields) => a.patch(`/settings/${coupleId}`, fields);
    await refused(save({ togetherSince: '2027-03-11' }), 400, 'future_day', 'togetherSince');
    const behind = { togetherSince: '2027-03-10', timezone: 'America/Los_Angeles' };
    await refused(save(behind), 400, 'future_day', 'togetherSince');
    assert.equal((await save({ togetherSince: '2027-03-10' })).togetherSince, '2027-03-10');
    await save(behind);
    assert.equal((await save({ togetherSince: null })).togetherSince, null);
  });
});
