import { screen } from '@testing-library/react-native';
import { createScan, createState } from '../../../../test/factories';
import { pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';

const createScans = scanCount =>
  Array.from({ length: scanCount }, () => createScan());

test('shares a ZIP file named after the date', async () => {
  const { services } = await renderScreen('Backup');

  await pressButton('Create backup');

  await screen.findByText('Your backup is ready');
  expect(services.sharing.shareFile).toHaveBeenCalledWith(
    'temporary/backup/whorl-backup-2027-01-08.zip',
    'application/zip',
  );
});

test('shows a failure of the share sheet', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { services } = await renderScreen('Backup');
  services.sharing.shareFile.mockRejectedValue(new Error('No activity'));

  await pressButton('Create backup');

  expect(await screen.findByText('The backup wasn’t saved')).toBeOnTheScreen();
});

test('Settings shows the date of the last backup', async () => {
  await renderScreen('Settings', {
    state: createState({ backup: { lastBackupDate: '2026-12-18' } }),
  });

  expect(screen.getByText('Last backup 18 December 2026')).toBeOnTheScreen();
});

describe('the prompt on Home', () => {
  const renderHome = (scanCount, promptBaseScanCount) =>
    renderScreen('Home', {
      state: createState({
        scans: createScans(scanCount),
        backup: { promptBaseScanCount },
      }),
    });

  test('appears 12 scans after the last backup', async () => {
    await renderHome(14, 2);

    expect(screen.getByText('Keep your history safe')).toBeOnTheScreen();
  });

  test('is absent 11 scans after the last backup', async () => {
    await renderHome(13, 2);

    expect(screen.queryByText('Keep your history safe')).toBeNull();
  });

  test('closes on "Not now"', async () => {
    await renderHome(12, 0);

    await pressButton('Not now');

    expect(screen.queryByText('Keep your history safe')).toBeNull();
  });
});
