import { createScan } from '../../../../test/factories';
import { relaunchStore, setUpStore } from '../../../../test/launchStore';
import { ZONES } from '../../../domain/zones';
import { selectScanById } from '../../slices/scansSlice';
import { acceptPhoto } from '../capture';

const OFFLINE = { isOnline: false };

function acceptZone(store, zone) {
  return store.dispatch(
    acceptPhoto({ scanId: 'scan', zone, sourceUri: 'file:///shot.jpg' }),
  );
}

const getScan = store => selectScanById(store.getState(), 'scan');

afterEach(() => {
  jest.restoreAllMocks();
});

test('downscales a photo to 1024 px', async () => {
  const { store } = await setUpStore();

  const scan = await acceptZone(store, 'hairline');

  expect(scan.photos.hairline).toMatchObject({ width: 768, height: 1024 });
});

test('keeps an accepted photo when the app is killed', async () => {
  const { store, services } = await setUpStore();
  const scan = await acceptZone(store, 'hairline');

  const relaunched = await relaunchStore(services);

  expect(getScan(relaunched.store)).toEqual(scan);
});

test('dates a scan by the local date of its first photo', async () => {
  const { store, services } = await setUpStore();
  services.clock.setNow('2027-01-08T23:59:00');
  await acceptZone(store, 'hairline');
  services.clock.setNow('2027-01-09T00:01:00');

  const scan = await acceptZone(store, 'crown');

  expect(scan.localDate).toBe('2027-01-08');
});

test('makes a scan pending with its third photo', async () => {
  const { store } = await setUpStore({ session: OFFLINE });
  const statuses = [];

  for (const zone of ZONES) {
    statuses.push((await acceptZone(store, zone)).status);
  }

  expect(statuses).toEqual(['capturing', 'capturing', 'pending']);
});

test('leaves no file when the thumbnail cannot be written', async () => {
  const { store, services } = await setUpStore();
  const { saveJpeg } = services.imageResizer;
  saveJpeg
    .mockImplementationOnce(saveJpeg.getMockImplementation())
    .mockRejectedValueOnce(new Error('Disk full'));

  await expect(acceptZone(store, 'hairline')).rejects.toThrow('Disk full');

  expect(services.files.contents.size).toBe(0);
});

describe('a retake', () => {
  const rejectedScan = createScan({
    id: 'scan',
    status: 'failed',
    attempts: 2,
    failure: { reason: 'photo_unusable', zone: 'crown' },
  });
  const setUpRetake = () =>
    setUpStore({ scans: [rejectedScan], session: OFFLINE });

  test('resets the attempts', async () => {
    const { store } = await setUpRetake();

    const scan = await acceptZone(store, 'crown');

    expect(scan).toMatchObject({
      status: 'pending',
      attempts: 0,
      failure: null,
    });
  });

  test('keeps the other photos', async () => {
    const { store } = await setUpRetake();
    const { hairline, temples } = rejectedScan.photos;

    const scan = await acceptZone(store, 'crown');

    expect(scan.photos).toMatchObject({ hairline, temples });
  });

  test('removes the file of the replaced photo', async () => {
    const { store, services } = await setUpRetake();

    await acceptZone(store, 'crown');

    expect(await services.files.exists(rejectedScan.photos.crown.path)).toBe(
      false,
    );
  });

  test('changes nothing when the state cannot be written', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { store, services } = await setUpRetake();
    const paths = [...services.files.contents.keys()];
    services.stateStorage.setMany
      .mockRejectedValueOnce(new Error('Disk full'))
      .mockRejectedValueOnce(new Error('Disk full'));

    await expect(acceptZone(store, 'crown')).rejects.toThrow('Disk full');

    expect(getScan(store)).toEqual(rejectedScan);
    expect([...services.files.contents.keys()]).toEqual(paths);
  });
});
