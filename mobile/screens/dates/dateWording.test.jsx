/** What a date's row, form and page say. */
import { addDays, dateToDay } from '@couple-wallet/core/days';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readRecord } from '@/hooks/records';
import { getText } from '@/locales';
import { AKI, renderSheet } from '@/testing/renderScreen';
import { whenText } from './wording';

const ID = 'e0000000-0000-4000-8000-000000000000';
const today = dateToDay(new Date());
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('a range in Japanese names its month once', () => {
  const view = { today: '2027-03-01', zone: 'Asia/Tokyo' };
  const until = (endDay) => whenText({ startDay: '2027-03-20', endDay }, view, getText('ja'));
  expect(until('2027-03-22')).toBe('3月20日(土)〜22日\u2060(月)');
  expect(until('2027-04-01')).toBe('3月20日(土)〜4月1日(木)');
});

test('the form offers a clear weekend for a single date, and not for a repeat', async () => {
  const logs = [{ userId: AKI.id, day: addDays(today, -20), periodFlag: 'start' }];
  await renderSheet('date', { draft: { startDay: addDays(today, 8) } }, { records: { logs } });
  expect(screen.getByText('Move to that weekend')).toBeOnTheScreen();
  await press(/Repeat/);
  expect(screen.getByText(/may fall in the estimated period/)).toBeOnTheScreen();
  expect(screen.queryByText('Move to that weekend')).toBeNull();
});

test('cancelling a date says so, and can be undone', async () => {
  const events = [{ id: ID, title: 'Zoo', startDay: today, endDay: today }];
  await renderSheet('dateDetail', { id: ID }, { records: { events } });
  await press(/Mark as cancelled/);
  expect(await screen.findByText('“Zoo” cancelled')).toBeOnTheScreen();
  await press('Undo');
  await waitFor(() => expect(readRecord('events', ID).cancelled).toBe(false));
});
