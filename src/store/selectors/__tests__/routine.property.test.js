/** @jest-environment ./test/TimeZoneEnvironment.js */
/* global setTimeZone */
import { configureStore } from '@reduxjs/toolkit';
import fc from 'fast-check';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import {
  boundaryDateArbitrary,
  PROPERTY_OPTIONS,
  scheduleArbitrary,
  timeArbitrary,
  timeZoneArbitrary,
} from '../../../../test/routineArbitraries';
import { createTreatmentValues } from '../../../../test/routineFactories';
import { addDays, listDates } from '../../../domain/dates';
import { hasCheckIns } from '../../../domain/routine/checkIns';
import { getDayStatus, listCheckIns } from '../../../domain/routine/routineDay';
import { listDoseIndexes } from '../../../domain/routine/treatmentSchedule';
import { rootReducer } from '../../rootReducer';
import { selectToday } from '../../slices/sessionSlice';
import { refreshToday } from '../../thunks/lifecycle';
import {
  addTreatment,
  deleteTreatment,
  editTreatment,
  recordDoses,
  restoreTreatment,
} from '../../thunks/routine';
import {
  selectActiveTreatments,
  selectArchivedTreatments,
  selectRoutine,
  selectStreak,
} from '../routine';

const services = createFakeServices();

const editArbitrary = fc.record({
  type: fc.constantFrom('add', 'edit', 'archive', 'restore', 'none'),
  values: scheduleArbitrary.map(createTreatmentValues),
});

/** On each day the user opens the app, may edit a treatment, and usually takes every dose. */
const historyArbitrary = fc.record({
  timeZone: timeZoneArbitrary,
  startDate: boundaryDateArbitrary,
  days: fc.array(
    fc.record({
      time: timeArbitrary,
      edit: editArbitrary,
      isMissed: fc.integer({ min: 0, max: 9 }).map(value => value === 9),
    }),
    { minLength: 2, maxLength: 45, size: 'max' },
  ),
});

function createRoutineStore() {
  const options = {
    thunk: { extraArgument: services },
    immutableCheck: false,
    serializableCheck: false,
  };
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware => getDefaultMiddleware(options),
  });
}

function setLocalTime(store, localDate, time) {
  services.clock.setNow(`${localDate}T${time}`);
  store.dispatch(refreshToday());
}

function takeTodayDoses(store) {
  const state = store.getState();
  for (const checkIn of listCheckIns(
    selectRoutine(state),
    selectToday(state),
  )) {
    store.dispatch(recordDoses(checkIn, listDoseIndexes(checkIn.doseCount)));
  }
}

function applyEdit(store, { type, values }) {
  const [active] = selectActiveTreatments(store.getState());
  const [archived] = selectArchivedTreatments(store.getState());
  // Deleting a treatment without check-ins removes it, and its missed days with it.
  const isArchivable =
    active && hasCheckIns(store.getState().checkIns, active.id);
  if (type === 'add') {
    store.dispatch(addTreatment(values));
  } else if (type === 'edit' && active) {
    store.dispatch(editTreatment(active.id, values));
  } else if (type === 'archive' && isArchivable) {
    store.dispatch(deleteTreatment(active.id));
  } else if (type === 'restore' && archived) {
    store.dispatch(restoreTreatment(archived.id));
  }
}

/** Returns the final store, and the status that each day had when it ended. */
function replayHistory({ timeZone, startDate, days }) {
  setTimeZone(timeZone);
  const store = createRoutineStore();
  setLocalTime(store, startDate, '00:00');
  store.dispatch(addTreatment(createTreatmentValues()));

  const statuses = days.map(({ time, edit, isMissed }, index) => {
    const localDate = addDays(startDate, index);
    setLocalTime(store, localDate, time);
    applyEdit(store, edit);
    if (!isMissed) {
      takeTodayDoses(store);
    }
    return getDayStatus(selectRoutine(store.getState()), localDate);
  });
  return { store, statuses };
}

/** One daily treatment, never edited and never missed. */
function replayUnbrokenHistory(history) {
  const days = history.days.map(({ time }) => ({
    time,
    edit: { type: 'none' },
    isMissed: false,
  }));
  return replayHistory({ ...history, days }).store;
}

function assertForHistories(check) {
  fc.assert(fc.property(historyArbitrary, check), PROPERTY_OPTIONS);
}

test('counts each day once across midnight, DST changes and leap days', () => {
  assertForHistories(history => {
    const store = replayUnbrokenHistory(history);

    expect(selectStreak(store.getState())).toBe(history.days.length);
  });
});

test('counts the complete days since the last past day that was incomplete', () => {
  assertForHistories(history => {
    const { store, statuses } = replayHistory(history);

    const breakIndex = statuses.slice(0, -1).lastIndexOf('incomplete');
    const expectedStreak = statuses
      .slice(breakIndex + 1)
      .filter(status => status === 'complete').length;
    expect(selectStreak(store.getState())).toBe(expectedStreak);
  });
});

test('never lets a later edit change the status of a past day', () => {
  assertForHistories(history => {
    const { store, statuses } = replayHistory(history);

    const state = store.getState();
    const finalStatuses = listDates(history.startDate, selectToday(state)).map(
      localDate => getDayStatus(selectRoutine(state), localDate),
    );
    expect(finalStatuses).toEqual(statuses);
  });
});

test('counts a date once when crossing the date line eastwards repeats it', () => {
  assertForHistories(history => {
    const store = replayUnbrokenHistory({
      ...history,
      timeZone: 'Pacific/Kiritimati',
    });
    const departureDate = selectToday(store.getState());

    setTimeZone('Pacific/Pago_Pago');
    store.dispatch(refreshToday());
    takeTodayDoses(store);
    setLocalTime(store, departureDate, '09:00');
    takeTodayDoses(store);

    expect(selectStreak(store.getState())).toBe(history.days.length);
  });
});

test('continues on the new date after crossing the date line westwards', () => {
  assertForHistories(history => {
    const store = replayUnbrokenHistory({
      ...history,
      timeZone: 'Pacific/Honolulu',
    });

    setTimeZone('Pacific/Kiritimati');
    store.dispatch(refreshToday());
    takeTodayDoses(store);

    expect(selectStreak(store.getState())).toBe(history.days.length + 1);
  });
});
