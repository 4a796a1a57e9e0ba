import { fireEvent, screen, within } from '@testing-library/react-native';
import { createScan, createState } from '../../../../test/factories';
import {
  createCrownHistory,
  createStepScores,
  createWeeklyScans,
} from '../../../../test/historyFactories';
import { pressButton, pressControl } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { createArchivedTreatment } from '../../../../test/routineFactories';

const renderProgress = (scans, slices) =>
  renderScreen('Progress', {
    state: createState({ hasPlus: true, scans, ...slices }),
  });

const getChart = () => screen.getByRole('img', { name: /^Chart of/ });

describe('for a free user', () => {
  test('shows no chart', async () => {
    await renderProgress(createWeeklyScans(3), { hasPlus: false });

    expect(screen.queryByRole('img', { name: /^Chart of/ })).toBeNull();
  });

  test('the card opens the paywall', async () => {
    const { getRouteName } = await renderProgress([], { hasPlus: false });

    await pressButton('See Whorl Plus');

    expect(getRouteName()).toBe('Paywall');
  });
});

test('offers a scan when there are none', async () => {
  const { getRouteName } = await renderProgress([]);

  await pressButton('Start scan');

  expect(getRouteName()).toBe('Capture');
});

describe('long-term answer', () => {
  test('says what is still needed after one scan', async () => {
    await renderProgress([createScan()]);

    expect(
      screen.getByText(/About 12 more weekly scans to go/),
    ).toBeOnTheScreen();
  });

  test('follows the selected range', async () => {
    await renderProgress(createCrownHistory(createStepScores(60, 40, 50)));
    expect(
      screen.getByRole('heading', { name: 'No clear change' }),
    ).toBeOnTheScreen();

    await pressControl('radio', 'All');

    expect(
      screen.getByRole('heading', { name: 'Your crown looks fuller' }),
    ).toBeOnTheScreen();
  });

  test('names the zones that did not change', async () => {
    await renderProgress(createCrownHistory(createStepScores(14, 40, 50)));

    expect(
      screen.getByText('No clear change at your hairline and temples.'),
    ).toBeOnTheScreen();
  });

  test('links "No clear change" to the first and latest photo of the range', async () => {
    await renderProgress(createWeeklyScans(30));

    await pressButton('Compare photos');

    expect(screen.getByText('in 26 weeks')).toBeOnTheScreen();
  });
});

describe('chart', () => {
  test('has a text alternative with scores and treatment dates', async () => {
    const treatment = createArchivedTreatment({
      fromDate: '2026-12-26',
      stopDate: '2027-01-05',
    });

    await renderProgress(createCrownHistory([47, 50, 58]), {
      treatments: [treatment],
    });

    expect(getChart()).toHaveAccessibleName(
      /Crown: 47 on 25 December 2026, 58 on 8 January 2027\..* Started Serum on 26 December 2026\. Stopped Serum on 5 January 2027\./,
    );
  });

  test('drops a zone that is toggled off', async () => {
    await renderProgress(createWeeklyScans(3));

    await pressControl('checkbox', 'Crown');

    expect(getChart()).not.toHaveAccessibleName(/Crown/);
  });

  test('asks for a zone when all are toggled off', async () => {
    await renderProgress(createWeeklyScans(3));

    await pressControl('checkbox', 'Hairline');
    await pressControl('checkbox', 'Crown');
    await pressControl('checkbox', 'Temples');

    expect(
      screen.getByText('Choose a zone to see its scores'),
    ).toBeOnTheScreen();
  });

  test('shows the scan nearest to a tap', async () => {
    await renderProgress(createCrownHistory([47, 50, 58]));

    fireEvent(getChart(), 'responderRelease', {
      nativeEvent: { locationX: 35 },
    });

    expect(
      within(screen.getByLabelText('Selected scan')).getByRole('button'),
    ).toHaveAccessibleName(
      '25 Dec 2026, Baseline, Hairline 60, Crown 47, Temples 55',
    );
  });

  test('offers the whole history when the range has no scan', async () => {
    await renderProgress([createScan({ localDate: '2026-03-06' })]);

    await pressButton('Show all scans');

    expect(getChart()).toHaveAccessibleName(/^Chart of 1 scan\./);
  });
});

test('renders only the newest rows of 520 scans', async () => {
  await renderProgress(createWeeklyScans(520));

  const rows = screen.getAllByRole('button', { name: /Hairline 60/ });

  expect(rows).toHaveLength(4);
  expect(rows[0]).toHaveAccessibleName(/Week 520/);
});

test.each([
  ['Result', /Baseline, Hairline 60/],
  ['Compare', 'Compare'],
  ['Timeline', /^Timeline/],
  ['Report', /^Report for your doctor/],
  ['ImportPhotos', /^Import earlier photos/],
])('opens %s', async (routeName, buttonName) => {
  const { getRouteName } = await renderProgress([createScan()]);

  await pressButton(buttonName);

  expect(getRouteName()).toBe(routeName);
});
