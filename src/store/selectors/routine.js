import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { addDays } from '../../domain/dates';
import { calculateAdherence } from '../../domain/routine/adherence';
import { countDoses } from '../../domain/routine/routineDay';
import {
  calculateMonthStreak,
  calculateStreak,
} from '../../domain/routine/streak';
import { selectCheckIns } from '../slices/checkInsSlice';
import { selectToday } from '../slices/sessionSlice';
import { selectAllTreatments } from '../slices/treatmentsSlice';

export const ADHERENCE_DAY_COUNT = 30;

// A check-in recounts only its own month, however long the streak is.
const getMonthStreak = weakMapMemoize(calculateMonthStreak);

/** @returns {import('../../domain/routine/routineDay').Routine} */
export const selectRoutine = createSelector(
  [selectAllTreatments, selectCheckIns],
  (treatments, checkIns) => ({ treatments, checkIns }),
);

export const selectActiveTreatments = createSelector(
  [selectAllTreatments],
  treatments => treatments.filter(({ archivedAt }) => archivedAt === null),
);

export const selectArchivedTreatments = createSelector(
  [selectAllTreatments],
  treatments => treatments.filter(({ archivedAt }) => archivedAt !== null),
);

export const selectTodayDoseCounts = createSelector(
  [selectRoutine, selectToday],
  countDoses,
);

export const selectStreak = createSelector(
  [selectRoutine, selectToday],
  (routine, today) => calculateStreak(routine, today, getMonthStreak),
);

export const selectRecentAdherence = createSelector(
  [selectRoutine, selectToday],
  (routine, today) =>
    calculateAdherence(routine, addDays(today, 1 - ADHERENCE_DAY_COUNT), today),
);
