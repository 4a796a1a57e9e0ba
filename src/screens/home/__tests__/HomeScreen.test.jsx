import { screen } from '@testing-library/react-native';
import { createScan, createState } from '../../../../test/factories';
import { getButton, pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import {
  createCapturingScan,
  createLessReliableScan,
  LAST_WEEK,
} from '../../../../test/scanFactories';
import Sparkline from '../../../components/charts/Sparkline';

const baselineScan = createScan({ localDate: LAST_WEEK });
const twoScans = [baselineScan, createScan({ scores: { crown: 54 } })];

const renderHome = stateOptions =>
  renderScreen('Home', { state: createState(stateOptions) });

test('asks for a baseline and shows no score before the first scan', async () => {
  await renderHome();

  expect(screen.getByText('Take your baseline scan')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Crown/ })).toBeNull();
});

test('shows a free user the latest score with its delta and trend', async () => {
  await renderHome({ scans: twoScans });

  expect(getButton('Crown 54, +4, Improving')).toBeOnTheScreen();
});

test('marks a delta from a less reliable score', async () => {
  const previousScan = createLessReliableScan({ localDate: LAST_WEEK });
  await renderHome({ scans: [previousScan, createScan()] });

  expect(getButton(/^Crown.*Less reliable$/)).toBeOnTheScreen();
});

test('leads with the long-term answer for Whorl Plus', async () => {
  await renderHome({ scans: twoScans, hasPlus: true });

  expect(screen.getByText('Too early to tell')).toBeOnTheScreen();
});

test('hides the long-term answer from a free user', async () => {
  await renderHome({ scans: twoScans });

  expect(screen.queryByText('Too early to tell')).toBeNull();
});

test.each([
  [3, true],
  [0, false],
])('draws %i sparklines when hasPlus is %s', async (expectedCount, hasPlus) => {
  await renderHome({ scans: twoScans, hasPlus });

  // A sparkline is decorative, so it has no role or label.
  expect(screen.UNSAFE_queryAllByType(Sparkline)).toHaveLength(expectedCount);
});

test.each([
  ['Due today', 5],
  ['Tomorrow', 6],
  ['Sun 10 Jan', 0],
])(
  'shows the next scan as "%s" for scan weekday %i',
  async (expectedLabel, scanWeekday) => {
    await renderHome({ scans: [baselineScan], settings: { scanWeekday } });

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  },
);

test('says that the phone is offline', async () => {
  await renderHome({ session: { isOnline: false } });

  expect(screen.getByText(/^You’re offline/)).toBeOnTheScreen();
});

test('promises no offline scan to a user who cannot start one', async () => {
  await renderHome({ scans: [baselineScan], session: { isOnline: false } });

  expect(
    screen.getByText('You’re offline. You can still check in.'),
  ).toBeOnTheScreen();
});

test('opens a failed scan from its notice', async () => {
  const { getRouteName } = await renderHome({
    scans: [createScan({ status: 'failed' })],
  });

  await pressButton('See options');

  expect(getRouteName()).toBe('Analysing');
});

describe('Start scan', () => {
  test.each([
    ['Capture', 'a free user without a scan', {}],
    ['Paywall', 'a free user with a baseline', { scans: [baselineScan] }],
    [
      'Analysing',
      'a free user with a pending baseline',
      { scans: [createScan({ status: 'pending' })] },
    ],
    [
      'Capture',
      'a Whorl Plus user with a baseline',
      { scans: [baselineScan], hasPlus: true },
    ],
  ])('opens %s for %s', async (expectedRouteName, _, stateOptions) => {
    const { getRouteName } = await renderHome(stateOptions);

    await pressButton('Start scan');

    expect(getRouteName()).toBe(expectedRouteName);
  });

  test('resumes an interrupted capture at its next zone', async () => {
    await renderHome({ scans: [createCapturingScan()] });

    await pressButton('Start scan');

    expect(screen.getByLabelText('Step 2 of 3: Crown')).toBeOnTheScreen();
  });
});
