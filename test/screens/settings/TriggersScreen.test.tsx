import { screen } from '@testing-library/react-native';

import { triggerStore } from '@/src/stores/triggerStore';
import { triggerSchema } from '@/src/types/trigger';
import { getButton, queryButton } from '@/test/support/queries';
import { renderApp } from '@/test/support/renderApp';

const path = '/settings/triggers';

test('an added trigger is stored', async () => {
  const { user, restartApp } = await renderApp({ path });

  await user.type(screen.getByLabelText('New trigger'), ' Fireworks ');
  await user.press(getButton('Add trigger'));
  await restartApp(path);

  expect(getButton('Rename Fireworks')).toBeOnTheScreen();
});

test('a duplicate gets an error and keeps its text', async () => {
  const { user } = await renderApp({ path });

  await user.type(screen.getByLabelText('New trigger'), 'crowds', { submitEditing: true });

  expect(screen.getByText('“Crowds” is already on your list.')).toBeOnTheScreen();
  expect(screen.getByLabelText('New trigger')).toHaveDisplayValue('crowds');
});

test('a renamed default keeps the id that past check-ins refer to', async () => {
  const { user } = await renderApp({ path });

  await user.press(getButton('Rename Crowds'));
  await user.type(screen.getByLabelText('New name for Crowds'), ' or lines');
  await user.press(getButton('Save'));

  expect(triggerStore.getData().map((trigger) => triggerSchema.parse(trigger))).toMatchObject([
    { id: 'crowds', label: 'Crowds or lines', custom: false },
  ]);
});

test('an archived trigger can be restored', async () => {
  const { user } = await renderApp({ path });

  await user.press(getButton('Archive Crowds'));
  expect(queryButton('Rename Crowds')).not.toBeOnTheScreen();

  await user.press(getButton('Restore Crowds'));
  expect(getButton('Rename Crowds')).toBeOnTheScreen();
});

test('a double tap does not archive the row that moves under the finger', async () => {
  const { user } = await renderApp({ path });

  await user.press(getButton('Archive Crowds'));
  await user.pressWithoutWaiting(getButton('Archive Loud noises'));

  expect(triggerStore.getData()).toMatchObject([{ id: 'crowds', archived: true }]);
});
