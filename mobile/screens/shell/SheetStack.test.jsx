/** Sheets under the phone presets: stacking, Android's Back, and the guard on typed text. */
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Dimensions } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { confirm, openSheet } from '@/hooks/sheets';
import { renderScreen } from '@/testing/renderScreen';
import { SHEET_VIEWS } from './views';

// The library's own view, in place of its mock, under a keyboard that is 300 points high.
jest.mock('react-native-keyboard-controller', () => ({
  ...require('react-native-keyboard-controller/jest'),
  KeyboardAvoidingView:
    require('react-native-keyboard-controller/src/components/KeyboardAvoidingView').default,
}));
jest.mock('react-native-keyboard-controller/src/bindings', () => ({}));
jest.mock('react-native-keyboard-controller/src/hooks', () => ({
  useKeyboardHandler() {},
  useWindowDimensions: require('react-native').useWindowDimensions,
}));
jest.mock('react-native-keyboard-controller/src/context', () => ({
  useKeyboardContext: () => ({ reanimated: { height: { value: -300 }, progress: { value: 1 } } }),
}));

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
  const { height } = Dimensions.get('window');
  await fireEvent(layer, 'layout', { nativeEvent: { layout: { y: 0, height } } });
  await ask(() => confirm(QUESTION));
  expect(layer).toContainElement(screen.getByText(QUESTION.title));
  await waitFor(() => expect(getAnimatedStyle(layer)).toMatchObject({ paddingBottom: 300 }));
});
