import { waitFor } from '@testing-library/react-native';
import { createScan } from '../../../../test/factories';
import { createErrorResponse } from '../../../../test/fakes/createFakeServer';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import {
  launchStore,
  relaunchStore,
  setUpStore,
} from '../../../../test/launchStore';
import {
  createCheckIns,
  createTreatment,
} from '../../../../test/routineFactories';
import { selectAccess } from '../../selectors/access';
import { eraseCancelled, selectIsErasing } from '../../slices/deviceSlice';
import { selectAllScans } from '../../slices/scansSlice';
import { selectEraseFailure, selectToast } from '../../slices/sessionSlice';
import { eraseAllData } from '../erase';
import { syncWithServer } from '../lifecycle';
import { flushState } from '../persistence';

const treatments = [createTreatment()];
const history = {
  scans: [createScan({ status: 'pending' })],
  treatments,
  checkIns: createCheckIns(treatments, '2027-01-01', '2027-01-08'),
};

/** A user with a routine and one scan, whose photos are on the server too. */
async function setUpHistory() {
  const context = await setUpStore(history);
  await context.store.dispatch(syncWithServer());
  const deviceId = await context.services.secureStorage.getDeviceId();
  return { ...context, deviceId };
}

async function expectNothingRemains({ store, services }) {
  const freshServices = createFakeServices();
  await launchStore(freshServices);
  await store.dispatch(flushState());

  expect(services.server.photos).toEqual([]);
  expect(services.files.contents.size).toBe(0);
  expect(services.stateStorage.entries).toEqual({
    ...freshServices.stateStorage.entries,
    entitlement: expect.any(String),
  });
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation();
});

describe('an erase', () => {
  test('leaves nothing on the phone or the server', async () => {
    const context = await setUpHistory();
    await context.services.files.writeText('temporary/report.pdf', 'report');

    await context.store.dispatch(eraseAllData());

    await expectNothingRemains(context);
  });

  test('replaces the device ID', async () => {
    const { store, services, deviceId } = await setUpHistory();

    await store.dispatch(eraseAllData());

    expect([null, deviceId]).not.toContain(
      await services.secureStorage.getDeviceId(),
    );
  });

  test('keeps the device ID until every other step has succeeded', async () => {
    const { store, services, deviceId } = await setUpHistory();
    services.reminders.cancelAll.mockRejectedValue(new Error('Interrupted'));

    await store.dispatch(eraseAllData());

    expect(await services.secureStorage.getDeviceId()).toBe(deviceId);
  });

  test('announces no success when its last step fails', async () => {
    const { store, services } = await setUpHistory();
    services.secureStorage.setDeviceId.mockRejectedValue(new Error('Locked'));

    await store.dispatch(eraseAllData());

    expect(selectToast(store.getState())).toBeNull();
  });

  test('cancels the reminders', async () => {
    const { store, services } = await setUpHistory();
    await services.reminders.schedule([{ id: 'scan-2027-01-15' }]);

    await store.dispatch(eraseAllData());

    expect(services.reminders.scheduledReminders).toEqual([]);
  });

  test('does not end a subscription', async () => {
    const { store, services } = await setUpStore({ hasPlus: true });
    services.billing.controls.setState({ entitlement: 'paid' });

    await store.dispatch(eraseAllData());

    await waitFor(() =>
      expect(selectAccess(store.getState()).hasPlus).toBe(true),
    );
  });

  test.each([
    ['status 500', createErrorResponse(500)],
    ['the 200 of a captive portal', { status: 200, data: '<h1>Sign in</h1>' }],
  ])('is not confirmed by %s', async (_name, response) => {
    const { store, server } = await setUpHistory();
    server.setResponse('erase', response);

    await store.dispatch(eraseAllData());

    expect(selectIsErasing(store.getState())).toBe(true);
    expect(selectEraseFailure(store.getState())).toBe('unconfirmed');
  });
});

describe('with the server down', () => {
  async function setUpFailedErase() {
    const context = await setUpHistory();
    context.server.isReachable = false;
    await context.store.dispatch(eraseAllData());
    return context;
  }

  test('keeps the history on the phone', async () => {
    const { store, services } = await setUpFailedErase();

    expect(selectAllScans(store.getState())).toHaveLength(1);
    expect(services.files.contents.size).toBe(6);
  });

  test('keeps the device ID, without which the server could not erase', async () => {
    const { services, deviceId } = await setUpFailedErase();

    expect(await services.secureStorage.getDeviceId()).toBe(deviceId);
  });

  test('resumes at the next launch', async () => {
    const { server, services } = await setUpFailedErase();
    const relaunched = await relaunchStore(services);
    server.isReachable = true;

    await relaunched.store.dispatch(syncWithServer());

    await expectNothingRemains(relaunched);
  });
});

describe('with an upload in flight', () => {
  async function eraseDuringUpload() {
    const context = await setUpStore(history);
    const upload = context.server.pauseOperation('upload');
    context.store.dispatch(syncWithServer());
    await upload.received;
    const erase = context.store.dispatch(eraseAllData());
    // An erase that did not wait for the upload would finish before this task.
    setImmediate(upload.resume);
    await Promise.all([erase, upload.resumed]);
    return context;
  }

  test('leaves nothing on the phone or the server', async () => {
    await expectNothingRemains(await eraseDuringUpload());
  });

  test('starts no further upload', async () => {
    const { server } = await eraseDuringUpload();

    expect(server.requests.map(request => request.operation)).toEqual([
      'upload',
      'erase',
    ]);
  });
});

describe.each([
  ['removing files', 'files', 'removeAll'],
  ['cancelling reminders', 'reminders', 'cancelAll'],
  ['replacing the device ID', 'secureStorage', 'setDeviceId'],
])('interrupted while %s', (_name, serviceName, methodName) => {
  async function setUpInterruptedErase() {
    const context = await setUpHistory();
    jest
      .spyOn(context.services[serviceName], methodName)
      .mockRejectedValueOnce(new Error('Interrupted'));
    await context.store.dispatch(eraseAllData());
    return { ...context, ...(await relaunchStore(context.services)) };
  }

  test('cannot be cancelled after a relaunch', async () => {
    const { store } = await setUpInterruptedErase();

    store.dispatch(eraseCancelled());

    expect(selectIsErasing(store.getState())).toBe(true);
  });

  test('finishes after a relaunch, without the server', async () => {
    const { store, server, services, deviceId } = await setUpInterruptedErase();
    server.isReachable = false;

    await store.dispatch(syncWithServer());

    await expectNothingRemains({ store, services });
    expect(await services.secureStorage.getDeviceId()).not.toBe(deviceId);
  });
});
