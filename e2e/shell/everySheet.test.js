/**
 * Visits every tab and every registered sheet of a couple whose texts are all markup. Each must pass
 * axe-core in both schemes, and show that markup as text.
 */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { SHEETS } from '../../mobile/screens/sheets.js';
import { checkBothSchemes, control } from '../testing/steps.js';
import { startWorld } from '../testing/world.js';

const TODAY = '2027-03-10';
// Also what the translation library would expand, if it were given the chance.
const MARKUP = '<b>$t(x){{y}}$&</b>';
const DATE = `Date ${MARKUP}`;

/** Sheets as the presses lead to them: `[sheet, button, ...sheets that open from it]`. */
const TABS = {
  Home: [['entry', 'Add deposit']],
  Wallet: [
    ['entry', 'Hotel'],
    ['report', 'Report'],
  ],
  Dates: [
    ['date', 'Add date'],
    [
      'dateDetail',
      DATE,
      ['dateLinks', 'Link expenses'],
      ['dateMemory', 'Add a memory'],
      ['dateMove', 'Move to another day'],
    ],
    ['dateOptions', 'Calendar options', ['dateImport', 'Import an .ics file']],
  ],
  Health: [
    ['log', 'Edit today’s log'],
    ['cycleMethod', 'How this is estimated'],
    ['cycleHistory', 'Cycle history'],
    ['period', 'Mark a past period'],
    ['doctorSummary', 'Summary for a doctor'],
    ['healthSharing', 'What I share'],
    ['cyclePause', 'Pause predictions'],
    ['healthImport', 'Import from another app'],
  ],
  Settings: [
    ['displayName', 'Display name'],
    ['zone', 'Time zone'],
    ['categories', 'Categories', ['category', 'Add category']],
    ['upcomingReminders', 'Upcoming reminders'],
    ['password', 'Change password'],
    ['confirm', 'Sign out other devices'],
    ['unlink', 'Unlink couple'],
    ['deleteAccount', 'Delete account'],
  ],
};
const PAST_DATES = [['dateReview', 'Year in review']];
const LINK = [['ownAccount', 'My account']];
const FIRST_HEALTH = [['pastStarts', 'Add past starts']];
// A browser's server is the one that its page came from.
const PHONES_ONLY = [['server']];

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

async function visit(phone, sheets, depth = 0) {
  const dialog = phone.page.getByRole('dialog', { includeHidden: true }).nth(depth);
  const within = depth > 0 ? phone.page.getByRole('dialog') : phone.page;
  for (const [, name, ...further] of sheets) {
    await within.getByRole('button', { name }).last().click();
    await dialog.getByRole('heading').first().waitFor();
    await check(phone);
    await visit(phone, further, depth + 1);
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
  return { a, b };
}

test('no registered sheet is left out here', () => {
  const namesIn = (sheets) => sheets.flatMap(([name, , ...further]) => [name, ...namesIn(further)]);
  const all = [...Object.values(TABS), PAST_DATES, LINK, FIRST_HEALTH, PHONES_ONLY].flat();
  assert.deepEqual(new Set(namesIn(all)), new Set(Object.keys(SHEETS)));
});

test('the tracker’s tabs and their sheets', async (t) => {
  const phone = await world.openPhone(t, { user: (await coupleOfMarkup()).a });
  await phone.sees(`Hi, ${MARKUP}`);
  for (const [tab, sheets] of Object.entries(TABS)) {
    await phone.openTab(tab);
    await check(phone);
    await visit(phone, sheets);
  }
  await phone.openTab('Dates');
  for (const name of ['Agenda', 'Ideas', 'Past dates']) {
    await phone.page.getByRole('radio', { name }).click();
    await check(phone);
  }
  await visit(phone, PAST_DATES);
});

test('the supporting partner’s Home and Health', async (t) => {
  const phone = await world.openPhone(t, { user: (await coupleOfMarkup()).b });
  await phone.sees('¥24,800');
  await check(phone);
  await phone.openTab('Health');
  await check(phone);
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
  await visit(phone, LINK);
  await press('My health log');
  await check(phone);
  await visit(phone, FIRST_HEALTH);
});
