/** What the card counts. */
import { screen } from '@testing-library/react-native';
import { renderScreen } from '@/testing/renderScreen';
import NeedsALook from './NeedsALook';

test('text that is back in its record no longer needs a look', async () => {
  const id = 'e0000000-0000-4000-8000-000000000000';
  const lost = (memo) => ({
    reason: 'overwritten',
    kind: 'events',
    recordId: id,
    fields: { memo },
  });
  const records = {
    events: [{ id, title: 'Tea', memo: 'Back again' }],
    keptChanges: [lost('Back again'), lost('Still lost')],
  };
  await renderScreen(<NeedsALook />, { records });
  expect(screen.getByText('One thing that you entered')).toBeOnTheScreen();
});
