import {
  fireEvent,
  fireEventAsync,
  screen,
} from '@testing-library/react-native';
import { createState } from '../../../../test/factories';
import { pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { selectAllImportedPhotos } from '../../../store/slices/importedPhotosSlice';
import { selectAllScans } from '../../../store/slices/scansSlice';

async function pickPhotos(...localDates) {
  const app = await renderScreen('ImportPhotos', {
    state: createState({ hasPlus: true }),
  });
  app.services.photoPicker.pickPhotos.mockResolvedValue(
    localDates.map((localDate, index) => ({
      uri: `file:///picked/${index}.jpg`,
      localDate,
    })),
  );
  await pressButton('Choose photos');
  return app;
}

async function chooseCrownForAll() {
  for (const option of await screen.findAllByRole('radio', { name: 'Crown' })) {
    await fireEventAsync.press(option);
  }
}

test('stores a photo with its own date and the chosen zone', async () => {
  const { store } = await pickPhotos('2026-03-14');
  await chooseCrownForAll();

  await pressButton('Import 1 photo');

  await screen.findByText('1 photo imported');
  expect(selectAllImportedPhotos(store.getState())).toMatchObject([
    { zone: 'crown', localDate: '2026-03-14' },
  ]);
});

test('creates no scan', async () => {
  const { store } = await pickPhotos('2026-03-14');
  await chooseCrownForAll();

  await pressButton('Import 1 photo');

  await screen.findByText('1 photo imported');
  expect(selectAllScans(store.getState())).toEqual([]);
});

test('lets the user change the date', async () => {
  await pickPhotos('2026-03-14');

  await pressButton(/Date of photo 1/);
  fireEvent(
    screen.getByTestId('date-time-picker'),
    'confirm',
    new Date(2025, 11, 31, 23, 30),
  );

  expect(screen.getByText('31 December 2025')).toBeOnTheScreen();
});

test.each([null, '2031-01-01'])(
  'asks for a date when the photo has %s',
  async localDate => {
    await pickPhotos(localDate);
    await chooseCrownForAll();

    await pressButton('Import 1 photo');

    expect(screen.getByText('Choose a date.')).toBeOnTheScreen();
  },
);

test('asks for a zone instead of guessing one', async () => {
  await pickPhotos('2026-03-14');

  await pressButton('Import 1 photo');

  expect(screen.getByText('Choose a zone.')).toBeOnTheScreen();
});

test('imports the other photos when one is unreadable', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { store, services } = await pickPhotos('2026-03-14', '2026-05-02');
  services.imageResizer.saveJpeg.mockRejectedValueOnce(
    new Error('Cannot decode'),
  );
  await chooseCrownForAll();

  await pressButton('Import 2 photos');

  await screen.findByText(/The photos still listed weren’t imported/);
  expect(selectAllImportedPhotos(store.getState())).toMatchObject([
    { localDate: '2026-05-02' },
  ]);
});

describe('when the state cannot be written', () => {
  let app;

  beforeEach(async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    app = await pickPhotos('2026-03-14');
    await chooseCrownForAll();
    app.services.stateStorage.setMany.mockRejectedValue(new Error('ENOSPC'));
    await pressButton('Import 1 photo');
    await screen.findByText(/The photos still listed weren’t imported/);
  });

  test('adds no photo to the history', () => {
    expect(selectAllImportedPhotos(app.store.getState())).toEqual([]);
  });

  test('leaves no file', () => {
    expect(app.services.files.contents.size).toBe(0);
  });
});

test('asks before discarding picked photos', async () => {
  await pickPhotos('2026-03-14');

  await pressButton('Back');

  expect(await screen.findByText('Leave without importing?')).toBeOnTheScreen();
});
