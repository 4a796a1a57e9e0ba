import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';
import {
  appendSchedule,
  getChosenSchedule,
} from '../../domain/routine/treatmentSchedule';

const adapter = createEntityAdapter();

function changeSchedule(treatment, changes) {
  treatment.schedules = appendSchedule(treatment.schedules, {
    ...getChosenSchedule(treatment),
    ...changes,
  });
}

const treatmentsSlice = createSlice({
  name: 'treatments',
  initialState: adapter.getInitialState(),
  reducers: {
    treatmentAdded(state, { payload: { id, values, fromDate, createdAt } }) {
      const { weekdays, dosesPerDay, ...details } = values;
      adapter.addOne(state, {
        id,
        ...details,
        schedules: [{ fromDate, weekdays, dosesPerDay }],
        createdAt,
        archivedAt: null,
      });
    },
    treatmentEdited(state, { payload: { id, values, fromDate } }) {
      const { weekdays, dosesPerDay, ...details } = values;
      Object.assign(state.entities[id], details);
      changeSchedule(state.entities[id], { fromDate, weekdays, dosesPerDay });
    },
    treatmentArchived(state, { payload: { id, fromDate, archivedAt } }) {
      state.entities[id].archivedAt = archivedAt;
      changeSchedule(state.entities[id], { fromDate, weekdays: [] });
    },
    treatmentRestored(state, { payload: { id, fromDate } }) {
      state.entities[id].archivedAt = null;
      changeSchedule(state.entities[id], { fromDate });
    },
    treatmentRemoved: adapter.removeOne,
  },
});

export const {
  treatmentAdded,
  treatmentEdited,
  treatmentArchived,
  treatmentRestored,
  treatmentRemoved,
} = treatmentsSlice.actions;

export const {
  selectAll: selectAllTreatments,
  selectById: selectTreatmentById,
} = adapter.getSelectors(state => state.treatments);

export default treatmentsSlice.reducer;
