import { act, render, screen } from '@testing-library/react-native';

import '@/global.css';
import { Touchable } from '@/src/components/ui/Touchable';

async function renderPressedControl() {
  jest.useFakeTimers();
  render(<Touchable role="button" aria-label="Call" />);
  const event = { persist() {}, nativeEvent: {}, currentTarget: { measure() {} } };
  await act(async () => screen.getByRole('button').props.onResponderGrant(event));
  await act(() => jest.advanceTimersByTimeAsync(200));
  return screen.getByRole('button');
}

test('a pressed control scales to 0.97', async () => {
  const control = await renderPressedControl();

  expect(control).toHaveStyle({ transform: [{ scaleX: 0.97 }, { scaleY: 0.97 }] });
});

test('a pressed control has no transform prop, on which Android would crash', async () => {
  const control = await renderPressedControl();

  expect(control).not.toHaveProp('transform');
});
