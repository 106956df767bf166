/** Sheets under the phone presets: stacking, Android's Back, and the guard on typed text. */
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';
import { confirm, openSheet } from '@/hooks/sheets';
import { renderScreen } from '@/testing/renderScreen';
import { SHEET_VIEWS } from './views';

const QUESTION = { title: 'Delete this date?', choices: [{ value: 'all', label: 'All of them' }] };

beforeAll(() => SHEET_VIEWS.confirm.preload());

async function ask(open) {
  let answer;
  await act(async () => {
    answer = open();
  });
  await screen.findByText(QUESTION.title);
  return { answer };
}

test('a question resolves with the chosen value and leaves', async () => {
  await renderScreen(null);
  const { answer } = await ask(() => confirm(QUESTION));
  await fireEvent.press(screen.getByRole('button', { name: 'All of them' }));
  expect(await answer).toBe('all');
  await waitFor(() => expect(screen.queryByText(QUESTION.title)).toBeNull());
});

test('Back asks before it drops unsaved text, and closes only the top sheet', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const pressBack = () => act(async () => listen.mock.lastCall[1]());
  await renderScreen(null);
  await ask(() => openSheet('confirm', QUESTION, { unsaved: true }));

  await pressBack();
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  expect(screen.queryByText(QUESTION.title)).toBeNull();

  await pressBack();
  expect(await screen.findByText(QUESTION.title)).toBeOnTheScreen();

  await pressBack();
  await fireEvent.press(await screen.findByRole('button', { name: 'Discard' }));
  await waitFor(() =>
    expect(screen.queryByText(QUESTION.title, { includeHiddenElements: true })).toBeNull(),
  );
});

test('a sheet stands above a keyboard that was open before it', async () => {
  await renderScreen(null);
  const [layer] = screen.container.queryAll(({ props }) => props.onLayout);
  await fireEvent(layer, 'layout', {
    persist() {},
    nativeEvent: { layout: { y: 0, height: 800 } },
  });
  const shown = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  await act(async () => DeviceEventEmitter.emit(shown, { endCoordinates: { screenY: 500 } }));
  await ask(() => confirm(QUESTION));
  expect(layer).toContainElement(screen.getByText(QUESTION.title));
  expect(layer).toHaveStyle({ paddingBottom: 300 });
});
