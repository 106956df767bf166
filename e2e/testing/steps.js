/** What a person does on a phone, by the names that they see. A string must match whole. */

export const control = ({ page }, role, name) => page.getByRole(role, { name, exact: true });

// A sheet comes after the page under it, so its controls are the last of their name.
const topmost = (phone, role, name) => control(phone, role, name).last();

export const press = (phone, name) => topmost(phone, 'button', name).click();

export const choose = (phone, name, role = 'radio') => topmost(phone, role, name).click();

export const field = ({ page }, label) => page.getByLabel(label, { exact: true }).last();

export const type = (phone, label, text) => field(phone, label).fill(text);

export const pick = (phone, label, option) =>
  topmost(phone, 'combobox', label).selectOption({ label: option });

/** A day of each calendar that is showing. */
export const dayCell = ({ page }, day) => page.getByTestId(`day-${day}`).filter({ visible: true });

// Only colours differ between the schemes.
const COLOR_RULES = ['color-contrast', 'link-in-text-block'];

/** Checks what is showing with axe-core: its colours in the dark scheme, then all of it in light. */
export async function checkBothSchemes({ page, checkAccess }) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await checkAccess(colorScheme === 'dark' ? COLOR_RULES : undefined);
  }
}

/** All that the browser has stored, as text. */
export const storedText = async ({ context }) =>
  JSON.stringify(await context.storageState({ indexedDB: true }));

/** Waits until every sheet has slid away. */
export const sheetsGone = ({ page }) =>
  page.getByRole('dialog', { includeHidden: true }).first().waitFor({ state: 'detached' });

/** Adds an expense from Home, or a deposit if it has no category. */
export async function addEntry(phone, amount, category) {
  await press(phone, category ? 'Add expense' : 'Add deposit');
  await type(phone, 'Amount', amount);
  if (category) await choose(phone, category);
  await press(phone, 'Save');
  await sheetsGone(phone);
}

/** The report's table as rows of text, without its headings. */
export async function reportRows({ page }) {
  const rows = page.getByRole('row').filter({ has: page.getByRole('cell') });
  await rows.first().waitFor();
  return Promise.all((await rows.all()).map((row) => row.getByRole('cell').allTextContents()));
}

/** The text of each reminder that Settings lists first. The list is closed again. */
export async function upcomingReminders(phone) {
  await phone.openTab('Settings');
  await press(phone, 'Upcoming reminders');
  const items = phone.page.getByRole('listitem');
  await items.first().waitFor();
  const texts = await items.allInnerTexts();
  await press(phone, 'Close');
  await sheetsGone(phone);
  // Icons are characters of a private range.
  return texts.map((text) => text.replace(/[\s\ue000-\uf8ff]+/g, ' ').trim());
}
