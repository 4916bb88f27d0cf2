import { screen } from '@testing-library/react-native';

import { checkInStore } from '@/src/stores/checkInStore';
import { sessionStore } from '@/src/stores/sessionStore';
import { completeCheckIn } from '@/test/support/checkInFlow';
import { createCheckIn, createProduct, createSession } from '@/test/support/factories';
import { getButton, getRadio, queryButton } from '@/test/support/queries';
import { advanceTime, renderApp, suspendAppUntil } from '@/test/support/renderApp';

const YESTERDAY = '2027-01-09';
const LAST_NIGHT = '2027-01-09T22:40:00-08:00';

describe('today', () => {
  test.each([
    ['No check-in today', 'Start check-in', []],
    ['Check-in in progress', 'Resume check-in', [createCheckIn({ status: 'draft', step: 2 })]],
    ['Check-in done', 'Edit check-in', [createCheckIn()]],
  ])('shows "%s" with %s', async (status, buttonName, checkIns) => {
    await renderApp({ journal: { checkIns } });

    expect(screen.getByText(status)).toBeOnTheScreen();
    expect(getButton(buttonName)).toBeOnTheScreen();
  });

  test('shows the new day after a night in the background', async () => {
    await renderApp({ journal: { checkIns: [createCheckIn()] } });

    await suspendAppUntil('2027-01-11T07:00:00-08:00');

    expect(screen.getByText('Monday, January 11')).toBeOnTheScreen();
    expect(screen.getByText('No check-in today')).toBeOnTheScreen();
  });

  test('shows the new day at midnight in the foreground', async () => {
    await renderApp({ now: '2027-01-10T23:59:30-08:00' });

    await advanceTime(30_000);

    expect(screen.getByText('Monday, January 11')).toBeOnTheScreen();
  });
});

describe('yesterday', () => {
  test('Add yesterday completes a check-in for that date', async () => {
    const checkIns = [createCheckIn({ date: '2027-01-08' })];
    const { user } = await renderApp({ journal: { checkIns } });

    await user.press(getButton(/^Add yesterday/));
    await completeCheckIn(user);

    expect(checkInStore.getData()[1]).toMatchObject({ date: YESTERDAY, status: 'complete' });
    expect(queryButton(/^Add yesterday/)).not.toBeOnTheScreen();
  });

  test('is not offered in a journal that began today', async () => {
    await renderApp({ journal: { checkIns: [createCheckIn()] } });

    expect(queryButton(/yesterday/)).not.toBeOnTheScreen();
  });

  test('a draft from yesterday is offered to finish', async () => {
    const checkIns = [createCheckIn({ date: YESTERDAY, status: 'draft' })];

    await renderApp({ journal: { checkIns } });

    expect(getButton(/^Finish yesterday/)).toBeOnTheScreen();
  });
});

describe('sessions', () => {
  test('shows the last session and how long ago it was', async () => {
    const product = createProduct();
    const sessions = [createSession({ productId: product.id, startedAt: LAST_NIGHT })];

    await renderApp({ journal: { products: [product], sessions } });

    expect(getButton('Harlequin, Vape · 3 puffs · 11 hours ago')).toBeOnTheScreen();
  });

  test('Same as last opens the editor with the values of the latest session', async () => {
    const sessions = [
      createSession({ amount: '2 puffs' }),
      createSession({ amount: '1 gummy', startedAt: LAST_NIGHT }),
    ];
    const { user } = await renderApp({ journal: { sessions } });

    await user.press(getButton('Same as last'));

    expect(screen.getByLabelText(/^Amount/)).toHaveDisplayValue('2 puffs');
  });

  test('offers no Same as last without a session', async () => {
    await renderApp();

    expect(queryButton('Same as last')).not.toBeOnTheScreen();
  });

  test('does not ask about a rated session', async () => {
    await renderApp({ journal: { sessions: [createSession({ helped: 0 })] } });

    expect(screen.queryByText('Did it help?')).not.toBeOnTheScreen();
  });

  test('one tap stores the rating of an unrated session', async () => {
    const sessions = [createSession({ helped: null })];
    const { user, restartApp } = await renderApp({ journal: { sessions } });

    await user.press(getRadio('A lot'));
    await restartApp();

    expect(sessionStore.getData()).toMatchObject([{ helped: 2 }]);
  });

  test('asks about an unrated session that a rated one followed', async () => {
    const sessions = [createSession({ helped: null, startedAt: LAST_NIGHT }), createSession()];
    const { user } = await renderApp({ journal: { sessions } });

    await user.press(getRadio('None'));

    expect(sessionStore.getData()).toMatchObject([{ helped: 0 }, { helped: 2 }]);
  });

  test('a double tap rates only one of two unrated sessions', async () => {
    const sessions = [
      createSession({ helped: null, startedAt: LAST_NIGHT }),
      createSession({ helped: null }),
    ];
    const { user } = await renderApp({ journal: { sessions } });

    await user.press(getRadio('Fully'));
    await user.press(getRadio('Fully'));

    expect(sessionStore.getData()).toMatchObject([{ helped: null }, { helped: 3 }]);
  });

  test('an answered question is gone on the next visit', async () => {
    const { user } = await renderApp({ journal: { sessions: [createSession({ helped: null })] } });
    await user.press(getRadio('Fully'));

    await user.press(getButton(/^History/));
    await user.press(getButton('Back'));

    expect(screen.queryByText('Did it help?')).not.toBeOnTheScreen();
  });
});
