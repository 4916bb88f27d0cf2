import { act, render, screen } from '@testing-library/react-native';

import '@/global.css';
import { Touchable } from '@/src/components/ui/Touchable';

const EVENT = { persist() {}, nativeEvent: {}, currentTarget: { measure() {} } };

function renderControl() {
  jest.useFakeTimers();
  render(<Touchable role="button" aria-label="Call" className="min-h-12" />);
}

async function sendTouch(handlerName: string, waitMs: number) {
  await act(async () => screen.getByRole('button').props[handlerName](EVENT));
  await act(() => jest.advanceTimersByTimeAsync(waitMs));
}

test('a pressed control scales to 0.97', async () => {
  renderControl();

  await sendTouch('onResponderGrant', 200);

  expect(screen.getByRole('button')).toHaveAnimatedStyle({ transform: [{ scale: 0.97 }] });
});

test('a released control returns to its size', async () => {
  renderControl();
  await sendTouch('onResponderGrant', 200);

  await sendTouch('onResponderRelease', 400);

  expect(screen.getByRole('button')).toHaveAnimatedStyle({ transform: [{ scale: 1 }] });
});

test('a pressed control has no transform prop, on which Android would crash', async () => {
  renderControl();

  await sendTouch('onResponderGrant', 200);

  expect(screen.getByRole('button')).not.toHaveProp('transform');
});

test('a control keeps the styles of its classes', () => {
  renderControl();

  expect(screen.getByRole('button')).toHaveStyle({ minHeight: 48 });
});
