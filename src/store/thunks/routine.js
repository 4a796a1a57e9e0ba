import { v4 as generateUuid } from 'uuid';
import { addDays } from '../../domain/dates';
import { hasCheckIns } from '../../domain/routine/checkIns';
import { findCheckIn, getDayStatus } from '../../domain/routine/routineDay';
import { selectRoutine } from '../selectors/routine';
import { checkInChanged, selectCheckIns } from '../slices/checkInsSlice';
import { selectToday } from '../slices/sessionSlice';
import {
  selectTreatmentById,
  treatmentAdded,
  treatmentArchived,
  treatmentEdited,
  treatmentRemoved,
  treatmentRestored,
} from '../slices/treatmentsSlice';

/** @param values The output of `treatmentFormSchema`. */
export const addTreatment =
  values =>
  (dispatch, getState, { clock }) => {
    dispatch(
      treatmentAdded({
        id: generateUuid(),
        values,
        fromDate: selectToday(getState()),
        createdAt: clock.getNow().toISOString(),
      }),
    );
  };

/** A changed schedule applies from today. */
export const editTreatment = (id, values) => (dispatch, getState) => {
  dispatch(treatmentEdited({ id, values, fromDate: selectToday(getState()) }));
};

/** Archives a treatment that has check-ins, and removes one that has none. */
export const deleteTreatment =
  id =>
  (dispatch, getState, { clock }) => {
    const checkIns = selectCheckIns(getState());
    if (!hasCheckIns(checkIns, id)) {
      dispatch(treatmentRemoved(id));
      return;
    }
    const today = selectToday(getState());
    const treatment = selectTreatmentById(getState(), id);
    // A finished check-in stays in the history; an unfinished one must not break the streak.
    const isDoneToday = findCheckIn(treatment, checkIns, today)?.isDone;
    dispatch(
      treatmentArchived({
        id,
        fromDate: isDoneToday ? addDays(today, 1) : today,
        archivedAt: clock.getNow().toISOString(),
      }),
    );
  };

export const restoreTreatment = id => (dispatch, getState) => {
  dispatch(treatmentRestored({ id, fromDate: selectToday(getState()) }));
};

/** Replaces the doses taken for `checkIn`, with a stronger haptic when that completes its date. */
export const recordDoses =
  ({ treatment, localDate }, takenDoseIndexes) =>
  (dispatch, getState, { haptics }) => {
    dispatch(
      checkInChanged({
        treatmentId: treatment.id,
        localDate,
        takenDoseIndexes,
      }),
    );
    if (getDayStatus(selectRoutine(getState()), localDate) === 'complete') {
      haptics.signalSuccess();
    } else {
      haptics.signalSelection();
    }
  };
