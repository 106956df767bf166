/** The Dates tab as a person uses it. */

/** Noon in Tokyo on Thursday, May 6, which is the evening of the 5th in Los Angeles. */
export const NOW = '2027-05-06T03:00:00Z';

/** Opens a phone, on Home unless `tab` is given, and adds the steps that tests of dates share. */
export async function openDates(world, t, { tab = 'Dates', ...options }) {
  const phone = await world.openPhone(t, options);
  const { page } = phone;
  if (tab) await phone.openTab(tab);
  const exactly = (name) => ({ name, exact: typeof name === 'string' });
  const sheet = (name) => page.getByRole('dialog', exactly(name));
  const press = (name) => page.getByRole('button', exactly(name)).last().click();
  const cell = (day) => page.getByTestId(`day-${day}`).filter({ visible: true }).last();
  /** Presses a button in a sheet, and waits until that sheet has gone. */
  async function leave(name, button) {
    await sheet(name).getByRole('button', exactly(button)).click();
    await sheet(name).waitFor({ state: 'detached' });
  }
  return {
    ...phone,
    sheet,
    press,
    cell,
    leave,
    type: (label, text) => page.getByLabel(label, { exact: true }).last().fill(text),
    show: (view) => page.getByRole('radio', exactly(view)).click(),
    /** Waits until a day's cell is spoken with these words after its name. */
    daySays: (day, words) =>
      cell(day)
        .and(page.getByLabel(new RegExp(`${day.slice(0, 4)}${words && `, ${words}`}$`)))
        .waitFor(),
    async openDate(day, title) {
      await cell(day).click();
      await press(new RegExp(`^${title}`));
      await page.getByRole('button', exactly('Edit')).waitFor();
    },
  };
}
