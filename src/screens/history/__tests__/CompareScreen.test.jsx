import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createState } from '../../../../test/factories';
import {
  createCrownHistory,
  createImportedPhoto,
} from '../../../../test/historyFactories';
import { pressControl } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';

const renderCompare = ({
  params,
  scans = createCrownHistory([47, 50, 58]),
  ...slices
} = {}) =>
  renderScreen('Compare', {
    params,
    state: createState({ hasPlus: true, scans, ...slices }),
  });

const getDifference = () => screen.getByLabelText(/^Difference/);

test('starts with the baseline and the latest scan', async () => {
  await renderCompare();

  expect(getDifference()).toHaveAccessibleName('Difference: +11, in 2 weeks');
});

test('a picked scan replaces the earlier photo', async () => {
  await renderCompare();

  await pressControl('checkbox', /Week 2$/);

  expect(getDifference()).toHaveAccessibleName('Difference: +8, in 7 days');
});

test('a picked scan replaces the later photo once After is chosen', async () => {
  await renderCompare();

  await pressControl('radio', 'After');
  await pressControl('checkbox', /Week 2$/);

  expect(getDifference()).toHaveAccessibleName('Difference: +3, in 7 days');
});

test('orders the two scans by date', async () => {
  await renderCompare({ params: { firstId: 'scan-3', secondId: 'scan-2' } });

  expect(screen.getByLabelText('Score before: 50, Week 2')).toBeOnTheScreen();
});

test('keeps the picked scans when the zone changes', async () => {
  await renderCompare();
  await pressControl('checkbox', /Week 2$/);

  await pressControl('radio', 'Temples');

  expect(
    screen.getByRole('img', { name: 'Temples on 1 January 2027' }),
  ).toBeOnTheScreen();
});

test('the slider sets the opacity of the later photo', async () => {
  await renderCompare();
  await pressControl('radio', 'Fade');

  fireEvent(
    screen.getByLabelText('Fade from before to after'),
    'valueChange',
    80,
  );

  await waitFor(() =>
    expect(screen.getByTestId('fading-photo')).toHaveAnimatedStyle({
      opacity: 0.8,
    }),
  );
});

test('enlarges the photo with the smaller head', async () => {
  const scans = createCrownHistory([47, 58]);
  scans[0].results.crown.headBoundingBox = {
    x: 0.1,
    y: 0.1,
    width: 0.8,
    height: 0.8,
  };
  scans[1].results.crown.headBoundingBox = {
    x: 0.3,
    y: 0.3,
    width: 0.4,
    height: 0.4,
  };

  await renderCompare({ scans });

  expect(
    screen.getByRole('img', { name: 'Crown on 8 January 2027' }),
  ).toHaveStyle({ left: '-50.00%', width: '200.00%' });
});

test('explains why there is no difference across model versions', async () => {
  await renderCompare({
    scans: createCrownHistory([47, 58], { 1: { modelVersion: '2' } }),
  });

  expect(getDifference()).toHaveAccessibleName('Difference: none, in 7 days');
  expect(
    screen.getByText(/^Scoring was updated between these scans/),
  ).toBeOnTheScreen();
});

test('shows an imported photo without a score', async () => {
  await renderCompare({ importedPhotos: [createImportedPhoto()] });

  await pressControl('checkbox', '2 March 2026, Imported');

  expect(
    screen.getByLabelText('Score before: none, Imported'),
  ).toBeOnTheScreen();
});

test('says when a photo file is missing', async () => {
  await renderCompare();

  fireEvent(
    screen.getByRole('img', { name: 'Crown on 8 January 2027' }),
    'error',
  );

  expect(
    screen.getByText('This photo is no longer on your phone'),
  ).toBeOnTheScreen();
});

test('says that one photo is not enough', async () => {
  await renderCompare({ scans: createCrownHistory([47]) });

  expect(screen.getByText('Nothing to compare yet')).toBeOnTheScreen();
});
