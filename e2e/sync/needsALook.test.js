/** What sync keeps for a person, in a browser. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import { link } from '../../backend/testing/client.js';
import { field, press, sheetsGone, type } from '../testing/steps.js';
import { startWorld } from '../testing/world.js';
import { backUp } from './testing/backups.js';
import { NOW, TODAY, phoneOf } from './testing/twoPhones.js';

const world = await startWorld({ now: NOW });
after(() => world.close());

const pressStarting = ({ page }, words) =>
  page.getByRole('button', { name: words }).first().click();

test('a memo that lost is put back, and a draft outlives its session', async (t) => {
  const { a, b } = await world.linkCouple();
  const { id } = await a.post('/events', { title: 'Hakone', startDay: TODAY });
  const [hers, his] = [await phoneOf(t, world, a), await phoneOf(t, world, b)];
  await hers.save('events', id, { memo: 'Book the ryokan with the open-air bath' });
  await hers.sync();
  await his.save('events', id, { memo: 'Rent a car' });
  await his.sync();

  const phone = await world.openPhone(t, { user: a });
  await press(phone, 'Add deposit');
  await type(phone, 'Amount', '4200');
  await type(phone, 'Note', 'Half written');
  await a.post('/auth/logout-others');
  await field(phone, 'E-mail').waitFor();
  await phone.signIn(a);
  await phone.screenshot('needs-a-look-home');
  await pressStarting(phone, 'Needs a look');
  await phone.sees('Book the ryokan with the open-air bath');
  await phone.screenshot('needs-a-look');

  await pressStarting(phone, 'Put it back');
  await pressStarting(phone, 'Reopen');
  assert.equal(await field(phone, 'Note').inputValue(), 'Half written');
  await press(phone, 'Save');
  await phone.sees('Nothing needs a look');
  await press(phone, 'Close');
  await sheetsGone(phone);
  await phone.seesNo('Needs a look');
  his.polling = true;
  await his.restart();
  await his.until(({ balance }) => balance === 4200);
  assert.equal(his.get('events', id).memo, 'Book the ryokan with the open-air bath');
  assert.deepEqual(
    his.list('keptChanges').map(({ fields }) => fields),
    [{ memo: 'Rent a car' }],
  );
});

test('after a restore from before the link, the wallet can be exported', async (t) => {
  const [a, b] = [await world.signUp(), await world.signUp()];
  const restore = await backUp(t, world);
  await link(a, b);
  await a.post('/deposits', { amount: 5000, on: TODAY, note: 'The last copy' });
  const phone = await world.openPhone(t, { user: a });
  await phone.sees('¥5,000');
  await press(phone, 'Add deposit');
  await type(phone, 'Amount', '1');
  await press(phone, 'Save');
  await phone.sees('¥5,001');
  // The queue is swept only once the cache is on disk.
  await phone.page.waitForFunction(
    () => !Object.keys(localStorage).some((key) => key.startsWith('queue/')),
  );
  await restore();
  await field(phone, 'E-mail').waitFor();
  await phone.signIn(a);
  await phone.sees('This phone may hold the last copy');
  await phone.screenshot('lost-copy');
  await press(phone, 'Export');
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    press(phone, 'Wallet (CSV)'),
  ]);
  assert.match(readFileSync(await download.path(), 'utf8'), /5000.*The last copy/);
});
