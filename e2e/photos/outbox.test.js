/** Photos on two phones and the real server, through outages, refusals, deletions and a restore. */
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { download } from '../../backend/app/photos/testing/pictures.js';
import { startInstallation } from '../../backend/backups/testing/installation.js';
import { ENGINES } from '../../backend/testing/databases.js';
import { startServer } from '../../backend/testing/startServer.js';
import { NOW, TODAY, syncPhones, twoPhones } from '../sync/testing/twoPhones.js';
import { openPhotos } from './testing/phonePhotos.js';

const server = await startServer({ now: NOW, settings: { rateLimit: false } });
after(() => server.close());

async function coupleWithDate(t, { on = server, ...fields } = {}) {
  const couple = await twoPhones(t, on);
  const { phoneA, phoneB } = couple;
  const date = await phoneA.save('events', null, { title: 'Zoo', startDay: TODAY, ...fields });
  await syncPhones(phoneA, phoneB);
  const [photosA, photosB] = [openPhotos(phoneA), openPhotos(phoneB)];
  async function exchange() {
    await syncPhones(phoneA, phoneB);
    await Promise.all([photosA.sendAll(), photosB.sendAll()]);
    await syncPhones(phoneA, phoneB);
  }
  return { ...couple, date, photosA, photosB, exchange };
}

const statusOf = async (user, { id }, on = server) =>
  (await download(on, user, `/photos/${id}`)).status;

test('a photo added offline to a new date outlasts a restart, and the partner keeps its thumbnail', async (t) => {
  const { phoneA, phoneB, photosA, photosB } = await coupleWithDate(t);
  phoneA.network = 'offline';
  const date = await phoneA.save('events', null, { title: 'Beach', startDay: TODAY });
  const photo = await photosA.add(date.id);
  assert.ok(await photosA.address(photo, 'picture'));
  await phoneA.restart();
  const reopened = openPhotos(phoneA, photosA.files);
  await syncPhones(phoneA);
  await reopened.sendAll();
  await syncPhones(phoneB);
  assert.deepEqual(await photosA.files.ids('unsent'), []);

  const arrived = phoneB.get('photos', photo.id);
  const address = await photosB.address(arrived, 'thumbnail');
  phoneB.network = 'offline';
  assert.equal(await photosB.address(arrived, 'thumbnail'), address);
  await assert.rejects(photosB.address(arrived, 'picture'), { code: 'unreachable' });
});

test('an upload that hangs does not hold up an expense', async (t) => {
  const { b, phoneA, photosA, date, expense } = await coupleWithDate(t);
  const { read } = photosA.files;
  let release;
  const hanging = new Promise((resolve) => (release = resolve));
  photosA.files.read = (...args) => hanging.then(() => read(...args));
  const photo = await photosA.add(date.id);
  await phoneA.sync();
  await phoneA.save('expenses', null, expense());
  await phoneA.sync();
  assert.deepEqual([(await b.get('/balance')).balance, await statusOf(b, photo)], [-1000, 404]);
  release();
  await photosA.sendAll();
  assert.equal(await statusOf(b, photo), 200);
});

test('a refused picture stays on the phone with its reason, and the next still goes', async (t) => {
  const { b, photosA, date, exchange } = await coupleWithDate(t);
  const broken = await photosA.add(date.id, Buffer.from('Not a picture'));
  const good = await photosA.add(date.id);
  await exchange();
  assert.equal(photosA.state.getState().refusals[broken.id].code, 'not_a_picture');
  assert.deepEqual(await photosA.files.ids('unsent'), [broken.id]);
  await photosA.files.write('unsent', broken.id, await photosA.read(good, 'picture'));
  await photosA.retry(broken.id);
  assert.deepEqual([await statusOf(b, broken), await statusOf(b, good)], [200, 200]);
  assert.deepEqual(photosA.state.getState().refusals, {});
});

