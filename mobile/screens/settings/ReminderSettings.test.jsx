/** The reminders' screens, from the phone's native answers up. */
import { installPhone, newPhone } from '@/services/reminders/testing/phoneSystem';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking, Platform } from 'react-native';
import { refreshReminders } from '@/hooks/reminders/scheduling';
import { defineRefresh } from '@/services/reminders/backgroundRefresh';
import { renderScreen, renderSheet } from '@/testing/renderScreen';
import { PermissionBanner, ReminderSettings } from './ReminderSettings';

jest.mock('@/services/api', () => ({ request: jest.fn(async () => ({})) }));

const refresh = () => act(() => refreshReminders());
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

defineRefresh(async () => {});
beforeEach(() => (AppState.currentState = 'active'));

test("a refusal shows the banner, and allowing notices in the system's settings ends it", async () => {
  const phone = installPhone(newPhone({ answer: 'denied' }));
  await renderScreen(<PermissionBanner />);
  await refresh();
  Linking.openSettings.mockImplementationOnce(async () => (phone.permission = 'granted'));
  await press('Open system settings');
  await refresh();
  expect(screen.queryByText('Notifications are turned off')).toBeNull();
  expect(phone.alarms.size).toBe(60);
});

test('only Android offers exact times, until they are allowed', async () => {
  installPhone(newPhone({ exact: false }));
  await renderScreen(<ReminderSettings />);
  await refresh();
  if (Platform.OS === 'android') await press('Allow exact times');
  await waitFor(() => expect(screen.queryByText('Reminders may come late')).toBeNull());
});

test("a tracker's upcoming list has one row of prompts, and a date three months off", async () => {
  installPhone(newPhone());
  const startDay = new Date(Date.now() + 95 * 86_400_000).toISOString().slice(0, 10);
  const events = [{ title: 'Hakone', startDay, endDay: startDay }];
  await renderSheet('upcomingReminders', {}, { records: { events } });
  await refresh();
  expect(screen.getAllByText('How are you today?')).toHaveLength(1);
  expect(screen.getByText('Coming up: Hakone')).toBeOnTheScreen();
});
