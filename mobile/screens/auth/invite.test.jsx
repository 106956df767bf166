/** An invite's link in the native app. */
import { act, fireEvent, screen } from '@testing-library/react-native';
import { addEventListener, getLinkingURL } from 'expo-linking';
import { setServerAddress } from '@/hooks/account';
import { dropInvite, useInviteLinks } from '@/hooks/invite';
import { readState } from '@/hooks/records';
import { AKI, renderScreen } from '@/testing/renderScreen';
import Entrance from './Entrance';

jest.mock('expo-linking', () => ({
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove() {} })),
}));

const OURS = 'https://ours.example';
const THEIRS = 'https://theirs.example';
const linkTo = (server) => `couplewallet://invite?server=${encodeURIComponent(server)}&code=AB2XYZ`;
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

function App() {
  useInviteLinks();
  return <Entrance />;
}

async function openWhileRunning(url, me = null) {
  await renderScreen(<App />, { me });
  await act(() => setServerAddress(OURS));
  await act(async () => addEventListener.mock.lastCall[1]({ url }));
}

afterEach(() => act(async () => dropInvite()));

test('a link that starts the app asks before it changes the server', async () => {
  getLinkingURL.mockReturnValueOnce(linkTo(THEIRS));
  await renderScreen(<App />, { me: null });
  expect(await screen.findByText(THEIRS)).toBeOnTheScreen();
  expect(readState().server).not.toBe(THEIRS);
  await press('Use this server');
  expect(await screen.findByText(/^Your partner has invited you/)).toBeOnTheScreen();
  expect(readState().server).toBe(THEIRS);
});

test('ignoring the invite keeps the server', async () => {
  await openWhileRunning(linkTo(THEIRS));
  await press('Ignore the invite');
  expect(screen.getByText('Forgot password?')).toBeOnTheScreen();
  expect(readState().server).toBe(OURS);
});

test('a link to the same server goes straight to sign-up', async () => {
  await openWhileRunning(linkTo(OURS));
  expect(screen.getByRole('button', { name: 'Create account' })).toBeOnTheScreen();
});

test('a link to an unencrypted server is refused', async () => {
  await openWhileRunning(linkTo('http://theirs.example'));
  expect(await screen.findByText(/^This address is not encrypted/)).toBeOnTheScreen();
  expect(screen.queryByText('Use this server')).toBeNull();
});

test('a signed-in user is warned, then signed out with the invite kept', async () => {
  await openWhileRunning(linkTo(THEIRS), { user: AKI, couple: null, partner: null });
  expect(screen.getByText(/^You will be signed out of https:\/\/ours/)).toBeOnTheScreen();
  await press('Use this server');
  expect(await screen.findByText(/^Your partner has invited you/)).toBeOnTheScreen();
  expect(readState()).toMatchObject({ status: 'signedOut', server: THEIRS });
});
