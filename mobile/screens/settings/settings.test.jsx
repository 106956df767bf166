import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { readPreferences, readRecord } from '@/hooks/records';
import { NO_REMINDERS, showReminders } from '@/store/reminders';
import { AS_BEN, renderScreen, renderSheet } from '@/testing/renderScreen';
import { CATEGORIES, FOOD } from '../wallet/testing/categories';
import SettingsScreen from './SettingsScreen';

const records = { categories: CATEGORIES };
const press = (name, role = 'button') => fireEvent.press(screen.getByRole(role, { name }));

afterEach(() => act(async () => showReminders(NO_REMINDERS)));

test("the tracker's partner cannot take the role, and gets the period notice", async () => {
  await renderScreen(<SettingsScreen />, { me: AS_BEN });
  expect(screen.queryByRole('switch', { name: 'I track my cycle' })).toBeNull();
  expect(screen.queryByRole('switch', { name: 'Morning prompt' })).toBeNull();
  await press('Period notice', 'switch');
  await waitFor(() => expect(readPreferences().periodNotice).toBe(false));
});

test("with permission denied, a banner leads to the system's settings", async () => {
  await renderScreen(<SettingsScreen />);
  expect(screen.queryByText('Notifications are turned off')).toBeNull();
  await act(async () => showReminders({ permission: 'denied' }));
  await press('Open system settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a default category stays translated when only its icon is changed', async () => {
  await renderSheet('category', { id: FOOD }, { records, language: 'ja' });
  expect(screen.getByLabelText('名前')).toHaveDisplayValue('食費');
  await press('ギフト', 'radio');
  await press('保存');
  await waitFor(() =>
    expect(readRecord('categories', FOOD)).toMatchObject({ name: 'food', icon: 'gift' }),
  );
});

test.each([
  ['categories', {}, 'Daily goods'],
  ['displayName', {}, 'Name'],
  ['zone', { value: 'America/Los_Angeles' }, 'Los Angeles'],
  ['password', {}, 'Current password'],
  ['unlink', {}, 'You and Ben both lose the shared wallet and dates at once.'],
  ['deleteAccount', {}, 'Export my data first'],
])('the %s sheet renders', async (name, props, text) => {
  await renderSheet(name, props, { records });
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('upcoming reminders are listed with their times', async () => {
  const notice = { id: 'a', kind: 'periodNotice', day: '2027-03-23', time: '09:00', title: 'Soon' };
  showReminders({ permission: 'granted', upcoming: [notice] });
  await renderSheet('upcomingReminders');
  expect(screen.getByText(/Tue, Mar 23 · 9:00\sAM/)).toBeOnTheScreen();
});
