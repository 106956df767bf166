import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

const { AfterFirstFrame } = jest.requireActual('./AfterFirstFrame');

test('the rest of a form appears with the next frame', async () => {
  const nextFrame = jest.spyOn(globalThis, 'requestAnimationFrame').mockReturnValue(0);
  await render(
    <AfterFirstFrame>
      <Text>Category</Text>
    </AfterFirstFrame>,
  );
  expect(screen.queryByText('Category')).toBeNull();
  await act(() => nextFrame.mock.calls.forEach(([onFrame]) => onFrame()));
  expect(screen.getByText('Category')).toBeTruthy();
  nextFrame.mockRestore();
});
