import { fireEventAsync, screen } from '@testing-library/react-native';
import { createState } from '../../../../test/factories';
import {
  enterText,
  pressButton,
  pressControl,
} from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { createTreatment } from '../../../../test/routineFactories';
import { selectAllTreatments } from '../../../store/slices/treatmentsSlice';

function renderEditForm(checkIns = {}) {
  const treatment = createTreatment({ name: 'Serum', weekdays: [1] });
  return renderScreen('TreatmentForm', {
    params: { treatmentId: treatment.id },
    state: createState({ treatments: [treatment], checkIns }),
  });
}

test.each(['Name', 'Dose or note (optional)'])(
  'suggests nothing for "%s"',
  async label => {
    await renderScreen('TreatmentForm');

    expect(screen.getByLabelText(label)).toHaveDisplayValue('');
  },
);

describe('saving', () => {
  test('stores every field of a new treatment', async () => {
    const { store } = await renderScreen('TreatmentForm');

    await enterText('Name', '  ビタミン 💊 ');
    await enterText('Dose or note (optional)', '1 capsule');
    await pressControl('radio', 'Supplement');
    await pressControl('checkbox', 'Sunday');
    await pressControl('radio', 'Twice');
    await pressButton('Start date, 8 January 2027');
    await fireEventAsync(
      screen.getByTestId('date-time-picker'),
      'confirm',
      new Date('2026-07-01T23:30'),
    );
    await pressButton('Save');

    expect(selectAllTreatments(store.getState())).toMatchObject([
      {
        name: 'ビタミン 💊',
        doseNote: '1 capsule',
        kind: 'supplement',
        startDate: '2026-07-01',
        schedules: [
          {
            fromDate: '2027-01-08',
            weekdays: [1, 2, 3, 4, 5, 6],
            dosesPerDay: 2,
          },
        ],
      },
    ]);
  });

  test('renames an existing treatment', async () => {
    const { store } = await renderEditForm();

    await enterText('Name', 'Foam');
    await pressButton('Save');

    expect(selectAllTreatments(store.getState())).toMatchObject([
      { id: 'serum', name: 'Foam' },
    ]);
  });

  test('closes the form without a question', async () => {
    const { getRouteName } = await renderScreen('TreatmentForm');

    await enterText('Name', 'Serum');
    await pressButton('Save');

    expect(getRouteName()).toBe('Home');
  });

  test('refuses an empty name', async () => {
    const { store } = await renderScreen('TreatmentForm');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
    expect(selectAllTreatments(store.getState())).toEqual([]);
  });

  test('refuses a schedule without a weekday', async () => {
    await renderEditForm();

    await pressControl('checkbox', 'Monday');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Choose at least one day.',
    );
  });
});

describe('closing', () => {
  async function closeWithTypedName() {
    const rendered = await renderScreen('TreatmentForm');
    await enterText('Name', 'Ser');
    await pressButton('Close');
    return rendered;
  }

  test('leaves an unchanged form at once', async () => {
    const { getRouteName } = await renderEditForm();

    await pressButton('Close');

    expect(getRouteName()).toBe('Home');
  });

  test('keeps the typed text after "Keep editing"', async () => {
    await closeWithTypedName();

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ser');
  });

  test('leaves after "Discard"', async () => {
    const { getRouteName } = await closeWithTypedName();

    await pressButton('Discard');

    expect(getRouteName()).toBe('Home');
  });
});

describe('deleting', () => {
  test('removes the treatment after confirmation', async () => {
    const { store } = await renderEditForm();

    await pressButton('Delete treatment');
    await pressButton('Delete');

    expect(selectAllTreatments(store.getState())).toEqual([]);
  });

  test('keeps the treatment after cancellation', async () => {
    const { store } = await renderEditForm();

    await pressButton('Delete treatment');
    await pressButton('Cancel');

    expect(selectAllTreatments(store.getState())).toHaveLength(1);
  });

  test('says that a treatment with check-ins is archived', async () => {
    await renderEditForm({ '2027-01': { serum: '0001' } });

    await pressButton('Delete treatment');

    expect(screen.getByText(/Serum moves to Archived/)).toBeOnTheScreen();
  });
});
