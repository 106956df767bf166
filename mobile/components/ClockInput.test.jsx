/** The pickers' own JavaScript, over stand-ins for Android's dialogs and iOS's wheels. */
import dateDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import timeDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ClockInput } from './ClockInput';
import { Select } from './Select';

// Jest has no native view for the command with which the list sets its own position.
jest.mock('react-native/Libraries/Utilities/codegenNativeCommands', () => ({
  __esModule: true,
  default: () => ({ setNativeSelected() {}, setNativeSelectedIndex() {} }),
}));

const onAndroid = Platform.OS === 'android';
let dialogs;

beforeEach(() => {
  dialogs = [];
  for (const [dialog, action] of [
    [dateDialog, 'dateSetAction'],
    [timeDialog, 'timeSetAction'],
  ]) {
    dialog.dismiss = async () => true;
    dialog.open = (options) =>
      new Promise((resolve, reject) => dialogs.push({ options, action, resolve, reject }));
  }
});

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const nativeView = (prop) => screen.container.queryAll(({ props }) => prop in props)[0];

/** `{value, maximumDate}` as the native side got them, in milliseconds. */
function opened() {
  if (onAndroid) return dialogs.at(-1).options;
  const { date, maximumDate } = nativeView('date').props;
  return { value: date, maximumDate };
}

function choose(date) {
  const timestamp = date.getTime();
  return act(async () => {
    if (onAndroid) dialogs.at(-1).resolve({ action: dialogs.at(-1).action, timestamp });
    else nativeView('date').props.onChange({ nativeEvent: { timestamp } });
  });
}

test('a day goes to the picker and comes back on the local calendar', async () => {
  const onChange = jest.fn();
  await render(
    <ClockInput mode="date" label="Day" value="2027-03-01" max="2027-12-31" onChange={onChange} />,
  );
  await press('Day');
  const dayOf = (time) => new Date(time).toLocaleDateString('sv');
  expect([opened().value, opened().maximumDate].map(dayOf)).toEqual(['2027-03-01', '2027-12-31']);
  await choose(new Date(2027, 2, 28, 23, 30));
  expect(onChange.mock.calls).toEqual([['2027-03-28']]);
});

test('a time does too, and a render meanwhile does not set the picker back', async () => {
  const field = (onChange) => (
    <ClockInput mode="time" label="At" value="19:00" onChange={onChange} />
  );
  const view = await render(field(() => {}));
  await press('At');
  expect(new Date(opened().value).getHours()).toBe(19);
  const onChange = jest.fn();
  await view.rerender(field(onChange));
  expect(dialogs).toHaveLength(onAndroid ? 1 : 0);
  await choose(new Date(2027, 0, 1, 8, 5));
  expect(onChange.mock.calls).toEqual([['08:05']]);
});

if (onAndroid) {
  test.each([
    ['is cancelled', (dialog) => dialog.resolve({ action: 'dismissedAction' })],
    ['fails to open', (dialog) => dialog.reject(new Error('E_NO_ACTIVITY'))],
  ])('after a dialog %s, nothing has changed and the next tap opens it', async (name, end) => {
    const onChange = jest.fn();
    await render(<ClockInput mode="date" label="Day" value={null} onChange={onChange} />);
    await press('Day');
    await act(async () => end(dialogs[0]));
    await press('Day');
    expect([dialogs.length, onChange.mock.calls]).toEqual([2, []]);
  });
}

test("a list's native choice comes back as the option's own value", async () => {
  const onChange = jest.fn();
  const options = [25, null].map((value) => ({ value, label: String(value) }));
  await render(<Select label="Closing day" options={options} value={25} onChange={onChange} />);
  if (!onAndroid) await press('Closing day');
  const { props } = nativeView('items');
  await act(async () => {
    if (onAndroid) props.onSelect({ nativeEvent: { position: 1 } });
    else props.onChange({ nativeEvent: { newIndex: 1, newValue: props.items[1].value } });
  });
  expect(onChange.mock.calls).toEqual([[null]]);
});
