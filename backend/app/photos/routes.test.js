/** Photos through the API: what is stored, what is refused, who sees them, and when they go. */
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { test } from 'node:test';
import { PHOTO_LIMITS } from '@couple-wallet/core/photos/limits';
import { unzipSync } from 'fflate';
import { DAY_MS, onEachEngine, readChanges, refused } from '../../testing/onEachEngine.js';
import { runUpkeep } from '../upkeep.js';
import { SMALL_JPEG, cameraPhoto, canvas, describePicture, download } from './testing/pictures.js';

onEachEngine('photos', (server) => {
  async function coupleWithDate(fields) {
    const couple = await server.linkCouple();
    const date = await couple.a.post('/events', {
      title: 'Zoo',
      startDay: '2027-03-01',
      ...fields,
    });
    const path = `/events/${date.id}/photos`;
    const add = async (bytes = SMALL_JPEG) => (await couple.a.post(path, bytes)).id;
    return { ...couple, date, path, add };
  }
  const statusOf = async (user, id) => (await download(server, user, `/photos/${id}`)).status;
  const zipOf = async (user) => unzipSync((await download(server, user, '/photos/export')).bytes);
  const filesOf = (feed) =>
    server.database.db.selectFrom('photoFiles').select('id').where('feed', '=', feed).execute();
  async function passDays(days) {
    server.clock.advance(days * DAY_MS);
    await runUpkeep(server.context);
  }

  test('a photo is kept upright, shrunk and without its place, for the couple alone', async () => {
    const { b, add } = await coupleWithDate();
    const original = await cameraPhoto();
    assert.equal((await describePicture(original)).hasMetadata, true);
    const id = await add(original);
    const kept = { format: 'jpeg', hasMetadata: false, isRedAtRight: true };
    for (const [query, width, height] of [
      ['', 1200, 1600],
      ['?size=thumbnail', 360, 480],
    ]) {
      const { headers, bytes } = await download(server, b, `/photos/${id}${query}`);
      assert.deepEqual(await describePicture(bytes), { ...kept, width, height });
      assert.equal(headers.get('Content-Type'), 'image/jpeg');
      assert.equal(headers.get('X-Content-Type-Options'), 'nosniff');
    }
    for (const other of [(await server.linkCouple()).a, await server.signUp()]) {
      assert.equal(await statusOf(other, id), 404);
      await refused(other.delete(`/photos/${id}`), 404, 'not_found');
      await refused(other.put(`/photos/${id}`, SMALL_JPEG), 404, 'not_found');
    }
  });

  test('every format comes back as a JPEG, with nothing that rode along', async () => {
    const { a, add } = await coupleWithDate();
    for (const format of ['png', 'webp', 'gif', 'jpeg']) {
      const script = Buffer.from('<script>alert(1)</script>');
      const id = await add(Buffer.concat([await canvas().toFormat(format).toBuffer(), script]));
      const { bytes } = await download(server, a, `/photos/${id}`);
      assert.equal((await describePicture(bytes)).format, 'jpeg');
      assert.equal(bytes.includes('script'), false);
    }
  });

  test('what is not a whole picture is refused, and leaves nothing', async () => {
    const { a, add, path } = await coupleWithDate();
    const whole = await cameraPhoto();
    for (const bytes of [
      Buffer.alloc(0),
      Buffer.from('<html></html>'),
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      await canvas().tiff().toBuffer(),
      whole.subarray(0, whole.length / 2),
      Buffer.from('GIF89a and then words'),
    ]) {
      await refused(add(bytes), 400, 'not_a_picture');
    }
    await refused(a.post(path), 400, 'not_a_picture');
    assert.deepEqual((await a.get(path)).items, []);
  });

  test('too many bytes or pixels are refused by name', async () => {
    const { a, add, path } = await coupleWithDate();
    const vast = Buffer.from(SMALL_JPEG);
    const frame = vast.indexOf(Buffer.from([0xff, 0xc0]));
    vast.writeUInt16BE(30_000, frame + 5);
    vast.writeUInt16BE(30_000, frame + 7);
    await refused(add(vast), 413, 'photo_too_large');
    const reply = await server.app.inject({
      method: 'POST',
      url: path,
      headers: { authorization: `Bearer ${a.token}`, 'content-type': 'image/jpeg' },
      body: Buffer.alloc(PHOTO_LIMITS.uploadBytes + 1),
    });
    assert.deepEqual([reply.statusCode, reply.json().error.code], [413, 'photo_too_large']);
  });

  test('a date takes ten, also when both send at once, and a retry is not a second', async () => {
    const { a, b, path } = await coupleWithDate();
    const key = { 'Idempotency-Key': 'first' };
    assert.deepEqual(await a.post(path, SMALL_JPEG, key), await a.post(path, SMALL_JPEG, key));
    const replies = await Promise.all(
      Array.from({ length: 12 }, (_, at) => (at % 2 ? a : b).call('POST', path, SMALL_JPEG)),
    );
    assert.deepEqual(
      replies.flatMap(({ body }) => body.error?.code ?? []),
      Array(3).fill('too_many_photos'),
    );
    const { items } = await b.get(path);
    assert.deepEqual(
      items.map(({ position }) => position),
      [1, 2, 3, 4, 5, 6, 7, 8, 9, 10],
    );
  });

  test('uploads that never finish hold up only their own user', async () => {
    const { a, b, path } = await coupleWithDate();
    const headers = { Authorization: `Bearer ${a.token}`, 'Content-Length': 99 };
    const stalled = Array.from({ length: PHOTO_LIMITS.uploadsAtOnce + 1 }, () =>
      request(server.url + path, { method: 'POST', headers }).on('error', () => {}),
    );
    for (const each of stalled) each.flushHeaders();
    const [reply] = await Promise.any(stalled.map((each) => once(each, 'response')));
    const partners = await b.call('POST', path, SMALL_JPEG);
    for (const each of stalled) each.destroy();
    assert.deepEqual([reply.statusCode, partners.status], [429, 200]);
  });

  test('a full couple makes room by deleting, but not without end', async () => {
    const { a, add, coupleId } = await coupleWithDate();
    const inflate = (id) =>
      server.database.transact((tx) =>
        tx
          .updateTable('photoFiles')
          .set({ bytes: PHOTO_LIMITS.coupleBytes / 2 })
          .where('id', '=', id)
          .execute(),
      );
    const [first, second] = [await add(), await add()];
    await inflate(first);
    await inflate(second);
    await refused(add(), 413, 'photos_full');
    await a.delete(`/photos/${first}`);
    const third = await add();
    await inflate(third);
    await a.delete(`/photos/${third}`);
    await refused(add(), 413, 'deleted_photos_full');
    assert.equal((await filesOf(coupleId)).length, 3);
  });

  test('an occurrence has its own photos, and keeps them when its series moves', async () => {
    const { a, date } = await coupleWithDate({ startDay: '2027-04-03', repeat: 'FREQ=WEEKLY' });
    const april = async () => (await a.get('/events?from=2027-04-01&to=2027-04-18')).items;
    const { id } = await a.post(`/events/${(await april())[1].id}/photos`, SMALL_JPEG);
    await a.patch(`/events/${date.id}`, { startDay: '2027-04-04', endDay: '2027-04-04' });
    const photos = await Promise.all(
      (await april()).map((each) => a.get(`/events/${each.id}/photos`)),
    );
    assert.deepEqual(
      photos.map(({ items }) => items.map((photo) => photo.id)),
      [[], [id], []],
    );
  });

  test("a surprise's photos are withheld from every route until it is revealed", async () => {
    const { a, b, add, date, path } = await coupleWithDate({
      startDay: '2029-01-01',
      surprise: true,
    });
    const id = await add();
    assert.equal(await statusOf(b, id), 404);
    await refused(b.delete(`/photos/${id}`), 404, 'not_found');
    await refused(b.put(`/photos/${id}`, SMALL_JPEG), 404, 'not_found');
    await refused(b.post(path, SMALL_JPEG), 403, 'forbidden');
    assert.deepEqual(Object.keys(await zipOf(b)), []);
    const seen = await readChanges(b);
    assert.equal(
      JSON.stringify([seen, await b.get(path), await b.get('/me/export')]).includes(id),
      false,
    );

    await a.patch(`/events/${date.id}`, { surprise: false });
    assert.equal(await statusOf(b, id), 200);
    assert.equal(JSON.stringify(await readChanges(b, seen.cursor)).includes(id), true);
  });

  test("a surprise trip hides its parts' photos until its end has passed", async () => {
    const day = new Date(server.clock.now() + 2 * DAY_MS).toISOString().slice(0, 10);
    const endDay = new Date(server.clock.now() + 3 * DAY_MS).toISOString().slice(0, 10);
    const { a, b, date } = await coupleWithDate({ startDay: day, endDay, surprise: true });
    const part = await a.post('/events', { title: 'Spa', startDay: day, tripId: date.id });
    const { id } = await a.post(`/events/${part.id}/photos`, SMALL_JPEG);
    assert.equal(await statusOf(b, id), 404);
    server.clock.advance(5 * DAY_MS);
    assert.equal(await statusOf(b, id), 200);
  });

  test('the export has a folder for each date, whatever its title', async () => {
    const { a, b, add } = await coupleWithDate({ title: '../京都: day 1.' });
    const [id, deleted] = [await add(), await add(), await add()];
    await a.delete(`/photos/${deleted}`);
    const files = await zipOf(b);
    const folder = '2027-03-01 .._京都_ day 1_';
    assert.deepEqual(Object.keys(files), [`${folder}/1.jpg`, `${folder}/2.jpg`]);
    const { bytes } = await download(server, b, `/photos/${id}`);
    assert.deepEqual(Buffer.from(files[`${folder}/1.jpg`]), bytes);
  });

  test('photos go with their date, and come back with it', async () => {
    const { a, b, add, date } = await coupleWithDate();
    const id = await add();
    await b.delete(`/events/${date.id}`);
    assert.equal(await statusOf(a, id), 404);
    assert.deepEqual(Object.keys(await zipOf(a)), []);
    await a.patch(`/events/${date.id}`, { memo: 'We did go' });
    assert.equal(await statusOf(b, id), 200);
  });

  test('a deleted photo, date or couple loses its pictures after 30 days', async () => {
    const couples = [
      await coupleWithDate(),
      await coupleWithDate(),
      await coupleWithDate(),
      await coupleWithDate(),
    ];
    const ids = await Promise.all(couples.map(({ add }) => add()));
    await couples[0].b.delete(`/photos/${ids[0]}`);
    await couples[1].b.delete(`/events/${couples[1].date.id}`);
    await couples[2].b.post('/couples/unlink');
    const each = (look) => Promise.all(couples.map(look));
    const counts = () => each(async ({ coupleId }) => (await filesOf(coupleId)).length);
    assert.deepEqual(await each(({ a }, at) => statusOf(a, ids[at])), [404, 404, 404, 200]);
    await passDays(29);
    assert.deepEqual(await counts(), [1, 1, 1, 1]);
    await passDays(2);
    assert.deepEqual(await counts(), [0, 0, 0, 1]);
  });
});
