/** Photos and the month, as both partners use them in a browser. */
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  SMALL_JPEG,
  cameraPhoto,
  describePicture,
} from '../../backend/app/photos/testing/pictures.js';
import { choose, control, dayCell, press } from '../testing/steps.js';
import { startWorld } from '../testing/world.js';

const world = await startWorld({ now: '2027-05-06T03:00:00Z' });
after(() => world.close());

const loadedPictures = (page, count, within = '') =>
  page.waitForFunction(
    ([css, least]) =>
      [...document.querySelectorAll(css)].filter((img) => img.naturalWidth && img.offsetParent)
        .length >= least,
    [`${within} img[src^="blob:"]`, count],
  );

const storedPictures = ({ page }) =>
  page.evaluate(async () => {
    const resultOf = (request) =>
      new Promise((done) => (request.onsuccess = () => done(request.result)));
    const db = await resultOf(indexedDB.open('couple-wallet-photos'));
    return resultOf(db.transaction('files').objectStore('files').count());
  });

test('a photo picked offline is shrunk and stripped, reaches the partner, and stays there offline', async (t) => {
  const { a, b } = await world.linkCouple();
  await a.post('/events', { title: 'Zoo <b>', startDay: '2026-05-06', memory: 'Pandas' });
  const phone = await world.openPhone(t, { user: a, installed: true });
  await press(phone, /^Zoo/);
  await control(phone, 'button', 'Add photos').waitFor();
  await phone.goOffline();
  const chooser = phone.page.waitForEvent('filechooser');
  await press(phone, 'Add photos');
  const file = (name, buffer) => ({ name, mimeType: 'image/jpeg', buffer });
  await (
    await chooser
  ).setFiles([
    file('upright.jpg', await cameraPhoto()),
    file('words.jpg', Buffer.from('Not a picture')),
    file('small.jpg', SMALL_JPEG),
  ]);
  await phone.sees(/^That file is not a picture/);
  await control(phone, 'button', 'Photo 2 of 2 · Not uploaded yet').waitFor();
  await phone.checkAccess();

  const sent = [];
  await phone.context.route('**/photos/*', (route) => {
    if (route.request().method() === 'PUT') sent.push(route.request().postDataBuffer());
    return route.continue();
  });
  await phone.goOnline();
  await control(phone, 'button', 'Photo 1 of 2').waitFor();
  await control(phone, 'button', 'Photo 2 of 2').waitFor();
  const { hasMetadata, ...shape } = await describePicture(sent[0]);
  assert.deepEqual(shape, { format: 'jpeg', width: 1200, height: 1600, isRedAtRight: true });
  assert.equal(sent[0].includes('Exif'), false);

  await press(phone, 'Photo 2 of 2');
  await press(phone, 'Show first');
  await control(phone, 'dialog', 'Photo 1 of 2').getByRole('button', { name: 'Delete' }).click();
  await control(phone, 'button', 'Photo 1 of 1').waitFor();
  await press(phone, 'Undo');
  await control(phone, 'button', 'Photo 2 of 2').waitFor();

  const partner = await world.openPhone(t, { user: b, installed: true });
  await loadedPictures(partner.page, 2);
  await partner.goOffline();
  await partner.page.reload();
  await partner.openTab('Dates');
  await choose(partner, 'Past dates');
  await loadedPictures(partner.page, 2, '[role=img]');
  await press(partner, /^Year in review/);
  await press(partner, 'Previous year');
  await press(partner, 'Print or save as PDF');
  const printed = partner.page.frameLocator('iframe');
  await printed.getByText('Zoo <b>', { exact: true }).waitFor({ state: 'attached' });
  assert.equal(await printed.locator('img').count(), 3);
  await press(partner, 'Close');

  await partner.goOnline();
  await partner.openTab('Settings');
  const saved = partner.page.waitForEvent('download');
  await press(partner, /^Export photos/);
  assert.match((await saved).suggestedFilename(), /^photos-.*\.zip$/);
  assert.ok((await storedPictures(partner)) >= 2);
  await press(partner, 'Sign out');
  await control(partner, 'button', 'Sign in').waitFor();
  while ((await storedPictures(partner)) > 0) await partner.page.waitForTimeout(50);
});

test('a full six-week month has equal rows, names its plans and their owners, and hides nothing', async (t) => {
  const { a, b, categories } = await world.linkCouple();
  const day = '2027-05-31';
  const plans = ['Dentist', 'Dinner', 'Film', 'Gym', 'Yoga'].map((title, at) => ({
    title,
    startsAt: `${day}T0${at}:00:00Z`,
    who: [b.id, null, a.id, null, null][at],
  }));
  const dates = [];
  for (const plan of plans) dates.push(await a.post('/events', plan));
  const cost = { amount: 4100, on: '2027-05-06', categoryId: categories.food };
  await a.post('/expenses', { ...cost, dateEventId: dates[4].id });

  const grounds = [];
  for (const user of [a, b]) {
    const phone = await world.openPhone(t, { user });
    await phone.openTab('Dates');
    const cell = dayCell(phone, day);
    await phone.sees(/^\+[23]$/);
    assert.match(await cell.getAttribute('aria-label'), /Dentist \(Ben\), Dinner, Film \(Aoi\)/);
    const groundOf = (title) =>
      cell
        .locator('..')
        .getByText(title)
        .locator('..')
        .evaluate((line) => getComputedStyle(line).backgroundColor);
    grounds.push([await groundOf('Dentist'), await groundOf('Dinner')]);
    if (user === b) continue;

    const boxes = await Promise.all(
      ['01', '08', '15', '22', '29', '31'].map((date) =>
        dayCell(phone, `2027-05-${date}`).boundingBox(),
      ),
    );
    assert.equal(new Set(boxes.map(({ height }) => height)).size, 1);
    const add = await control(phone, 'button', 'Add date').boundingBox();
    const gap = add.y - (boxes[5].y + boxes[5].height);
    assert.ok(gap >= 0 && gap < 50, `${gap} points under the last week`);
    await cell.click();
    // A trial click fails if anything covers its target.
    await phone.page.getByText('¥4,100').filter({ visible: true }).last().click({ trial: true });
    await phone.checkAccess();
  }
  assert.deepEqual(grounds[0], grounds[1]);
  assert.notEqual(...grounds[0]);
});
