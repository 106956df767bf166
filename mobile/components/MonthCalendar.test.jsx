/** The month calendar on its own. */
import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { renderScreen } from '@/testing/renderScreen';
import { MonthCalendar } from './MonthCalendar';
import { Text } from './Text';

function Example(props) {
  const [month, setMonth] = useState('2027-08');
  return (
    <MonthCalendar
      month={month}
      onMonthChange={setMonth}
      today="2027-05-12"
      renderDay={({ day }) => <Text>{day}</Text>}
      {...props}
    />
  );
}

const shownDays = () => screen.getAllByText(/^\d{4}-\d\d-\d\d$/).map((day) => day.props.children);

test('weeks begin on the chosen weekday, and a tap gives the day as text', async () => {
  const onDayPress = jest.fn();
  await renderScreen(<Example firstWeekday={1} onDayPress={onDayPress} />);
  expect([shownDays()[0], shownDays().at(-1)]).toEqual(['2027-07-26', '2027-09-05']);
  await fireEvent.press(screen.getByLabelText('Saturday, August 28, 2027'));
  expect(onDayPress).toHaveBeenCalledWith('2027-08-28');
});

test('the title jumps to any month, and Today comes back', async () => {
  await renderScreen(<Example />);
  await fireEvent.press(screen.getByText('August 2027'));
  await fireEvent.press(screen.getByLabelText('Next year'));
  await fireEvent.press(screen.getByText('Feb'));
  expect(shownDays()).toContain('2028-02-29');
  await fireEvent.press(screen.getByText('Today'));
  expect(screen.getByLabelText('Wednesday, May 12, 2027, Today')).toBeTruthy();
});
