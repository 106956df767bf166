/** The Dates tab, its sheets and its cards, as on a phone with no network. */
import { addDays, dateToDay } from '@couple-wallet/core/days';
import { occurrenceId } from '@couple-wallet/core/records/ids';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { readRecord, readRecords } from '@/hooks/records';
import { deleteRecord, saveRecord } from '@/hooks/writes';
import { getText } from '@/locales';
import { AKI, COUPLE_ID, renderScreen, renderSheet } from '@/testing/renderScreen';
import { CATEGORIES, FOOD } from '../wallet/testing/categories';
import DatesScreen from './DatesScreen';
import HomeDates from './HomeDates';
import HomeMemories from './HomeMemories';
import { ordinal } from './wording';

const ID = 'e0000000-0000-4000-8000-000000000000';
const today = dateToDay(new Date());
const allDay = (title, days, more) => {
  const day = addDays(today, days);
  return { title, startDay: day, endDay: day, ...more };
};
const press = (name, role = 'button') => fireEvent.press(screen.getByRole(role, { name }));
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

test('the tab shows today, and draws only the first rows of a long history', async () => {
  const past = Array.from({ length: 300 }, (_, back) => allDay('Walk', -1 - back));
  const events = [allDay('Picnic', 0), { title: 'Pottery' }, ...past];
  await renderScreen(<DatesScreen />, { records: { events } });
  await press(/1 plan/);
  expect(screen.getByText('Picnic')).toBeOnTheScreen();
  await press('Past dates', 'radio');
  expect(screen.getAllByText('Walk').length).toBeLessThan(20);
  await press('Ideas', 'radio');
  expect(screen.getByText('Pottery')).toBeOnTheScreen();
});

test('Home finds the next date of an old repeat, and counts the days together', async () => {
  const events = [allDay('Run', 2 - 7 * 520, { repeat: 'FREQ=WEEKLY' })];
  const settings = [{ id: COUPLE_ID, togetherSince: addDays(today, -1000) }];
  const cards = [<HomeDates key="next" />, <HomeMemories key="back" />];
  await renderScreen(cards, { language: 'ja', records: { events, settings } });
  expect(screen.getByText('あと2日')).toBeOnTheScreen();
  expect(screen.getByText('付き合って1,000日')).toBeOnTheScreen();
});

test('a new date needs a title, and keeps what was typed until it has one', async () => {
  await renderSheet('date', { draft: { startDay: today } });
  for (const extra of ['Repeat', 'Budget', 'Checklist', 'Emoji']) await press(extra);
  await type('Place', 'Ueno');
  await press('Save');
  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
  await type('Title', 'Zoo');
  await press('Save');
  const saved = { ...allDay('Zoo', 0), place: 'Ueno', repeat: expect.stringMatching(/WEEKLY/) };
  await waitFor(() => expect(readRecords('events')).toMatchObject([saved]));
});

test("an edit keeps the partner's change made meanwhile, and outlives their delete", async () => {
  await renderSheet('date', { id: ID }, { records: { events: [allDay('Zoo', 3, { id: ID })] } });
  await act(async () => {
    await saveRecord('events', ID, { memo: 'Bring a hat' });
    await deleteRecord('events', ID);
  });
  await type('Title', 'Pandas');
  await press('Save');
  await waitFor(() =>
    expect(readRecord('events', ID)).toMatchObject({ title: 'Pandas', memo: 'Bring a hat' }),
  );
});

test('the detail totals the expenses against the budget, and cancels one occurrence', async () => {
  const expenses = [3000, 2200].map((amount) => ({
    ...{ amount, on: today, categoryId: FOOD, payerId: AKI.id },
    dateEventId: ID,
  }));
  const events = [allDay('Zoo', 0, { id: ID, budget: 5000, repeat: 'FREQ=WEEKLY' })];
  await renderSheet(
    'dateDetail',
    { id: ID },
    { records: { categories: CATEGORIES, events, expenses } },
  );
  expect(screen.getByText('¥200 over the ¥5,000 budget')).toBeOnTheScreen();
  await press(/Mark as cancelled/);
  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  expect(readRecord('events', occurrenceId(ID, today)).cancelled).toBe(true);
  expect(readRecord('events', ID).cancelled).toBe(false);
});

test('"Link expenses" lists those dated between now and a date half a year ahead', async () => {
  const expenses = [
    {
      amount: 900,
      on: addDays(today, 100),
      note: 'Deposit for the inn',
      categoryId: FOOD,
      payerId: AKI.id,
    },
  ];
  const records = { categories: CATEGORIES, events: [allDay('Kyoto', 200, { id: ID })], expenses };
  await renderSheet('dateLinks', { id: ID }, { records });
  expect(screen.getByText(/Deposit for the inn/)).toBeOnTheScreen();
});

test('the month marks the remaining days of a period under way', async () => {
  const logs = [{ userId: AKI.id, day: today, periodFlag: 'start' }];
  await renderScreen(<DatesScreen />, { records: { logs } });
  const markOn = (days) => screen.queryByTestId(`day-${addDays(today, days)}`);
  if (!markOn(1)) await press('Next month');
  expect(markOn(1)).toHaveAccessibleName(/estimated period/);
});

test('a web address in a memo opens when it is tapped', async () => {
  const events = [allDay('Zoo', 3, { id: ID, memo: 'See https://example.com/map' })];
  await renderSheet('dateDetail', { id: ID }, { records: { events } });
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await press('https://example.com/map', 'link');
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/map');
});

test('a memory that was refused for a date that is gone can be saved as a new date', async () => {
  await renderSheet('date', { id: ID, draft: { memory: 'Pandas' }, fallback: allDay('Zoo', -1) });
  await press('Save');
  await waitFor(() =>
    expect(readRecords('events')).toMatchObject([allDay('Zoo', -1, { memory: 'Pandas' })]),
  );
});

test.each([
  ['dateLinks', '0 chosen · ¥0'],
  ['dateMemory', 'How was “Zoo”?'],
  ['dateMove', 'Pick a day'],
  ['dateOptions', 'Together since'],
  ['dateReview', '1 date'],
])('the sheet %s renders', async (name, words) => {
  await renderSheet(name, { id: ID }, { records: { events: [allDay('Zoo', -1, { id: ID })] } });
  expect(screen.getByText(words)).toBeOnTheScreen();
});

test('ordinals follow English, teens included', () => {
  const words = [1, 2, 3, 4, 11, 12, 13, 21, 30].map((number) => ordinal(number, getText('en')));
  expect(words.join(' ')).toBe('1st 2nd 3rd 4th 11th 12th 13th 21st 30th');
});
