import { act, screen } from '@testing-library/react-native';
import { createScan, createState } from '../../../../test/factories';
import {
  getButton,
  pressButton,
  pressControl,
} from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import {
  createArchivedTreatment,
  createTreatment,
} from '../../../../test/routineFactories';
import { selectAllScans } from '../../../store/slices/scansSlice';
import { dateChanged } from '../../../store/slices/sessionSlice';

const serum = createTreatment({ name: 'Serum' });
const baseline = createScan({ localDate: '2027-01-01' });
const todayScan = createScan({
  scores: { hairline: 63, crown: 56, temples: 55 },
});

const renderCalendar = options =>
  renderScreen('Calendar', { state: createState(options) });

const getDay = name => screen.getByRole('radio', { name });

describe('the month grid', () => {
  test('marks a date with a scan', async () => {
    await renderCalendar({ scans: [baseline] });

    expect(getDay(/scan/)).toHaveAccessibleName('Friday 1 January, scan');
  });

  test('marks only the dates on which every treatment was done', async () => {
    await renderCalendar({
      treatments: [serum, createTreatment({ name: 'Tablet' })],
      checkIns: { '2027-01': { serum: '11', tablet: '011' } },
    });

    expect(getDay(/routine done/)).toHaveAccessibleName(
      'Saturday 2 January, routine done',
    );
  });

  test('shows the days of the previous month', async () => {
    await renderCalendar();

    await pressButton('Previous month');

    expect(getDay('Thursday 31 December')).toBeOnTheScreen();
  });

  test('returns to today from another month', async () => {
    await renderCalendar();
    await pressButton('Next month');
    await pressControl('radio', 'Sunday 28 February');

    await pressButton('Today');

    expect(getDay('Today, Friday 8 January')).toBeChecked();
  });

  test('follows today into a new month', async () => {
    const { store } = await renderCalendar();

    await act(async () => store.dispatch(dateChanged('2027-02-01')));

    expect(getDay('Today, Monday 1 February')).toBeChecked();
  });
});

describe('the scans of a date', () => {
  test('show their scores', async () => {
    await renderCalendar({ hasPlus: true, scans: [baseline, todayScan] });

    expect(getButton(/Week 2 scan/)).toHaveTextContent(
      /Hairline63Crown56Temples55/,
    );
  });

  test('are all listed', async () => {
    await renderCalendar({ hasPlus: true, scans: [todayScan, createScan()] });

    expect(screen.getAllByRole('button', { name: /Crown/ })).toHaveLength(2);
  });

  test('open the baseline result for a free user', async () => {
    const { getRouteName } = await renderCalendar({ scans: [baseline] });

    await pressControl('radio', 'Friday 1 January, scan');
    await pressButton(/Baseline scan/);

    expect(getRouteName()).toBe('Result');
  });

  test('open the progress of a pending scan', async () => {
    const { getRouteName } = await renderCalendar({
      scans: [createScan({ status: 'pending' })],
      session: { isOnline: false },
    });

    await pressButton(/Waiting to send/);

    expect(getRouteName()).toBe('Analysing');
  });
});

describe('a locked scan', () => {
  const scans = [baseline, todayScan];

  test('shows no photo or score', async () => {
    await renderCalendar({ scans });

    expect(screen.queryByText(/Crown/)).toBeNull();
  });

  test('leads to the paywall', async () => {
    const { getRouteName } = await renderCalendar({ scans });

    await pressButton('See Whorl Plus');

    expect(getRouteName()).toBe('Paywall');
  });

  test('can be deleted', async () => {
    const { store } = await renderCalendar({ scans });

    await pressButton('Delete scan');
    await pressButton('Delete');

    expect(selectAllScans(store.getState())).toEqual([baseline]);
  });
});

describe('the check-ins of a date', () => {
  test('are editable in the past', async () => {
    await renderCalendar({ treatments: [serum] });

    await pressControl('radio', 'Monday 4 January');
    await pressControl('checkbox', /Serum/);

    expect(getDay('Monday 4 January, routine done')).toBeOnTheScreen();
  });

  test('are listed without checkboxes in the future', async () => {
    await renderCalendar({ treatments: [serum] });

    await pressControl('radio', 'Saturday 9 January');

    expect(screen.getByText('Serum')).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  test('include a treatment that was archived later', async () => {
    await renderCalendar({
      treatments: [createArchivedTreatment({ stopDate: '2027-01-03' })],
      checkIns: { '2027-01': { serum: '1' } },
    });

    await pressControl('radio', /Friday 1 January/);

    expect(screen.getByRole('checkbox', { name: /Serum/ })).toBeChecked();
  });
});

test('explains an empty date', async () => {
  await renderCalendar();

  await pressControl('radio', 'Monday 4 January');

  expect(screen.getByText('Nothing on this day')).toBeOnTheScreen();
});

test('announces the next scan on its date', async () => {
  await renderCalendar({ scans: [todayScan] });

  await pressControl('radio', 'Friday 15 January');

  expect(screen.getByText('Your next scan')).toBeOnTheScreen();
});

test('names the year of a date in another year', async () => {
  await renderCalendar();

  await pressButton('Previous month');
  await pressControl('radio', 'Thursday 31 December');

  expect(screen.getByText('31 December 2026')).toBeOnTheScreen();
});

test('does not call a scan upcoming when travel has put its date in the future', async () => {
  await renderCalendar({ scans: [createScan({ localDate: '2027-01-09' })] });

  await pressControl('radio', 'Saturday 9 January, scan');

  expect(screen.queryByText('Coming up')).toBeNull();
});
