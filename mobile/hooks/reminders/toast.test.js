/** A reminder whose time comes while the app is open. */
import { readCurrentTab } from '@/hooks/navigation';
import { showToast } from '@/hooks/toasts';
import { createScheduler } from '@/services/reminders/scheduler';
import './scheduling';

jest.mock('@/hooks/navigation');
jest.mock('@/hooks/toasts');
jest.mock('@/services/reminders/scheduler', () => ({ createScheduler: jest.fn(() => ({})) }));
jest.mock('@/services/reminders/systemPush', () => ({}));

const [[{ onNotice }]] = createScheduler.mock.calls;

test('it is a toast on every tab but Home, which has its card', () => {
  for (const tab of ['Home', 'Wallet']) {
    readCurrentTab.mockReturnValue(tab);
    onNotice({ title: `Seen on ${tab}` });
  }
  expect(showToast.mock.calls.map(([text]) => text)).toEqual(['Seen on Wallet']);
});
