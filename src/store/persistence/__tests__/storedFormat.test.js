import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import storedState from '../../../../test/fixtures/app-state-v1.json';
import { launchStore } from '../../../../test/launchStore';
import { selectStreak } from '../../selectors/routine';
import {
  selectLatestCompleteScan,
  selectUnfinishedScans,
} from '../../selectors/scans';
import { selectLastBackupDate } from '../../slices/backupSlice';
import { selectIsOnboarded } from '../../slices/deviceSlice';
import { selectSubscriptionStatus } from '../../slices/entitlementSlice';
import { selectAllImportedPhotos } from '../../slices/importedPhotosSlice';
import { selectSettings } from '../../slices/settingsSlice';

// The fixture is what released phones hold. Add a migration instead of editing it.
describe('the stored state of version 1', () => {
  let state;

  beforeAll(async () => {
    const services = createFakeServices();
    for (const [key, value] of Object.entries(storedState)) {
      services.stateStorage.entries[key] = JSON.stringify(value);
    }
    state = (await launchStore(services)).getState();
  });

  test('opens without onboarding', () => {
    expect(selectIsOnboarded(state)).toBe(true);
  });

  test('keeps the scores and the note', () => {
    expect(selectLatestCompleteScan(state)).toMatchObject({
      localDate: '2027-01-01',
      note: 'After a haircut',
      results: { crown: { score: 54, delta: 4 } },
    });
  });

  test('keeps the failed scan', () => {
    expect(selectUnfinishedScans(state)).toMatchObject([
      { failure: { zone: 'crown', rejectionReason: 'blurred' } },
    ]);
  });

  test('keeps the treatment and its check-ins', () => {
    expect(selectStreak(state)).toBe(4);
  });

  test('keeps the imported photo', () => {
    expect(selectAllImportedPhotos(state)).toMatchObject([
      { zone: 'crown', localDate: '2026-07-01' },
    ]);
  });

  test('keeps the settings', () => {
    expect(selectSettings(state)).toMatchObject({
      scanReminderTime: '08:30',
      capture: { crown: { lens: 'back', timerSeconds: 5 } },
    });
  });

  test('keeps the cached entitlement', () => {
    expect(selectSubscriptionStatus(state)).toBe('paid');
  });

  test('keeps the date of the last backup', () => {
    expect(selectLastBackupDate(state)).toBe('2027-01-02');
  });
});
