/** What a person does on a phone, by the names that they see. A string must match whole. */

// A sheet comes after the page under it, so its controls are the last of their name.
const control = ({ page }, role, name) => page.getByRole(role, { name, exact: true }).last();

export const press = (phone, name) => control(phone, 'button', name).click();

export const choose = (phone, name, role = 'radio') => control(phone, role, name).click();

export const field = ({ page }, label) => page.getByLabel(label, { exact: true }).last();

export const type = (phone, label, text) => field(phone, label).fill(text);

export const pick = (phone, label, option) =>
  control(phone, 'combobox', label).selectOption({ label: option });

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
