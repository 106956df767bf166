/** Every registered sheet renders under the phone presets. */
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { addDays } from '@couple-wallet/core/days';
import { dayIn } from '@couple-wallet/core/zones';
import { screen } from '@testing-library/react-native';
import { AKI, renderSheet } from '@/testing/renderScreen';
import { SHEETS } from './sheets';
import { CATEGORIES, FOOD } from './wallet/testing/categories';

const today = dayIn(Date.now(), 'Asia/Tokyo');
const id = 'e0000000-0000-4000-8000-000000000000';

const records = {
  categories: CATEGORIES,
  events: [{ id, title: 'Aquarium', startDay: today, endDay: today }],
  expenses: [{ amount: 5200, on: today, payerId: AKI.id, categoryId: FOOD, dateEventId: id }],
  logs: [-66, -38, -10].map((days) => ({ day: addDays(today, days), periodFlag: 'start' })),
};

// Each folder's `testing/sheetProps.js` gives its sheets' props, and may export further `records`.
const folders = readdirSync(__dirname)
  .map((folder) => path.join(__dirname, folder, 'testing/sheetProps.js'))
  .filter(existsSync)
  .map((file) => require(file));

const PROPS = Object.assign({}, ...folders.map((folder) => folder.default({ id, today })));
for (const folder of folders) {
  for (const [kind, more] of Object.entries(folder.records?.({ id, today }) ?? {})) {
    records[kind] = [...(records[kind] ?? []), ...more];
  }
}

test.each(Object.keys(SHEETS))('the sheet %s opens', async (name) => {
  await renderSheet(name, PROPS[name], { records });
  expect(await screen.findByRole('button', { name: 'Close' })).toBeOnTheScreen();
});
