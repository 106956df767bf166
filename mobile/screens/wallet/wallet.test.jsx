import { addMonths, monthOf } from '@couple-wallet/core/days';
import { occurrenceId } from '@couple-wallet/core/records/ids';
import { dayIn } from '@couple-wallet/core/zones';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readRecord, readRecords } from '@/hooks/records';
import { AKI, BEN, renderScreen, renderSheet } from '@/testing/renderScreen';
import HomeMoney from './home/HomeMoney';
import { CATEGORIES, FOOD, TRANSPORT } from './testing/categories';
import WalletScreen from './WalletScreen';

const today = dayIn(Date.now(), 'Asia/Tokyo');
const month = monthOf(today);
const spend = (categoryId, amount, more) => ({
  categoryId,
  amount,
  on: today,
  payerId: AKI.id,
  ...more,
});
const press = (name, role = 'button') => fireEvent.press(screen.getByRole(role, { name }));

test('Wallet lists the month, and draws only the first rows of a long one', async () => {
  const expenses = Array.from({ length: 200 }, () => spend(FOOD, 100));
  await renderScreen(<WalletScreen />, { records: { categories: CATEGORIES, expenses } });
  expect(screen.getByText('-¥20,000')).toBeOnTheScreen();
  expect(screen.getAllByText('Food').length).toBeLessThan(30);
  await press('Previous month');
  expect(screen.getByText('No records this month.')).toBeOnTheScreen();
});

test('default categories are translated, and renamed ones are not', async () => {
  const categories = CATEGORIES.map((c) => (c.id === TRANSPORT ? { ...c, name: 'Trains' } : c));
  const expenses = [spend(FOOD, 100), spend(TRANSPORT, 200)];
  await renderScreen(<WalletScreen />, { language: 'ja', records: { categories, expenses } });
  expect(screen.getByText('食費')).toBeOnTheScreen();
  expect(screen.getByText('Trains')).toBeOnTheScreen();
});

test('a usual expense is an amount, a category and Save', async () => {
  await renderSheet('entry', { kind: 'expenses' }, { records: { categories: CATEGORIES } });
  await fireEvent.changeText(screen.getByLabelText('Amount'), '４，５００円');
  await press('Food', 'radio');
  await press('Save');
  await waitFor(() => expect(readRecords('expenses')).toMatchObject([spend(FOOD, 4500)]));
});

test("an expense on a repeat's day links to that one occurrence", async () => {
  const id = 'e0000000-0000-4000-8000-000000000000';
  const events = [
    { id, title: 'Walk', startDay: '2020-01-01', endDay: '2020-01-01', repeat: 'FREQ=DAILY' },
  ];
  const draft = { amount: 300, categoryId: FOOD };
  await renderSheet(
    'entry',
    { kind: 'expenses', draft },
    { records: { categories: CATEGORIES, events } },
  );
  await press('Link to “Walk”', 'checkbox');
  await press('Save');
  const dateEventId = occurrenceId(id, today);
  await waitFor(() => expect(readRecords('expenses')).toMatchObject([{ dateEventId }]));
  expect(readRecord('events', dateEventId)).toMatchObject({ occurrenceDay: today });
});

test("the report's table and charts speak their figures", async () => {
  const records = {
    categories: CATEGORIES,
    expenses: [
      spend(FOOD, 6000),
      spend(TRANSPORT, 4000),
      spend(FOOD, 7000, { on: `${addMonths(month, -1)}-01` }),
    ],
    deposits: [{ amount: 30_000, on: today, payerId: BEN.id }],
  };
  await renderSheet('report', { month }, { records });
  for (const spoken of [
    'Food, ¥6,000, 60%, -¥1,000 on the month before',
    'Food 60%; Transport 40%',
    'Aki ¥0; Ben ¥30,000',
    /¥7,000; \w+ \d+ ¥10,000$/,
  ]) {
    expect(screen.getByLabelText(spoken)).toBeOnTheScreen();
  }
});

test('a recent shop sets the note and its category, and the amount may be a sum', async () => {
  const expenses = [spend(TRANSPORT, 500, { note: 'Taxi' })];
  await renderSheet(
    'entry',
    { kind: 'expenses' },
    { records: { categories: CATEGORIES, expenses } },
  );
  await fireEvent.changeText(screen.getByLabelText('Amount'), '1280+450');
  await press('Taxi', 'checkbox');
  await press('Save');
  await waitFor(() =>
    expect(readRecords('expenses')).toContainEqual(
      expect.objectContaining(spend(TRANSPORT, 1730, { note: 'Taxi' })),
    ),
  );
});

test('a past first day asks, and starting later posts nothing', async () => {
  const draft = { amount: 900, categoryId: FOOD, firstOn: `${addMonths(month, -2)}-01` };
  await renderSheet('recurring', { draft }, { records: { categories: CATEGORIES } });
  await press('Save');
  await fireEvent.press(await screen.findByRole('button', { name: /^Start on / }));
  await waitFor(() => expect(readRecords('recurring')).toHaveLength(1));
  expect(readRecords('expenses').filter(({ on }) => on < today)).toEqual([]);
});

test('Home posts a recurring entry that is due, with no server', async () => {
  const { on, ...fields } = spend(FOOD, 900, { ownPocket: true, purpose: 'spending' });
  const recurring = [{ ...fields, kind: 'expenses', firstOn: on, repeat: 'FREQ=MONTHLY' }];
  await renderScreen(<HomeMoney />, { records: { categories: CATEGORIES, recurring } });
  expect(await screen.findByText('The wallet owes Aki ¥900')).toBeOnTheScreen();
});

test('an entry of the 31st repeats on the last day of each month', async () => {
  const id = '7b1f3c52-0a4e-4d0b-9a57-3f6c1e2d8a90';
  const expenses = [spend(FOOD, 900, { id, on: '2026-01-31' })];
  await renderSheet('entry', { id }, { records: { categories: CATEGORIES, expenses } });
  await press('Repeat');
  await screen.findByText('Add recurring entry');
  await fireEvent.press(screen.getAllByRole('button', { name: 'Save' }).at(-1));
  await waitFor(() => expect(readRecords('recurring')[0]?.repeat).toContain('BYMONTHDAY=-1'));
});
