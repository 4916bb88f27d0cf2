import { act, screen } from '@testing-library/react-native';

import { DOUBLE_TAP_WINDOW_MS } from '@/src/constants/time';
import { showDialog } from '@/src/stores/dialogStore';
import { getButton } from '@/test/support/queries';
import { advanceTime, renderApp } from '@/test/support/renderApp';

const ACTIONS = [{ id: 'confirm', label: 'Confirm' }];

test('a dialog that replaces another ignores the second tap of a double tap', async () => {
  const { user } = await renderApp();
  act(() => void showDialog({ title: 'First', actions: ACTIONS }));
  await advanceTime(DOUBLE_TAP_WINDOW_MS);

  act(() => void showDialog({ title: 'Second', actions: ACTIONS }));
  await user.pressWithoutWaiting(getButton('Confirm'));

  expect(screen.getByText('Second')).toBeOnTheScreen();
});
