import { screen } from '@testing-library/react-native';
import { createState } from '../../../../test/factories';
import {
  getCheckbox,
  pressButton,
  pressControl,
} from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { createTreatment } from '../../../../test/routineFactories';

const serum = createTreatment({ name: 'Serum', dosesPerDay: 2 });
const tablet = createTreatment({ name: 'Tablet', doseNote: '1 mg' });

const renderChecklist = options =>
  renderScreen('Home', { state: createState(options) });

test('lists the doses from morning to evening', async () => {
  await renderChecklist({ treatments: [serum, tablet] });

  expect(screen.getAllByRole('checkbox')).toEqual(
    ['Serum, Morning', 'Tablet, 1 mg', 'Serum, Evening'].map(getCheckbox),
  );
});

test('checks the evening dose without the morning one', async () => {
  await renderChecklist({ treatments: [serum] });

  await pressControl('checkbox', 'Serum, Evening');

  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName(
    'Serum, Evening',
  );
});

test('counts a dose that is checked offline', async () => {
  await renderChecklist({
    treatments: [serum, tablet],
    session: { isOnline: false },
  });

  await pressControl('checkbox', 'Tablet, 1 mg');

  expect(screen.getByText('1 of 3 done')).toBeOnTheScreen();
});

test('says when everything is done', async () => {
  await renderChecklist({ treatments: [tablet] });

  await pressControl('checkbox', 'Tablet, 1 mg');

  expect(screen.getByText('All done')).toBeOnTheScreen();
});

test('says when nothing is due', async () => {
  await renderChecklist({ treatments: [createTreatment({ weekdays: [0] })] });

  expect(screen.getByText('Nothing is due today')).toBeOnTheScreen();
});

test('opens the form when there is no treatment', async () => {
  const { getRouteName } = await renderChecklist();

  await pressButton(/Add a treatment/);

  expect(getRouteName()).toBe('TreatmentForm');
});
