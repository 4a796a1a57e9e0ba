import {
  fireEvent,
  fireEventAsync,
  screen,
} from '@testing-library/react-native';
import { createState } from '../../../../test/factories';
import {
  createCrownHistory,
  createImportedPhoto,
  createWeeklyScans,
} from '../../../../test/historyFactories';
import {
  getButton,
  pressButton,
  pressControl,
} from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { selectAllImportedPhotos } from '../../../store/slices/importedPhotosSlice';

const SCANS = createCrownHistory([41, 42, 43, 44, 45]);
const IMPORTED_PHOTO = createImportedPhoto({ id: 'import' });

const renderTimeline = (params, slices) =>
  renderScreen('Timeline', {
    params,
    state: createState({ hasPlus: true, scans: SCANS, ...slices }),
  });

test('starts at the latest photo', async () => {
  await renderTimeline();

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Crown on 8 January 2027',
  );
});

test('shows the score of the page that was swiped to', async () => {
  await renderTimeline();

  fireEvent(screen.getByTestId('pager'), 'pageChange', 3);

  expect(getButton('1 January 2027, Week 4, score 44')).toBeOnTheScreen();
});

test('moves the pager to a pressed thumbnail', async () => {
  await renderTimeline();

  await pressControl('checkbox', '18 December 2026, Week 2');

  expect(screen.getByTestId('pager')).toHaveProp('pageIndex', 1);
});

test('loads photos only on the current page and its neighbours', async () => {
  await renderTimeline({ scanId: 'scan-3' });

  expect(
    screen.getAllByLabelText(/^Crown on/, { includeHiddenElements: true }),
  ).toHaveLength(3);
});

test('keeps the scan when the zone changes', async () => {
  await renderTimeline({ scanId: 'scan-3' });

  await pressControl('radio', 'Temples');

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Temples on 25 December 2026',
  );
});

test('compares the current scan with the baseline', async () => {
  await renderTimeline({ scanId: 'scan-3' });

  await pressButton('Compare this photo');

  expect(screen.getByLabelText('Difference: +2, in 2 weeks')).toBeOnTheScreen();
});

test('offers an import when there are no photos', async () => {
  const { getRouteName } = await renderTimeline({}, { scans: [] });

  await pressButton('Import earlier photos');

  expect(getRouteName()).toBe('ImportPhotos');
});

describe('a history of 100 scans', () => {
  const scans = createWeeklyScans(100);

  function swipePages(pageCount, direction) {
    for (let swipeIndex = 0; swipeIndex < pageCount; swipeIndex++) {
      const pager = screen.getByTestId('pager');
      const nextIndex = pager.props.pageIndex + direction;
      if (pager.props.children[nextIndex]) {
        fireEvent(pager, 'pageChange', nextIndex);
      }
    }
  }

  test('gives the pager 52 pages', async () => {
    await renderTimeline({}, { scans });

    expect(screen.getByTestId('pager').props.children).toHaveLength(52);
  });

  test.each([
    ['backwards', -1, 'Crown on 27 June 2025'],
    ['forwards', 1, 'Crown on 21 August 2026'],
  ])(
    'swipes %s beyond the initial pages',
    async (_name, direction, expectedName) => {
      await renderTimeline({ scanId: 'scan-50' }, { scans });

      swipePages(30, direction);

      expect(screen.getByRole('img')).toHaveAccessibleName(expectedName);
    },
  );
});

describe('an imported photo', () => {
  async function openPhotoOptions() {
    const app = await renderTimeline(
      { scanId: 'import' },
      { importedPhotos: [IMPORTED_PHOTO] },
    );
    await app.services.files.writeText(IMPORTED_PHOTO.path, 'photo');
    await pressButton(/^Edit imported photo/);
    return app;
  }

  async function deletePhoto() {
    await pressButton('Delete photo');
    await pressButton('Delete');
  }

  test('moves to the page of its new date', async () => {
    await openPhotoOptions();

    await pressButton(/^Change date/);
    fireEvent(
      screen.getByTestId('date-time-picker'),
      'confirm',
      new Date(2026, 11, 20, 23),
    );
    await pressButton('Dismiss');

    expect(screen.getByRole('img')).toHaveAccessibleName(
      'Crown on 20 December 2026',
    );
    expect(screen.getByText('3 of 6')).toBeOnTheScreen();
  });

  test('can be moved to another zone', async () => {
    const { store } = await openPhotoOptions();

    await fireEventAsync.press(
      screen.getAllByRole('radio', { name: 'Temples' }).at(-1),
    );

    expect(selectAllImportedPhotos(store.getState())).toMatchObject([
      { zone: 'temples' },
    ]);
  });

  test('is deleted with its file', async () => {
    const { store, services } = await openPhotoOptions();

    await deletePhoto();

    expect(selectAllImportedPhotos(store.getState())).toEqual([]);
    expect(await services.files.exists(IMPORTED_PHOTO.path)).toBe(false);
  });

  test('stays, with a message, when its file cannot be deleted', async () => {
    const { store, services } = await openPhotoOptions();
    jest
      .spyOn(services.files, 'remove')
      .mockRejectedValue(new Error('Read-only storage'));
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    await deletePhoto();

    expect(
      await screen.findByText('The photo couldn’t be deleted. Try again.'),
    ).toBeOnTheScreen();
    expect(selectAllImportedPhotos(store.getState())).toEqual([IMPORTED_PHOTO]);
  });
});
