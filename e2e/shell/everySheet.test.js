/**
 * Visits every tab and every registered sheet of a couple whose texts are all markup. Each must pass
 * axe-core in both schemes, and show that markup as text.
 *
 * Each file of `visits/` exports `{place: [[sheet, press, ...sheets that open from it]]}`. A press is
 * a button's name, or `async (phone, couple) => {}`. The places are those of TRACKER and SUPPORTER
 * below, `Link`, `FirstHealth` (no partner and no logs) and `PhonesOnly`. A file may also export
 * `seed({world, a, b, dateEventId, categoryId})`, to add the records that its sheets need.
 */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { after, before, test } from 'node:test';
import { SHEETS } from '../../mobile/screens/sheets.js';
import { checkBothSchemes, control } from '../testing/steps.js';
import { startWorld } from '../testing/world.js';
import { DATE, MARKUP, TODAY } from './markup.js';

// A tab, or a tab and the view chosen on it.
const TRACKER = [
  'Home',
  'Wallet',
  'Dates',
  'Dates/Agenda',
  'Dates/Ideas',
  'Dates/Past dates',
  'Health',
  'Settings',
];
const SUPPORTER = {
  SupporterHome: 'Home',
  SupporterHealth: 'Health',
  SupporterSettings: 'Settings',
};
const ELSEWHERE = ['Link', 'FirstHealth', 'PhonesOnly'];

const features = await Promise.all(
  readdirSync(new URL('visits', import.meta.url)).map((file) => import(`./visits/${file}`)),
);
const sheetsAt = (place) => features.flatMap((feature) => feature.default[place] ?? []);

let world;
before(async () => (world = await startWorld({ now: `${TODAY}T03:00:00Z` })));
after(() => world.close());

async function check(phone) {
  const { page } = phone;
  await page.getByLabel('Loading', { exact: true }).first().waitFor({ state: 'hidden' });
  await checkBothSchemes(phone);
  const shown = await page.locator('#root').textContent();
  assert.equal(await page.locator('#root b').count(), 0);
  assert.doesNotMatch(shown.replaceAll(MARKUP, ''), /<\/b>|&lt;|could not be shown/);
}

/** @param checked the sheets that this test has checked, which it then only passes through */
async function visit(phone, sheets, { couple, checked = new Set(), depth = 0 } = {}) {
  const dialog = phone.page.getByRole('dialog', { includeHidden: true }).nth(depth);
  const within = depth > 0 ? phone.page.getByRole('dialog') : phone.page;
  for (const [sheet, press, ...further] of sheets) {
    if (typeof press === 'function') await press(phone, couple);
    else await within.getByRole('button', { name: press }).last().click();
    await dialog.getByRole('heading').first().waitFor();
    const way = `${sheet} by ${press}`;
    if (!checked.has(way)) await check(phone);
    checked.add(way);
    await visit(phone, further, { couple, checked, depth: depth + 1 });
    await dialog.getByRole('button', { name: 'Close', exact: true }).click();
    await dialog.waitFor({ state: 'detached' });
  }
}

async function coupleOfMarkup() {
  const { a, b } = await world.linkCouple();
  for (const user of [a, b]) await user.patch('/me', { displayName: MARKUP });
  const [categoryId, dateEventId] = [randomUUID(), randomUUID()];
  const date = { place: MARKUP, memo: MARKUP, title: DATE };
  const expense = { amount: 5200, on: TODAY, categoryId, dateEventId, note: `Hotel ${MARKUP}` };
  const log = (day, fields) => ({ kind: 'logs', fields: { day, note: MARKUP, ...fields } });
  await world.seed(a, [
    { kind: 'categories', id: categoryId, fields: { name: MARKUP, sortOrder: 6 } },
    { kind: 'events', id: dateEventId, fields: { ...date, startDay: TODAY } },
    { kind: 'events', fields: { ...date, startDay: '2027-02-14', rating: 5, memory: MARKUP } },
    { kind: 'events', fields: { ...date, startDay: '2027-03-12' } },
    { kind: 'expenses', fields: expense },
    { kind: 'deposits', fields: { amount: 30000, on: TODAY, note: MARKUP } },
    ...['2027-01-01', '2027-01-29', '2027-02-26'].map((day) => log(day, { periodFlag: 'start' })),
    log(TODAY, { mood: 4, basalTemp: 36.55 }),
  ]);
  for (const { seed } of features) await seed?.({ world, a, b, dateEventId, categoryId });
  return { a, b };
}

test('no registered sheet is left out here', () => {
  const namesIn = (sheets) => sheets.flatMap(([name, , ...further]) => [name, ...namesIn(further)]);
  const all = [...TRACKER, ...Object.keys(SUPPORTER), ...ELSEWHERE].flatMap(sheetsAt);
  assert.deepEqual(new Set(namesIn(all)), new Set(Object.keys(SHEETS)));
});

let tracker;
async function openTracker() {
  const couple = await coupleOfMarkup();
  const phone = await world.openPhone(null, { user: couple.a });
  await phone.sees(`Hi, ${MARKUP}`);
  return { phone, couple, checked: new Set() };
}

for (const place of TRACKER) {
  test(`the tracker’s ${place} and its sheets`, async () => {
    tracker ??= await openTracker();
    const { phone, ...options } = tracker;
    const [tab, view] = place.split('/');
    // A failed visit leaves its sheet open, which must not fail the next place too.
    if (await phone.page.getByRole('dialog').count()) await phone.page.reload();
    await phone.openTab(tab);
    if (view) await phone.page.getByRole('radio', { name: view }).click();
    await check(phone);
    await visit(phone, sheetsAt(place), options);
    assert.deepEqual(phone.faults, []);
  });
}

test('the supporting partner’s tabs and their sheets', async (t) => {
  const couple = await coupleOfMarkup();
  const phone = await world.openPhone(t, { user: couple.b });
  await phone.page.getByTestId('balance').getByText('¥').first().waitFor();
  for (const [place, tab] of Object.entries(SUPPORTER)) {
    await phone.openTab(tab);
    await check(phone);
    await visit(phone, sheetsAt(place), { couple });
  }
});

test('the screens of someone with no partner', async (t) => {
  const phone = await world.openPhone(t);
  const press = (name) => control(phone, 'button', name).click();
  for (const name of ['Sign up', 'Forgot password?']) {
    await press(name);
    await check(phone);
    await press('Back');
  }
  await phone.signIn(await world.signUp({ isTracker: true }));
  await press('Create code');
  await phone.sees('Waiting for partner');
  await check(phone);
  await visit(phone, sheetsAt('Link'));
  await press('My health log');
  await check(phone);
  await visit(phone, sheetsAt('FirstHealth'));
});