test('when both add six offline, ten stay and two wait in Needs a look with their pictures', async (t) => {
  const { a, phoneA, phoneB, photosA, photosB, date, exchange } = await coupleWithDate(t);
  phoneA.network = phoneB.network = 'offline';
  for (let count = 0; count < 6; count += 1)
    await Promise.all([photosA.add(date.id), photosB.add(date.id)]);
  await syncPhones(phoneA);
  await exchange();
  const { items } = await a.get(`/events/${date.id}/photos`);
  assert.equal(items.filter(({ bytes }) => bytes).length, 10);
  await phoneB.restart();
  await openPhotos(phoneB, photosB.files).sendAll();
  const kept = phoneB.list('keptChanges');
  assert.deepEqual(
    kept.map(({ problem }) => problem.code),
    ['too_many_photos', 'too_many_photos'],
  );
  assert.deepEqual(
    (await photosB.files.ids('unsent')).sort(),
    kept.map(({ recordId }) => recordId).sort(),
  );
});

test('Undo brings a photo back, and one left deleted leaves each phone at its next launch', async (t) => {
  const { b, phoneA, phoneB, photosA, date, exchange } = await coupleWithDate(t);
  const [undone, deleted] = [await photosA.add(date.id), await photosA.add(date.id)];
  await exchange();
  const undo = await phoneB.store.remove('photos', undone.id);
  await phoneB.store.remove('photos', deleted.id);
  await exchange();
  assert.equal(await statusOf(b, undone), 404);
  await undo();
  await exchange();
  assert.deepEqual([await statusOf(b, undone), await statusOf(b, deleted)], [200, 404]);
  await phoneA.restart();
  await openPhotos(phoneA, photosA.files).sendAll();
  for (const folder of ['picture', 'thumbnail']) {
    assert.deepEqual(await photosA.files.ids(folder), [undone.id]);
  }
});

test('the partner deletes a surprise and undoes it, and its unseen photos are back', async (t) => {
  const { a, phoneB, photosA, date, exchange } = await coupleWithDate(t, {
    startDay: '2027-06-01',
    surprise: true,
  });
  const photo = await photosA.add(date.id);
  await exchange();
  const undo = await phoneB.store.remove('events', date.id);
  await exchange();
  assert.equal(await statusOf(a, photo), 404);
  await undo();
  await exchange();
  assert.equal(await statusOf(a, photo), 200);
  assert.deepEqual(phoneB.list('photos'), []);
});

test('a photo added offline to a date that was deleted is not lost unannounced', async (t) => {
  const { b, phoneA, photosA, date, exchange } = await coupleWithDate(t);
  phoneA.network = 'offline';
  const photo = await photosA.add(date.id);
  await b.delete(`/events/${date.id}`);
  await exchange();
  const [{ recordId, problem }] = phoneA.list('keptChanges');
  assert.deepEqual([recordId, problem.code], [photo.id, 'photo_date_gone']);
});

test('an unlink takes the pictures off the phone', async (t) => {
  const { b, photosA, date, exchange } = await coupleWithDate(t);
  await photosA.add(date.id);
  await exchange();
  await b.post('/couples/unlink');
  await exchange();
  for (const folder of ['unsent', 'picture', 'thumbnail']) {
    assert.deepEqual(await photosA.files.ids(folder), []);
  }
});

for (const engine of ENGINES) {
  test(`a restore on ${engine} keeps the backup's photos, and phones send back the newer`, async (t) => {
    const wallet = await startInstallation(t, engine);
    const { a, b, phoneA, phoneB, photosA, date, exchange } = await coupleWithDate(t, {
      on: wallet.server,
    });
    const [old, deleted] = [await photosA.add(date.id), await photosA.add(date.id)];
    await exchange();
    const before = await download(wallet.server, b, `/photos/${old.id}`);
    const backup = await wallet.backUp();
    const newer = await photosA.add(date.id);
    await phoneB.store.remove('photos', deleted.id);
    await exchange();

    await wallet.restore(backup);
    // The partner's phone, which has the record but not the picture, is back first.
    for (const [phone, user] of [
      [phoneB, b],
      [phoneA, a],
    ]) {
      phone.reroute = wallet.server.url;
      await phone.sync();
      await phone.signIn(user);
    }
    await exchange();
    const signedIn = phoneB.store.connection();
    assert.deepEqual(
      (await download(wallet.server, signedIn, `/photos/${old.id}`)).bytes,
      before.bytes,
    );
    assert.equal(await statusOf(signedIn, newer, wallet.server), 200);
    assert.equal(await statusOf(signedIn, deleted, wallet.server), 404);
    assert.deepEqual(phoneB.list('keptChanges'), []);
  });
}
