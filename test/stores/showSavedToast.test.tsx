import { screen } from '@testing-library/react-native';

import { createCheckIn } from '@/test/support/factories';
import { getButton } from '@/test/support/queries';
import { renderApp } from '@/test/support/renderApp';
import { EDITOR_PATH, JOURNAL } from '@/test/acceptance/sessionSetup';

const CHANGES = [
  {
    message: 'Product saved',
    path: '/settings/products',
    buttonNames: [/^Harlequin/, 'Save product'],
  },
  {
    message: 'Check-in deleted',
    path: '/history',
    buttonNames: ['Delete check-in', 'Delete check-in'],
  },
  {
    message: 'Session deleted',
    path: '/sessions',
    buttonNames: [/^Harlequin/, 'Delete session', 'Delete session'],
  },
  {
    message: 'Kept as a draft. You can finish it later.',
    path: EDITOR_PATH,
    fieldLabel: 'Notes',
    buttonNames: ['Close'],
  },
  { message: 'Archived “Crowds”', path: '/settings/triggers', buttonNames: ['Archive Crowds'] },
  {
    message: 'Added “Fireworks”',
    path: '/settings/triggers',
    fieldLabel: 'New trigger',
    buttonNames: ['Add trigger'],
  },
];

describe.each(CHANGES)('$message', ({ message, path, fieldLabel, buttonNames }) => {
  /** Returns the announcements, which include a toast that another has since replaced. */
  async function makeChange(fakeOptions = {}) {
    const journal = { ...JOURNAL, checkIns: [createCheckIn()] };
    const { user, services } = await renderApp({ path, journal, fakeOptions });
    if (fieldLabel) await user.paste(screen.getByLabelText(fieldLabel), 'Fireworks');
    for (const name of buttonNames) await user.press(getButton(name));
    return services.screenReader.announcements;
  }

  test('is shown once the change is stored', async () => {
    expect(await makeChange()).toContain(message);
  });

  test('is never shown while writes fail', async () => {
    expect(await makeChange({ storage: 'write-error' })).not.toContain(message);
  });
});
