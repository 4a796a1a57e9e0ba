import { screen, within } from '@testing-library/react-native';
import { createScan, createState } from '../../../../test/factories';
import {
  enterText,
  pressButton,
  pressControl,
} from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import {
  createLessReliableScan,
  LAST_WEEK,
} from '../../../../test/scanFactories';
import { selectScanById } from '../../../store/slices/scansSlice';

const TREND_PATTERN = /Improving|Holding steady|Losing ground/;

function renderResult({
  scanId = 'latest',
  hasPlus = true,
  ...latestScanOptions
} = {}) {
  const scans = [
    createScan({ id: 'baseline', localDate: LAST_WEEK }),
    createScan({ id: 'latest', ...latestScanOptions }),
  ];
  return renderScreen('Result', {
    params: { scanId },
    state: createState({ hasPlus, scans }),
  });
}

test('shows a free user the baseline’s scores without trends', async () => {
  await renderResult({ scanId: 'baseline', hasPlus: false });

  expect(screen.getByLabelText('Crown score: 50 out of 100')).toBeOnTheScreen();
  expect(screen.queryByText(TREND_PATTERN)).toBeNull();
});

test.each([
  [54, '+4 Improving'],
  [48, '−2 Holding steady'],
  [47, '−3 Losing ground'],
])(
  'labels a crown score of %i after 50 as "%s"',
  async (crown, expectedLabel) => {
    await renderResult({ scores: { crown } });

    const card = screen.getByLabelText('Crown result');
    expect(within(card).getByText(expectedLabel)).toBeOnTheScreen();
  },
);

test('shows the summary', async () => {
  await renderResult({
    comparedScanId: 'baseline',
    summary: 'Your photos look the same.',
  });

  expect(screen.getByText('Your photos look the same.')).toBeOnTheScreen();
});

test('shows the observations of each zone', async () => {
  await renderResult();

  expect(
    screen.getAllByText('Coverage is even from left to right.'),
  ).toHaveLength(3);
});

test('shows the disclaimer', async () => {
  await renderResult();

  expect(screen.getByText(/not a medical device/)).toBeOnTheScreen();
});

test('explains why there is no delta across model versions', async () => {
  await renderResult({ modelVersion: 'next-model', scores: { crown: 70 } });

  expect(screen.getByText(/scoring was updated/)).toBeOnTheScreen();
  expect(screen.queryByText(TREND_PATTERN)).toBeNull();
});

describe('a fall from a less reliable score', () => {
  beforeEach(() => {
    const scans = [
      createLessReliableScan({ localDate: LAST_WEEK, scores: { crown: 70 } }),
      createScan({ id: 'latest', scores: { crown: 55 } }),
    ];
    return renderScreen('Result', {
      params: { scanId: 'latest' },
      state: createState({ hasPlus: true, scans }),
    });
  });

  test('is not announced as less coverage', () => {
    expect(screen.getByText('Hard to compare at the crown')).toBeOnTheScreen();
  });

  test('names the earlier photo as the reason', () => {
    expect(screen.getByText('Last photo less reliable')).toBeOnTheScreen();
  });
});

test('hides a later scan’s scores from a free user', async () => {
  await renderResult({ hasPlus: false });

  expect(screen.getByText('This scan needs Whorl Plus')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Crown result')).toBeNull();
});

test.each([
  ['Compare with baseline', 'Compare'],
  ['View crown photo', 'PhotoViewer'],
])('"%s" opens %s', async (buttonName, expectedRouteName) => {
  const { getRouteName } = await renderResult();

  await pressButton(buttonName);

  expect(getRouteName()).toBe(expectedRouteName);
});

describe('scan options', () => {
  async function openOptions() {
    const { store } = await renderResult();
    await pressButton('Scan options');
    return { getScan: () => selectScanById(store.getState(), 'latest') };
  }

  test('save a trimmed note when the sheet is dismissed', async () => {
    const { getScan } = await openOptions();
    await enterText('Note', ' Haircut ');

    await pressButton('Dismiss');

    expect(getScan().note).toBe('Haircut');
  });

  test.each([
    ['isExcluded', /^Leave out of my long-term trend/],
    ['startsHairstyle', /^New hairstyle/],
  ])('set %s with its switch', async (field, name) => {
    const { getScan } = await openOptions();

    await pressControl('switch', name);

    expect(getScan()[field]).toBe(true);
  });

  test('delete the scan after confirmation', async () => {
    const { getScan } = await openOptions();

    await pressButton('Delete scan');
    await pressButton('Delete');

    expect(getScan()).toBeUndefined();
  });

  test('keep the scan when deletion is cancelled', async () => {
    const { getScan } = await openOptions();

    await pressButton('Delete scan');
    await pressButton('Cancel');

    expect(getScan().status).toBe('complete');
  });
});
