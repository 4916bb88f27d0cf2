import { act, screen, within } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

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

describe('on a small phone', () => {
  const initialWindow = Dimensions.get('window');

  afterAll(() => Dimensions.set({ window: initialWindow }));

  test.each([
    ['stay fixed at 200% text', 2, false, 0],
    ['scroll with the text at 310% text', 3.1, false, 1],
    ['scroll with the text above the keyboard', 1, true, 1],
  ])('the buttons %s', async (_title, fontScale, isVisible, expectedScrollingCount) => {
    Dimensions.set({ window: { ...initialWindow, width: 320, height: 568, fontScale } });
    jest.mocked(useKeyboardState).mockImplementation((selector) => selector({ isVisible }));
    await renderApp();

    act(() => void showDialog({ title: 'First', actions: ACTIONS }));

    const scrollView = within(screen.getByLabelText('First')).UNSAFE_getByType(ScrollView);
    expect(within(scrollView).queryAllByRole('button')).toHaveLength(expectedScrollingCount);
  });
});
