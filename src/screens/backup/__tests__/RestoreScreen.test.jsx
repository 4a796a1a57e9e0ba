import { screen } from '@testing-library/react-native';
import {
  createBackupBytes,
  stubPickedFile,
} from '../../../../test/backupFiles';
import { createScan, createState } from '../../../../test/factories';
import { pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { selectAllScans } from '../../../store/slices/scansSlice';

const backedUpScan = createScan({ localDate: '2026-07-17' });
const currentScan = createScan();

async function chooseBackup(stateOptions) {
  const bytes = await createBackupBytes({ scans: [backedUpScan] });
  const app = await renderScreen('Restore', {
    state: createState(stateOptions),
  });
  stubPickedFile(app.services, bytes);
  await pressButton('Choose a file');
  await screen.findByText('Restore this backup?');
  return app;
}

test('says what the backup would replace', async () => {
  await chooseBackup({ scans: [currentScan] });

  expect(screen.getByText(/This phone has 1 scan\./)).toBeOnTheScreen();
});

test('keeps the history when the user cancels', async () => {
  const { store } = await chooseBackup({ scans: [currentScan] });

  await pressButton('Cancel');

  expect(selectAllScans(store.getState())).toEqual([currentScan]);
});

test('replaces the history when the user confirms', async () => {
  const { store } = await chooseBackup({ scans: [currentScan] });

  await pressButton('Replace my history');

  await screen.findByText('Your history is restored');
  expect(selectAllScans(store.getState())).toEqual([backedUpScan]);
});

test('leads from the welcome screen to Home', async () => {
  const { getRouteName } = await chooseBackup({
    device: { isOnboarded: false },
  });

  await pressButton('Restore my history');

  await screen.findByText('Your history is restored.');
  expect(getRouteName()).toBe('Home');
});

test('names the cause when the file is not a backup', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { services } = await renderScreen('Restore');
  stubPickedFile(services, Buffer.from('%PDF-1.7'));

  await pressButton('Choose a file');

  expect(
    await screen.findByText('This isn’t a Whorl backup'),
  ).toBeOnTheScreen();
});

test('removes the temporary copy of the picked file', async () => {
  const { services } = await chooseBackup();

  expect(services.files.temporaryContents.size).toBe(0);
});
