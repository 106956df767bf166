/** The controls that stand on native pickers, and the rule that a button has a label. */
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Button, IconButton } from './Button';
import { DayField, TimeField } from './DayField';
import { Select } from './Select';

// Android's picker is a dialog that renders nothing, so both are met at the library's props.
jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = require('react-native');
  return function Picker(props) {
    return <View testID="picker" {...props} />;
  };
});

async function pick(label, date) {
  await fireEvent.press(screen.getByRole('button', { name: label }));
  const picker = screen.getByTestId('picker');
  const opened = picker.props.value;
  await fireEvent(picker, 'valueChange', {}, date);
  return opened;
}

test.each([0, 23])('a day picked at %i o’clock is that day', async (hour) => {
  const onChange = jest.fn();
  await render(<DayField label="Day" value="2027-03-01" onChange={onChange} />);
  const opened = await pick('Day', new Date(2027, 2, 28, hour, 30));
  expect([opened.getMonth(), opened.getDate()]).toEqual([2, 1]);
  expect(onChange.mock.calls).toEqual([['2027-03-28']]);
});

test.each([
  [{ min: '2999-01-05' }, '2999-01-05'],
  [{ max: '2001-02-03' }, '2001-02-03'],
  [{ min: '2001-01-01', max: '2001-02-03' }, '2001-02-03'],
])('an empty day opens within %j', async (limits, day) => {
  await render(<DayField label="Day" value={null} onChange={() => {}} {...limits} />);
  const opened = await pick('Day', new Date());
  expect(opened.toLocaleDateString('sv')).toBe(day);
});

test('a time is HH:mm, and an optional one can be cleared', async () => {
  const onChange = jest.fn();
  await render(<TimeField label="End" value="19:00" optional onChange={onChange} />);
  expect((await pick('End', new Date(2027, 0, 1, 8, 5))).getHours()).toBe(19);
  await fireEvent.press(screen.getByRole('button', { name: 'Clear End' }));
  expect(onChange.mock.calls).toEqual([['08:05'], [null]]);
});

test('a Select gives back the value itself, whatever its type', async () => {
  const onChange = jest.fn();
  const options = [
    { value: 25, label: '25th' },
    { value: null, label: 'Never' },
  ];
  await render(<Select label="Closing day" options={options} value={25} onChange={onChange} />);
  if (Platform.OS === 'ios') await fireEvent.press(screen.getByRole('button'));
  const [picker] = screen.container.queryAll(({ props }) => props.items);
  await fireEvent(picker, 'valueChange', '1');
  expect(onChange.mock.calls).toEqual([[null]]);
});

test.each([Button, IconButton])('a button cannot be made without a label', async (Control) => {
  await expect(render(<Control icon="add" />)).rejects.toThrow('A button needs a label');
});
