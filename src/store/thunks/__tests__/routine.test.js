import { TODAY } from '../../../../test/factories';
import { relaunchStore, setUpStore } from '../../../../test/launchStore';
import {
  createArchivedTreatment,
  createCheckIns,
  createTreatment,
  createTreatmentValues,
} from '../../../../test/routineFactories';
import { getDayStatus } from '../../../domain/routine/routineDay';
import { treatmentSchema } from '../../../domain/routine/treatmentSchema';
import {
  selectArchivedTreatments,
  selectRoutine,
  selectStreak,
} from '../../selectors/routine';
import { selectCheckIns } from '../../slices/checkInsSlice';
import {
  selectAllTreatments,
  selectTreatmentById,
} from '../../slices/treatmentsSlice';
import { flushState } from '../persistence';
import {
  addTreatment,
  deleteTreatment,
  editTreatment,
  recordDoses,
  restoreTreatment,
} from '../routine';

const serum = createTreatment({ name: 'Serum' });
const todayCheckIn = { treatment: serum, localDate: TODAY };

function setUpRoutine(log, treatments = [serum]) {
  const checkIns = log ? { '2027-01': { serum: log } } : {};
  return setUpStore({ treatments, checkIns });
}

const getStatus = (store, localDate) =>
  getDayStatus(selectRoutine(store.getState()), localDate);

const getSchedules = store =>
  selectTreatmentById(store.getState(), 'serum').schedules;

describe('addTreatment', () => {
  test('stores a treatment that the stored schema accepts', async () => {
    const { store } = await setUpStore();

    store.dispatch(addTreatment(createTreatmentValues()));

    const [treatment] = selectAllTreatments(store.getState());
    expect(treatmentSchema.parse(treatment)).toEqual(treatment);
  });

  test('keeps the streak when the start date is in the past', async () => {
    const { store } = await setUpRoutine('1111111');

    store.dispatch(
      addTreatment(createTreatmentValues({ startDate: '2026-06-01' })),
    );

    expect(selectStreak(store.getState())).toBe(7);
  });
});

describe('editTreatment', () => {
  test('applies a new schedule from today', async () => {
    const { store } = await setUpRoutine('11111111');

    store.dispatch(
      editTreatment('serum', createTreatmentValues({ dosesPerDay: 2 })),
    );

    expect(getStatus(store, '2027-01-07')).toBe('complete');
    expect(getStatus(store, TODAY)).toBe('incomplete');
  });

  test('adds no schedule for a new name', async () => {
    const { store } = await setUpRoutine();

    store.dispatch(
      editTreatment('serum', createTreatmentValues({ name: 'Foam' })),
    );

    expect(getSchedules(store)).toHaveLength(1);
  });
});

describe('deleteTreatment', () => {
  test('removes a treatment without check-ins', async () => {
    const { store } = await setUpRoutine();

    store.dispatch(deleteTreatment('serum'));

    expect(selectAllTreatments(store.getState())).toEqual([]);
  });

  test('removes a treatment whose only check-in was undone', async () => {
    const { store } = await setUpRoutine('00000001');
    store.dispatch(recordDoses(todayCheckIn, []));

    store.dispatch(deleteTreatment('serum'));

    expect(selectAllTreatments(store.getState())).toEqual([]);
  });

  test('archives a treatment with check-ins', async () => {
    const { store } = await setUpRoutine('1');

    store.dispatch(deleteTreatment('serum'));

    expect(selectArchivedTreatments(store.getState())).toMatchObject([
      { id: 'serum', archivedAt: '2027-01-08T15:00:00.000Z' },
    ]);
  });

  test('keeps a check-in that was finished today', async () => {
    const { store } = await setUpRoutine('11111111');

    store.dispatch(deleteTreatment('serum'));

    expect(getStatus(store, TODAY)).toBe('complete');
  });

  test('no longer expects a dose that is still open today', async () => {
    const { store } = await setUpRoutine('1111111');

    store.dispatch(deleteTreatment('serum'));

    expect(getStatus(store, TODAY)).toBe('nothingDue');
  });
});

describe('restoreTreatment', () => {
  test('resumes the last chosen schedule from today', async () => {
    const archived = createArchivedTreatment({
      stopDate: '2027-01-04',
      weekdays: [1, 5],
      dosesPerDay: 2,
    });
    const { store } = await setUpRoutine('3', [archived]);

    store.dispatch(restoreTreatment('serum'));

    expect(getSchedules(store).at(-1)).toEqual({
      fromDate: TODAY,
      weekdays: [1, 5],
      dosesPerDay: 2,
    });
  });

  test('does not count the archived days as missed', async () => {
    const archived = createArchivedTreatment({ stopDate: '2027-01-04' });
    const { store } = await setUpRoutine('111', [archived]);

    store.dispatch(restoreTreatment('serum'));

    expect(selectStreak(store.getState())).toBe(3);
  });

  test('cancels an archiving that was to begin tomorrow', async () => {
    const { store } = await setUpRoutine('11111111');
    store.dispatch(deleteTreatment('serum'));

    store.dispatch(restoreTreatment('serum'));

    expect(getStatus(store, '2027-01-09')).toBe('incomplete');
  });
});

describe('recordDoses', () => {
  test('keeps one check-in per treatment and date', async () => {
    const { store } = await setUpRoutine('00000001');

    store.dispatch(recordDoses(todayCheckIn, [0]));

    expect(selectCheckIns(store.getState())).toEqual({
      '2027-01': { serum: '00000001' },
    });
  });

  test('survives a restart', async () => {
    const { store, services } = await setUpRoutine();
    store.dispatch(recordDoses(todayCheckIn, [0]));
    await store.dispatch(flushState());

    const relaunched = await relaunchStore(services);

    expect(getStatus(relaunched.store, TODAY)).toBe('complete');
  });

  test('repairs a streak that broke in an earlier month', async () => {
    const treatment = createTreatment({ fromDate: '2026-11-30' });
    const checkIns = createCheckIns([treatment], '2026-12-01', TODAY);
    const { store } = await setUpStore({ treatments: [treatment], checkIns });
    expect(selectStreak(store.getState())).toBe(39);

    store.dispatch(recordDoses({ treatment, localDate: '2026-11-30' }, [0]));

    expect(selectStreak(store.getState())).toBe(40);
  });

  test('signals a selection while the day is incomplete', async () => {
    const tablet = createTreatment({ name: 'Tablet' });
    const { store, services } = await setUpRoutine('', [serum, tablet]);

    store.dispatch(recordDoses(todayCheckIn, [0]));

    expect(services.haptics.signalSelection).toHaveBeenCalledTimes(1);
  });

  test('signals success when it completes the day', async () => {
    const { store, services } = await setUpRoutine();

    store.dispatch(recordDoses(todayCheckIn, [0]));

    expect(services.haptics.signalSuccess).toHaveBeenCalledTimes(1);
  });
});
