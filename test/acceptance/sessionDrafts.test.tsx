import { act, screen } from '@testing-library/react-native';

import { DOUBLE_TAP_WINDOW_MS } from '@/src/constants/time';
import { EMPTY_PRODUCT_VALUES } from '@/src/lib/products/productForm';
import { getJournal } from '@/src/stores/persistence/storeRegistry';
import { applyScannedProduct } from '@/src/stores/sessionDraftStore';
import { journalSchema } from '@/src/types/journal';
import { NOW } from '@/test/support/factories';
import { getButton, getRadio } from '@/test/support/queries';
import { advanceTime, openLink, renderApp } from '@/test/support/renderApp';

import { completeAndSave, EDITOR_PATH, getCheckbox, JOURNAL, SESSION } from './sessionSetup';

describe('a draft', () => {
  test('survives a force-quit, invalid input included', async () => {
    const { user, restartApp } = await renderApp({ path: EDITOR_PATH });
    await user.paste(screen.getByLabelText('THC'), '110,');
    await user.press(getCheckbox('Nightmares'));

    await restartApp(EDITOR_PATH);
    await user.press(getButton('Resume'));

    expect(screen.getByLabelText('THC')).toHaveDisplayValue('110,');
    expect(getCheckbox('Nightmares')).toBeChecked();
  });

  test('with invalid input passes the validation of a backup', async () => {
    const { user } = await renderApp({ path: EDITOR_PATH });

    await user.paste(screen.getByLabelText('THC'), 'lots');

    expect(journalSchema.parse(getJournal()).sessionDrafts).toHaveLength(1);
  });

  test('of an edit can be discarded, which leaves the session as it was', async () => {
    const { user } = await renderApp({ path: '/sessions', journal: JOURNAL });
    await user.press(getButton(/^Harlequin/));
    await user.paste(screen.getByLabelText('Notes'), 'Changed');
    await user.press(getButton('Close'));

    await user.press(getButton(/^Harlequin/));
    await user.press(getButton('Discard'));

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Knee');
    expect(getJournal()).toMatchObject({ sessions: [SESSION], sessionDrafts: [] });
  });

  test('of an edit keeps a rating that was given on Home afterward', async () => {
    const sessions = [{ ...SESSION, startedAt: NOW, helped: null }];
    const { user } = await renderApp({ journal: { ...JOURNAL, sessions } });
    await user.press(getButton(/Harlequin/));
    await user.paste(screen.getByLabelText('Notes'), 'Changed');
    await user.press(getButton('Close'));
    await advanceTime(1000);
    await user.press(getRadio('Fully'));

    await user.press(getButton(/Harlequin/));
    await user.press(getButton('Resume'));
    await user.press(getButton('Save session'));

    expect(getJournal().sessions).toMatchObject([{ notes: 'Changed', helped: 3 }]);
  });

  test('is listed on the Sessions tab', async () => {
    const { user } = await renderApp({ path: '/sessions' });
    await user.press(getButton('Log'));
    await user.paste(screen.getByLabelText('Strain'), 'Haze');

    await user.press(getButton('Close'));

    expect(getButton(/^Draft, Haze/)).toBeOnTheScreen();
  });

  test('is the action of an empty Sessions tab', async () => {
    const { user, restartApp } = await renderApp({ path: EDITOR_PATH });
    await user.paste(screen.getByLabelText('Strain'), 'Haze');
    await restartApp('/sessions');

    await user.press(getButton('Finish your draft'));

    expect(getButton('Resume')).toBeOnTheScreen();
  });

  test('is removed once its session is saved', async () => {
    const { user, restartApp } = await renderApp({ path: EDITOR_PATH });

    await completeAndSave(user);
    await restartApp();

    expect(getJournal().sessionDrafts).toEqual([]);
  });

  test('is not kept when the changes were undone', async () => {
    const { user } = await renderApp({ path: EDITOR_PATH });
    await user.press(getCheckbox('Anxiety'));
    await advanceTime(DOUBLE_TAP_WINDOW_MS);
    await user.press(getCheckbox('Anxiety'));

    await user.press(getButton('Close'));

    expect(getJournal().sessionDrafts).toEqual([]);
  });

  test('from a scan outside the editor opens without a question', async () => {
    await renderApp();

    act(() => applyScannedProduct(undefined, { ...EMPTY_PRODUCT_VALUES, terpenesPct: 2.1 }));
    await openLink(EDITOR_PATH);

    expect(screen.getByLabelText('Total terpenes')).toHaveDisplayValue('2.1');
  });
});
