/** The icon's shortcuts, against a stand-in for the native module behind expo-quick-actions. */
import { act, screen } from '@testing-library/react-native';
import { AS_BEN, renderScreen } from '@/testing/renderScreen';
import { useShortcuts } from './shortcuts';

const listeners = new Set();
const native = {
  initial: { id: 'expense' },
  setItems: jest.fn(async () => {}),
  addListener(event, listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};
globalThis.expo.modules.ExpoQuickActions = native;
jest.mock('@/services/shortcuts', () => ({
  // Loaded late, since the library reads the native module as it loads.
  setShortcuts: (items) => jest.requireActual('@/services/shortcuts').setShortcuts(items),
  watchShortcuts: (call) => jest.requireActual('@/services/shortcuts').watchShortcuts(call),
}));

function Shortcuts() {
  useShortcuts();
  return null;
}

const offered = () => native.setItems.mock.lastCall[0].map(({ title }) => title);

test('the shortcut that starts the app opens its form once, and later ones open theirs', async () => {
  const first = await renderScreen(<Shortcuts />);
  expect(await screen.findByLabelText('Amount')).toBeOnTheScreen();
  expect(offered()).toEqual(['Add expense', 'Log today']);
  await first.unmount();
  expect(offered()).toEqual([]);

  await renderScreen(<Shortcuts />);
  expect(screen.queryByLabelText('Amount')).toBeNull();
  await act(async () => listeners.forEach((listener) => listener({ id: 'log' })));
  expect(await screen.findByLabelText('Basal temperature')).toBeOnTheScreen();
});

test('the partner who keeps no log is offered only an expense, in their language', async () => {
  await renderScreen(<Shortcuts />, { me: AS_BEN, language: 'ja' });
  expect(offered()).toEqual([expect.stringContaining('支出')]);
});
