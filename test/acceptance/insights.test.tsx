import { act, screen, within } from '@testing-library/react-native';
import { HorizontalBar, Line, Scatter } from 'victory-native';

import { generateJournal } from '@/dev/scenarios/generateJournal';
import { BarLabel } from '@/src/components/ui/BarLabel';
import { addDaysToDate } from '@/src/lib/dates/dayIndex';
import { completeCheckIn } from '@/test/support/checkInFlow';
import {
  createBreak,
  createCheckIn,
  createCheckInWithSeverity,
  createSession,
  TODAY,
} from '@/test/support/factories';
import { getButton, getHeading, getRadio } from '@/test/support/queries';
import { renderApp, suspendAppUntil } from '@/test/support/renderApp';

const TOO_FEW_MESSAGE = 'Log a few more days to see patterns.';
const TREND_TITLE = 'Symptom severity';
const CLUSTERS_TITLE = 'What affects you most';
const NEXT_DAY_TITLE = 'Use and the next day';

/** Returns one check-in per item of `severities`, the last of them today. */
function createRecentCheckIns(severities: number[], overrides = {}) {
  return severities.map((severity, index) =>
    createCheckInWithSeverity(
      addDaysToDate(TODAY, index + 1 - severities.length),
      severity,
      overrides,
    ),
  );
}

function createSessionDaysAgo(dayCount: number, overrides = {}) {
  const startedAt = `${addDaysToDate(TODAY, -dayCount)}T08:00:00-08:00`;
  return createSession({ startedAt, ...overrides });
}

function openInsights(journal = {}) {
  return renderApp({ path: '/insights', journal });
}

function getCard(title: string) {
  return within(screen.getByLabelText(title));
}

/** A chart draws only once it has a size, and Jest computes no layout. */
async function layOutCharts(title: string) {
  const event = { nativeEvent: { layout: { x: 0, y: 0, width: 300, height: 190 } } };
  const views = screen
    .getByLabelText(title)
    .findAll((node) => typeof node.type === 'string' && node.props.onLayout);
  await act(async () => views.forEach((view) => view.props.onLayout(event)));
}

async function getPlottedValues(title: string, series) {
  await layOutCharts(title);
  const { points } = getCard(title).UNSAFE_getByType(series).props;
  return points.map(({ yValue }) => yValue);
}

test.each(['History', 'Report'])('the header opens %s', async (name) => {
  const { user } = await openInsights();

  await user.press(getButton(name));

  expect(getHeading(new RegExp(name, 'i'))).toBeOnTheScreen();
});

describe('bar chart', () => {
  async function layOutLabels(heights: number[]) {
    const labels = getCard(CLUSTERS_TITLE).UNSAFE_getAllByType(BarLabel);
    await act(async () =>
      heights.forEach((height, index) =>
        labels[index].parent.props.onLayout({ nativeEvent: { layout: { height } } }),
      ),
    );
  }

  function getBarPositions() {
    const [track] = getCard(CLUSTERS_TITLE).UNSAFE_getAllByType(HorizontalBar);
    return track.props.points.map(({ y }) => y);
  }

  beforeEach(async () => {
    await openInsights({ checkIns: createRecentCheckIns([4, 5, 6]) });
    await layOutCharts(CLUSTERS_TITLE);
  });

  test('a wrapped label moves only its own bar and those below it', async () => {
    await layOutLabels([22, 44, 22, 22]);

    expect(getBarPositions()).toEqual([30, 96, 140, 184]);
  });

  test('shrinks with its labels', async () => {
    await layOutLabels([88, 88, 88, 88]);

    await layOutLabels([22, 22, 22, 22]);

    expect(getBarPositions()).toEqual([30, 74, 118, 162]);
  });
});

