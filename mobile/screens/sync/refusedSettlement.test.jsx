/** A settlement that was refused because the partner had settled the same money. */
import { fireEvent, screen } from '@testing-library/react-native';
import { AKI, renderSheet } from '@/testing/renderScreen';

function showRefused(way) {
  const args = { payeeId: AKI.id, amount: 2480, on: '2027-03-13', way };
  const kept = {
    reason: 'refused',
    kind: 'repayments',
    fields: {},
    problem: { code: 'settled_meanwhile' },
    change: JSON.stringify({ name: 'settleUp', args }),
  };
  return renderSheet('needsALook', {}, { records: { keptChanges: [kept] } });
}

test('a refused "Count as my pay-in" cannot be reopened as a plain repayment', async () => {
  await showRefused('asPayIn');
  expect(screen.getByRole('button', { name: /^Dismiss/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Reopen|Try again)/ })).toBeNull();
});

test('a reopened repayment says what is owed by now', async () => {
  await showRefused('payBack');
  await fireEvent.press(screen.getByRole('button', { name: /^Reopen/ }));
  expect(await screen.findByText('Nothing is left to settle with Aki')).toBeOnTheScreen();
});
