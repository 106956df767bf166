/** The month at the phone's usual and large text sizes. */
import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { BEN, renderScreen } from '@/testing/renderScreen';
import { MonthView } from './MonthView';

const DAY = '2027-05-12';
const events = [
  {
    id: 'e0000000-0000-4000-8000-000000000000',
    title: 'Dentist',
    startDay: DAY,
    endDay: DAY,
    who: BEN.id,
  },
];

const onShow = jest.fn();

async function showMonth(fontScale) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
  await renderScreen(<MonthView month="2027-05" day={CHOSEN} onShow={onShow} />, {
    records: { events },
  });
}

const titles = () => screen.queryAllByText('Dentist', { includeHiddenElements: true });
// The bar under the month names the chosen day's plans too, so another day is chosen.
const CHOSEN = '2027-05-01';

test('at the usual size a day names its plan, and the legend its owner', async () => {
  await showMonth(1);
  expect(titles()).toHaveLength(1);
  expect(screen.getByText('Ben')).toBeTruthy();
});

test('with large text a day has marks alone, and its list is one tap away', async () => {
  await showMonth(1.5);
  expect(titles()).toHaveLength(0);
  await fireEvent.press(screen.getByLabelText(/May 12, 2027.*Dentist \(Ben\)/));
  expect(onShow).toHaveBeenCalledWith({ day: DAY });
  expect(screen.getByRole('button', { expanded: true })).toBeTruthy();
});