describe('trend', () => {
  test('check 3: a check-in with clusters 2, 1, 3, 0 shows 6 for today', async () => {
    const { user } = await renderApp();
    await user.press(getButton('Start check-in'));
    await completeCheckIn(user, { ratings: [2, 1, 3, 0] });

    await user.press(screen.getByRole('tab', { name: 'Insights' }));

    expect(getCard(TREND_TITLE).getByLabelText('Today: 6')).toBeOnTheScreen();
    expect(await getPlottedValues(TREND_TITLE, Scatter)).toEqual([6]);
  });

  test('the line breaks after a week without check-ins', async () => {
    const checkIns = [createCheckInWithSeverity('2027-01-01', 12), ...createRecentCheckIns([4, 8])];
    await openInsights({ checkIns });

    expect(await getPlottedValues(TREND_TITLE, Line)).toEqual([12, null, 4, 6]);
  });

  test('a break is named in the legend', async () => {
    await openInsights({ checkIns: createRecentCheckIns([4]), breaks: [createBreak()] });

    expect(getCard(TREND_TITLE).getByText('Tolerance break')).toBeOnTheScreen();
  });

  test('ten years are drawn with at most 60 points', async () => {
    const options = { today: TODAY, dayCount: 3650, sessionCount: 0, checkInRate: 1, seed: 1 };
    const { user } = await openInsights({ checkIns: generateJournal(options).checkIns });

    await user.press(getRadio('All'));

    expect(screen.getByLabelText('Days logged: 3,650 of 3,651')).toBeOnTheScreen();
    expect((await getPlottedValues(TREND_TITLE, Scatter)).length).toBeLessThanOrEqual(60);
  });

  test('the range decides which check-ins count', async () => {
    const checkIns = [createCheckInWithSeverity('2026-12-27', 16), ...createRecentCheckIns([4, 4])];
    const { user } = await openInsights({ checkIns });
    expect(screen.getByLabelText('Average: 8.0')).toBeOnTheScreen();

    await user.press(getRadio('14 days'));

    expect(screen.getByLabelText('Average: 4.0')).toBeOnTheScreen();
  });

  test('the latest value is dated once its day has passed', async () => {
    await openInsights({ checkIns: createRecentCheckIns([6]) });

    await suspendAppUntil('2027-01-11T07:00:00-08:00');

    expect(screen.getByLabelText('Jan 10: 6')).toBeOnTheScreen();
  });
});

describe('few check-ins', () => {
  test('an empty journal asks for more days', async () => {
    await openInsights();

    expect(screen.getByText(TOO_FEW_MESSAGE)).toBeOnTheScreen();
  });

  test('an empty journal offers a check-in', async () => {
    const { user } = await openInsights();

    await user.press(getButton('Start check-in'));

    expect(screen.getByRole('progressbar', { name: 'Step 1 of 8' })).toBeOnTheScreen();
  });

  test('a draft of today is offered to resume', async () => {
    await openInsights({ checkIns: [createCheckIn({ status: 'draft' })] });

    expect(getButton('Resume check-in')).toBeOnTheScreen();
  });

  test('two check-ins show the message and the trend only', async () => {
    await openInsights({ checkIns: createRecentCheckIns([4, 8]) });

    expect(screen.getByText(TOO_FEW_MESSAGE)).toBeOnTheScreen();
    expect(screen.getAllByText('Correlation, not cause')).toHaveLength(1);
  });

  test('check-ins older than the range are one tap away', async () => {
    const { user } = await openInsights({ checkIns: [createCheckInWithSeverity('2026-06-01', 9)] });

    await user.press(getButton('Show all dates'));

    expect(screen.getByLabelText('Jun 1: 9')).toBeOnTheScreen();
  });

  test('three check-ins show every chart, each with its note', async () => {
    await openInsights({ checkIns: createRecentCheckIns([4, 8, 6]), sessions: [createSession()] });

    expect(screen.queryByText(TOO_FEW_MESSAGE)).toBeNull();
    expect(screen.getAllByText('Correlation, not cause')).toHaveLength(8);
  });
});

describe('comparisons', () => {
  const checkIns = createRecentCheckIns([4, 4, 4, 4, 4, 9, 9, 9, 9, 9]);
  const sessions = [10, 9, 8, 7, 6].map((dayCount) => createSessionDaysAgo(dayCount));

  test('a next-day group of 4 days shows its count and no mean', async () => {
    await openInsights({ checkIns, sessions: sessions.slice(1) });

    expect(getCard(NEXT_DAY_TITLE).getByText(/^Not enough data/)).toBeOnTheScreen();
    expect(screen.getByLabelText('After a session: 4 days')).toBeOnTheScreen();
  });

  test('next-day groups of 5 days show their means as early', async () => {
    await openInsights({ checkIns, sessions });

    expect(screen.getByLabelText('After a session (5 days): 4.0')).toBeOnTheScreen();
    expect(screen.getByLabelText('After no session (5 days): 9.0')).toBeOnTheScreen();
    expect(getCard(NEXT_DAY_TITLE).getByText('Early')).toBeOnTheScreen();
  });

  test('the next-day card counts its no-session days in a break', async () => {
    await openInsights({ checkIns, sessions, breaks: [createBreak({ startDate: '2027-01-07' })] });

    expect(screen.getByText(/^3 of 5 days without a session fell in a/)).toBeOnTheScreen();
  });

  test('a trigger on 5 of 10 days shows both means', async () => {
    await openInsights({
      checkIns: checkIns.map((item, index) => ({ ...item, triggerIds: index < 5 ? [] : ['work'] })),
    });

    expect(screen.getByText('Severity 9.0 with it, 4.0 without (early)')).toBeOnTheScreen();
  });
});
