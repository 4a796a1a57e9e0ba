import { act, screen } from '@testing-library/react-native';
import { createState } from '../../../../test/factories';
import {
  getCheckbox,
  pressButton,
  pressControl,
} from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import {
  createArchivedTreatment,
  createTreatment,
} from '../../../../test/routineFactories';
import { dateChanged } from '../../../store/slices/sessionSlice';

function renderRoutine(log, treatment = createTreatment({ name: 'Serum' })) {
  const checkIns = { '2027-01': { [treatment.id]: log } };
  return renderScreen('Routine', {
    state: createState({ treatments: [treatment], checkIns }),
  });
}

test('opens the form from the empty state', async () => {
  const { getRouteName } = await renderScreen('Routine');

  await pressButton('Add a treatment');

  expect(getRouteName()).toBe('TreatmentForm');
});

test('says what remains to extend the streak', async () => {
  await renderRoutine('1111111');

  expect(screen.getByText('1 more today makes it 8')).toBeOnTheScreen();
});

test('shows the adherence of the last 30 days', async () => {
  await renderRoutine('11011101');

  expect(
    screen.getByLabelText('75% done in the last 30 days'),
  ).toBeOnTheScreen();
});

test('extends the streak when today is checked', async () => {
  await renderRoutine('1111111');

  await pressControl('checkbox', 'Serum, today');

  expect(screen.getByText('8-day streak')).toBeOnTheScreen();
});

test('repairs the streak when a past date is checked', async () => {
  await renderRoutine('1111011');

  await pressControl('checkbox', 'Serum, Tuesday 5 January');

  expect(screen.getByText('7-day streak')).toBeOnTheScreen();
});

test('records one of two doses with one press', async () => {
  await renderRoutine('3', createTreatment({ dosesPerDay: 2 }));

  await pressControl('checkbox', 'Serum, today, 0 of 2 done');

  expect(getCheckbox('Serum, today, 1 of 2 done')).toBePartiallyChecked();
});

test('clears a finished check-in with another press', async () => {
  await renderRoutine('11111111');

  await pressControl('checkbox', 'Serum, today');

  expect(getCheckbox('Serum, today')).not.toBeChecked();
});

test('starts an unchecked day at midnight', async () => {
  const { store } = await renderRoutine('11111111');

  await act(async () => store.dispatch(dateChanged('2027-01-09')));

  expect(getCheckbox('Serum, today')).not.toBeChecked();
});

test('has a checkbox only for the dates on which a treatment is due', async () => {
  await renderRoutine('001', createTreatment({ weekdays: [0] }));

  expect(screen.getByRole('checkbox')).toHaveAccessibleName(
    'Serum, Sunday 3 January',
  );
});

test('restores an archived treatment', async () => {
  await renderRoutine('1', createArchivedTreatment({ stopDate: '2027-01-03' }));

  await pressButton('Restore Serum');

  expect(getCheckbox('Serum, today')).toBeOnTheScreen();
});
