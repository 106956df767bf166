/** The whole app under the phone presets: which screen shows for whom, and the tabs. */
import { dayIn } from '@couple-wallet/core/zones';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { goToTab } from '@/hooks/navigation';
import { holdRecoveryCode } from '@/hooks/recoveryCode';
import { SHEET_VIEWS, TAB_VIEWS } from '@/screens/shell/views';
import { signInOffline, startSignedOut } from '@/store/testing/signInOffline';
import { AKI, AS_AKI, AS_BEN } from '@/testing/renderScreen';
import App from './App';

// Loading every screen ahead of time would only slow these tests.
jest.mock('@/screens/shell/preload');

const button = (name) => screen.findByRole('button', { name });

const VISITED = [SHEET_VIEWS.server, TAB_VIEWS.Settings];
beforeAll(() =>
  Promise.all([import('@/screens/auth/Entrance'), ...VISITED.map((view) => view.preload())]),
);

async function openApp(me, records) {
  await (me ? signInOffline({ me, records }) : startSignedOut());
  await render(<App />);
}

test('a phone with no server asks for one, and refuses an unencrypted address', async () => {
  await openApp(null);
  await fireEvent.press(await button(/Server/));
  const address = await screen.findByLabelText('Server address');
  await fireEvent.changeText(address, 'http://wallet.example.com');
  await fireEvent.press(await button('Save'));
  expect(await screen.findByText(/not encrypted/)).toBeOnTheScreen();

  await fireEvent.changeText(address, 'wallet.example.com');
  await fireEvent.press(await button('Save'));
  expect(await screen.findByText('https://wallet.example.com')).toBeOnTheScreen();
});

test('sign-up and reset check their fields before any call', async () => {
  await openApp(null);
  await fireEvent.changeText(await screen.findByLabelText('E-mail'), 'aki@');
  await fireEvent.press(await button('Sign up'));
  await fireEvent.changeText(screen.getByLabelText('Password'), 'short');
  await fireEvent.press(await button('Create account'));
  expect(await screen.findByText(/like name@example.com/)).toBeOnTheScreen();
  expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();

  await fireEvent.press(await button('Back'));
  await fireEvent.press(await button('Forgot password?'));
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('aki@');
});

test('a new user sees the recovery code, then profile setup', async () => {
  await openApp({ user: { ...AKI, displayName: '' }, couple: null, partner: null });
  await act(async () => holdRecoveryCode('ABCD-EFGH'));
  expect(await screen.findByText('ABCD-EFGH')).toBeOnTheScreen();
  await fireEvent.press(await button('I have saved it'));
  expect(screen.getByLabelText('Display name')).toBeOnTheScreen();
});

test('a user who made a code finds it again after a restart', async () => {
  const invite = { code: 'K7PQ2M', expiresAt: new Date(Date.now() + 7_230_000).toISOString() };
  const couple = { ...AS_AKI.couple, status: 'pending', invite };
  await openApp({ user: AKI, couple, partner: null });
  expect(await screen.findByText('K7PQ2M')).toBeOnTheScreen();
  expect(screen.getByText(/^Expires in 02:00:\d\d$/)).toBeOnTheScreen();
  expect(screen.getByText('Waiting for partner')).toBeOnTheScreen();
});

test('Home has the whole balance and this month’s totals, and leads to the tabs', async () => {
  const entry = (amount, on) => ({ amount, on, payerId: AKI.id, categoryId: AKI.id });
  const today = dayIn(Date.now(), 'Asia/Tokyo');
  await openApp(AS_BEN, {
    deposits: [entry(30_000, today)],
    expenses: [entry(4_500, today), entry(26_000, '2020-01-15')],
  });
  expect(await screen.findByTestId('balance')).toHaveTextContent('-¥500');
  expect(screen.getByText('Paid in this month').parent).toHaveTextContent(/¥30,000$/);
  expect(screen.getByText('Spent this month').parent).toHaveTextContent(/¥4,500$/);
  expect(screen.queryByRole('button', { name: 'Log today' })).toBeNull();
  expect(screen.getAllByRole('tab')).toHaveLength(5);

  await act(async () => goToTab('Settings'));
  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
  expect(screen.queryByTestId('balance')).toBeNull();
});
