/** The Dates tab as a person uses it. */
import { control, dayCell, press, type } from '../../testing/steps.js';

/** Noon in Tokyo on Thursday, May 6, which is the evening of the 5th in Los Angeles. */
export const NOW = '2027-05-06T03:00:00Z';

/** Opens a phone, on Home unless `tab` is given, and adds the steps that tests of dates share. */
export async function openDates(world, t, { tab = 'Dates', ...options }) {
  const phone = await world.openPhone(t, options);
  const { page } = phone;
  if (tab) await phone.openTab(tab);
  const sheet = (name) => control(phone, 'dialog', name);
  const cell = (day) => dayCell(phone, day).last();
  /** Presses a button in a sheet, and waits until that sheet has gone. */
  async function leave(name, button) {
    await sheet(name).getByRole('button', { name: button, exact: true }).click();
    await sheet(name).waitFor({ state: 'detached' });
  }
  return {
    ...phone,
    sheet,
    press: (name) => press(phone, name),
    cell,
    leave,
    type: (label, text) => type(phone, label, text),
    show: (view) => control(phone, 'radio', view).click(),
    /** Waits until a day's cell is spoken with these words after its name. */
    daySays: (day, words) =>
      cell(day)
        .and(page.getByLabel(new RegExp(`${day.slice(0, 4)}${words && `, ${words}`}$`)))
        .waitFor(),
    async openDate(day, title) {
      await cell(day).click();
      await press(phone, new RegExp(`^${title}`));
      await control(phone, 'button', 'Edit').waitFor();
    },
  };
}
