import { createSlice } from '@reduxjs/toolkit';
import { getDayOfMonth, getMonth } from '../../domain/dates';
import { writeDoseIndexes } from '../../domain/routine/checkIns';

const checkInsSlice = createSlice({
  name: 'checkIns',
  /** @type {import('../../domain/routine/checkIns').CheckIns} */
  initialState: {},
  reducers: {
    checkInChanged(state, { payload }) {
      const { treatmentId, localDate, takenDoseIndexes } = payload;
      const month = getMonth(localDate);
      state[month] ??= {};
      const log = writeDoseIndexes(
        state[month][treatmentId],
        getDayOfMonth(localDate),
        takenDoseIndexes,
      );
      if (log === '') {
        delete state[month][treatmentId];
      } else {
        state[month][treatmentId] = log;
      }
    },
  },
});

export const { checkInChanged } = checkInsSlice.actions;

export const selectCheckIns = state => state.checkIns;

export default checkInsSlice.reducer;
