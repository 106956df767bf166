/** What the top of the page says in each state of sync. */
import { act, screen } from '@testing-library/react-native';
import { appStore } from '@/store';
import { renderScreen } from '@/testing/renderScreen';
import { Banners } from './Banners';

async function showWith(state) {
  await renderScreen(<Banners />);
  await act(async () => appStore.state.setState(state));
}

test('trouble on the server is named under the offline banner', async () => {
  await showWith({ trouble: 'disk_full' });
  expect(screen.getByText('Offline – changes will sync.')).toBeOnTheScreen();
  expect(screen.getByText(/server’s disk is full/)).toBeOnTheScreen();
});

test('a device with no room says so', async () => {
  await showWith({ storageFailed: true });
  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
});

test('the first download shows how far it is', async () => {
  await showWith({ download: { done: 2000, total: 8000 } });
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 25 });
});

test.each([
  ['sync_fault', /ran into a fault/],
  ['server_too_old', /older than this app/],
])('%s is told apart from an outage', async (trouble, words) => {
  await showWith({ trouble });
  expect(screen.getByText(words)).toBeOnTheScreen();
  expect(screen.queryByText('Offline – changes will sync.')).toBeNull();
});

test('a newer server asks for the app to be updated', async () => {
  await showWith({ serverFormat: 3 });
  expect(screen.getByText(/Update this app/)).toBeOnTheScreen();
});
