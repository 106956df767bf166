/** Hasty fingers, a partner in the way, and a narrow screen. */
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { choose, control, field, press, sheetsGone, type } from '../testing/steps.js';
import { startWorld } from '../testing/world.js';

const TODAY = '2027-03-28';

let world;
before(async () => (world = await startWorld({ now: `${TODAY}T03:00:00Z` })));
after(() => world.close());

async function doubleTap({ page }, target) {
  await target.hover();
  const { x, y, width, height } = await target.boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.waitForTimeout(120);
  await page.mouse.click(x + width / 2, y + height / 2);
}

async function fillExpense(phone, amount, category = 'Food') {
  await press(phone, 'Add a record');
  await type(phone, 'Amount', amount);
  await choose(phone, category);
}

const overlap = (a, b) =>
  a.x < b.x + b.width - 1 &&
  b.x < a.x + a.width - 1 &&
  a.y < b.y + b.height - 1 &&
  b.y < a.y + a.height - 1;

test('Enter twice and a double-tapped Save each add one, and two deletes can both be undone', async (t) => {
  const { a } = await world.linkCouple();
  const phone = await world.openPhone(t, { user: a });
  await phone.openTab('Wallet');
  await fillExpense(phone, '700');
  await field(phone, 'Amount').press('Enter');
  await phone.page.waitForTimeout(50);
  await phone.page.keyboard.press('Enter');
  await sheetsGone(phone);
  await fillExpense(phone, '50');
  await doubleTap(phone, control(phone, 'button', 'Save'));
  await sheetsGone(phone);
  await phone.sees('-¥750');
  assert.equal(await control(phone, 'tab', 'Wallet').getAttribute('aria-selected'), 'true');

  await press(phone, /¥700/);
  await press(phone, 'Delete');
  await sheetsGone(phone);
  await press(phone, /¥50/);
  const toast = await phone.page.getByText('Expense of ¥700 deleted').boundingBox();
  for (const part of [
    control(phone, 'heading', 'Edit expense'),
    control(phone, 'button', 'Close'),
  ]) {
    await part.hover();
    assert.ok(!overlap(toast, await part.boundingBox()));
  }
  await press(phone, 'Delete');
  await phone.sees('Expense of ¥50 deleted');
  await press(phone, 'Undo');
  await phone.sees('-¥50');
  await press(phone, 'Undo');
  await phone.sees('-¥750');
});

test('a double-tapped Archive archives one, with Undo; a deleted category asks for another', async (t) => {
  const { a, b, categories } = await world.linkCouple();
  const phone = await world.openPhone(t, { user: a });
  await phone.openTab('Settings');
  await press(phone, 'Categories');
  await doubleTap(phone, control(phone, 'button', 'Archive Food'));
  await phone.sees('Food archived');
  assert.equal(await control(phone, 'button', /^Restore/).count(), 1);
  await press(phone, 'Undo');
  await control(phone, 'button', 'Archive Food').waitFor();
  await press(phone, 'Add category');
  await type(phone, 'Name', '食費');
  await press(phone, 'Save');
  await phone.sees('There is already a category with this name.');

  await phone.page.reload();
  await phone.openTab('Wallet');
  await fillExpense(phone, '900', 'Transport');
  await b.delete(`/categories/${categories.transport}`);
  await phone.sees('That category was deleted. Choose again.');
  await press(phone, 'Save');
  await phone.sees('Check the marked fields.');
  await choose(phone, 'Food');
  await press(phone, 'Save');
  await phone.sees('-¥900');
});

test('an entry saved far down another month, or with the list scrolled, is brought into view', async (t) => {
  const { a, categories } = await world.linkCouple();
  const days = ['02', '03'].flatMap((month) =>
    Array.from(
      { length: 75 },
      (_, index) => `2027-${month}-${String(3 + (index % 25)).padStart(2, '0')}`,
    ),
  );
  const fields = { amount: 100, categoryId: categories.food };
  await world.seed(
    a,
    days.map((on) => ({ kind: 'expenses', fields: { ...fields, on } })),
  );
  const phone = await world.openPhone(t, { user: a });
  await phone.openTab('Wallet');
  for (const [amount, day] of [
    ['771', '2027-02-05'],
    ['772', TODAY],
    ['773', '2027-03-01'],
  ]) {
    await fillExpense(phone, amount);
    await type(phone, 'Day', day);
    await press(phone, 'Save');
    await sheetsGone(phone);
    const row = await control(phone, 'button', new RegExp(`¥${amount}`)).elementHandle();
    await phone.page.waitForFunction((element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
    }, row);
  }
});

test('the report at 320 points lines up long names and six digits, in 14 different colours', async (t) => {
  const { a } = await world.linkCouple();
  for (let index = 0; index < 14; index += 1) {
    const name = `${index % 2 ? 'Wwwwwwwwwwwwwwwwww' : '結婚式と新婚旅行のための積み立て資金'}${index}`;
    const { id: categoryId } = await a.post('/categories', { name, sortOrder: 6 + index });
    await a.post('/expenses', { categoryId, on: TODAY, amount: 200_000 - index * 9000 });
    await a.post('/expenses', { categoryId, on: '2027-02-01', amount: 1 + (index % 2) * 900_000 });
  }
  const phone = await world.openPhone(t, { user: a, viewport: { width: 320, height: 640 } });
  const { page } = phone;
  await phone.openTab('Wallet');
  await press(phone, 'Report');
  const rows = page.getByRole('row').filter({ has: page.getByRole('cell') });
  await rows.nth(13).waitFor();
  const cells = await rows.evaluateAll((all) =>
    all.map((row) =>
      [...row.querySelectorAll('[role=cell]')].map((cell) => ({
        ...cell.getBoundingClientRect().toJSON(),
        spills: cell.scrollWidth > cell.clientWidth,
      })),
    ),
  );
  for (const [name, ...figures] of cells) {
    assert.ok([name, ...figures].every(({ spills, right }) => !spills && right <= 320));
    assert.ok(figures.every((figure) => !overlap(name, figure) && figure.height < 25));
    assert.deepEqual(
      figures.map(({ right }) => right),
      cells[0].slice(1).map(({ right }) => right),
    );
  }
  const slices = page.getByLabel(/0 \d+%; /).locator('path[fill]:not([fill=none])');
  const fills = await slices.evaluateAll((all) => all.map((slice) => slice.getAttribute('fill')));
  assert.equal(new Set(fills).size, 14);

  await rows.first().click();
  await phone.sees('1 entry');
});
