import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createScan } from '../../../../test/factories';
import { writeScanFiles } from '../../../../test/fakes/createFakeFiles';
import { getButton, pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import {
  createCapturingScan,
  createRejectedScan,
  createSecondWeekState,
} from '../../../../test/scanFactories';
import { selectScanById } from '../../../store/slices/scansSlice';

async function renderAnalysing(scan) {
  const view = await renderScreen('Analysing', {
    params: { scanId: scan.id },
    state: createSecondWeekState(scan),
  });
  writeScanFiles(view.services.files, [scan]);
  return view;
}

/** Retries a failed scan and holds its request for `operation`. */
async function retryAndPauseOperation(operation) {
  const { services } = await renderAnalysing(createScan({ status: 'failed' }));
  const pause = services.server.pauseOperation(operation);
  fireEvent.press(getButton('Retry'));
  await act(() => pause.received);
  return services.server;
}

test('shows the upload', async () => {
  await retryAndPauseOperation('upload');

  expect(screen.getByText('Sending your photos')).toBeOnTheScreen();
});

test('marks each zone that the server has measured', async () => {
  const server = await retryAndPauseOperation('analyse');

  await act(async () =>
    server.sockets[0].emitEvent({
      status: 'running',
      completedZones: ['hairline', 'crown'],
    }),
  );

  expect(screen.getAllByText('Measured')).toHaveLength(2);
});

test('says that a pending scan is saved', async () => {
  await renderAnalysing(createScan({ status: 'pending' }));

  expect(screen.getByText('Saved and waiting to send')).toBeOnTheScreen();
});

test('opens the camera for a scan that lacks photos', async () => {
  const { getRouteName } = await renderAnalysing(createCapturingScan());

  expect(getRouteName()).toBe('Capture');
});

describe('a failed scan', () => {
  // 30 seconds after the fake clock's time.
  const retryAt = '2027-01-08T15:00:30.000Z';
  const busyScan = createScan({
    status: 'failed',
    failure: { reason: 'busy', retryAt },
  });

  test('leads to the result after a successful retry', async () => {
    const { getRouteName } = await renderAnalysing(
      createScan({ status: 'failed' }),
    );

    await pressButton('Retry');

    expect(getRouteName()).toBe('Result');
  });

  test('cannot be retried before its Retry-After time', async () => {
    await renderAnalysing(busyScan);

    expect(getButton('Retry in 30 s')).toBeDisabled();
  });

  test('can be retried from its Retry-After time', async () => {
    const { services } = await renderAnalysing(busyScan);

    services.clock.setNow(retryAt);

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeEnabled();
  });

  test('offers Delete in place of Retry after 3 attempts', async () => {
    await renderAnalysing(createScan({ status: 'failed', attempts: 3 }));

    expect(getButton('Delete scan')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  test('is deleted after confirmation', async () => {
    const { store } = await renderAnalysing(
      createScan({ status: 'failed', attempts: 3 }),
    );

    await pressButton('Delete scan');
    await pressButton('Delete');

    expect(store.getState().scans.ids).toEqual(['baseline']);
  });
});

describe('an unusable photo', () => {
  test('is the only photo that a retake replaces', async () => {
    const scan = createRejectedScan();
    const { store, getRouteName } = await renderAnalysing(scan);

    await pressButton('Retake crown photo');
    await pressButton('Take photo');
    await pressButton('Use photo');

    await waitFor(() => expect(getRouteName()).toBe('Result'));
    const { photos } = selectScanById(store.getState(), scan.id);
    const replacedZones = Object.keys(photos).filter(
      zone => photos[zone].id !== scan.photos[zone].id,
    );
    expect(replacedZones).toEqual(['crown']);
  });

  test('is marked as less reliable after "Use it anyway"', async () => {
    await renderAnalysing(createRejectedScan({ rejectionCount: 2 }));

    await pressButton('Use it anyway');

    expect(screen.getByText('Less reliable photo')).toBeOnTheScreen();
  });

  test('is replaced by a new scan after 6 days', async () => {
    await renderAnalysing(createRejectedScan({ localDate: '2027-01-01' }));

    await pressButton('Start a new scan');
    await pressButton('Delete and start again');

    expect(screen.getByLabelText('Step 1 of 3: Hairline')).toBeOnTheScreen();
  });
});
