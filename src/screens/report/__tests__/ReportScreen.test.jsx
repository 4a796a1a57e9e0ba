import { act, fireEvent, screen } from '@testing-library/react-native';
import { createState } from '../../../../test/factories';
import {
  createImportedPhoto,
  createWeeklyScans,
} from '../../../../test/historyFactories';
import {
  getButton,
  pressButton,
  pressControl,
} from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';

const REPORT_PATH = 'temporary/report/whorl-report-2027-01-08.pdf';

const renderReportScreen = ({ range, ...slices } = {}) =>
  renderScreen('Report', {
    params: { range },
    state: createState({
      hasPlus: true,
      scans: createWeeklyScans(20),
      ...slices,
    }),
  });

/** Starts a report whose PDF is saved only when the returned function is called. */
async function startStalledReport({ pdf }) {
  let finishSaving;
  pdf.savePdf.mockReturnValueOnce(
    new Promise(resolve => {
      finishSaving = resolve;
    }),
  );
  await act(async () => {
    fireEvent.press(getButton('Create report'));
  });
  return () => act(async () => finishSaving());
}

test('opens the share sheet with the PDF', async () => {
  const { services } = await renderReportScreen();

  await pressButton('Create report');

  expect(services.sharing.shareFile).toHaveBeenCalledWith(
    REPORT_PATH,
    'application/pdf',
  );
});

test('reports on the chosen range', async () => {
  const { services } = await renderReportScreen();

  await pressControl('radio', '3 months');
  await pressButton('Create report');

  expect(await services.files.readText(REPORT_PATH)).toContain(
    '9 Oct 2026 to 8 Jan 2027 · 14 scans',
  );
});

test('shows progress while the PDF is being saved', async () => {
  const { services } = await renderReportScreen();

  await startStalledReport(services);

  expect(getButton('Creating report')).toBeBusy();
});

test('does not open the share sheet after the user has left', async () => {
  const { services } = await renderReportScreen();
  const finishSaving = await startStalledReport(services);

  await pressButton('Back');
  await finishSaving();

  expect(services.sharing.shareFile).not.toHaveBeenCalled();
});

test('shares the same PDF again after a cancelled share sheet', async () => {
  const { services } = await renderReportScreen();
  services.sharing.shareFile.mockResolvedValueOnce(false);
  await pressButton('Create report');

  await pressButton('Share report');

  expect(services.sharing.shareFile).toHaveBeenCalledTimes(2);
  expect(services.pdf.savePdf).toHaveBeenCalledTimes(1);
});

test.each([
  ['pdf', 'savePdf', 'The report couldn’t be created'],
  ['sharing', 'shareFile', 'The report couldn’t be shared'],
])(
  'says so when %s.%s fails',
  async (serviceName, methodName, expectedTitle) => {
    const { services } = await renderReportScreen();
    services[serviceName][methodName].mockRejectedValueOnce(
      new Error('Unavailable'),
    );
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    await pressButton('Create report');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  },
);

test('cannot be created without a photo', async () => {
  await renderReportScreen({ scans: [] });

  expect(screen.queryByRole('button', { name: 'Create report' })).toBeNull();
});

test('can be created from imported photos alone', async () => {
  await renderReportScreen({
    scans: [],
    importedPhotos: [createImportedPhoto()],
  });

  await pressButton('Create report');

  expect(screen.getByText('Your report is ready')).toBeOnTheScreen();
});

test('says when the range leaves out imported photos', async () => {
  await renderReportScreen({
    range: '6m',
    importedPhotos: [createImportedPhoto()],
  });

  expect(
    screen.getByText('Choose All to include your earlier imported photos.'),
  ).toBeOnTheScreen();
});

test('offers a scan when there is nothing to report', async () => {
  const { getRouteName } = await renderReportScreen({ scans: [] });

  await pressButton('Start scan');

  expect(getRouteName()).toBe('Capture');
});
