import { createSlice } from '@reduxjs/toolkit';
import { dataErased } from '../rootActions';
import { scanDeleted } from './scansSlice';

const initialState = {
  createdAt: null,
  disclaimerAcceptedAt: null,
  isOnboarded: false,
  // `{scanId, paths}` of deleted scans whose files or server copy may remain.
  pendingDeletions: [],
  // The part of an erase that is running: null, 'server', then 'phone'.
  eraseStep: null,
};

const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    disclaimerAccepted(state, { payload: instant }) {
      state.createdAt = state.createdAt ?? instant;
      state.disclaimerAcceptedAt = instant;
    },
    onboardingCompleted(state) {
      state.isOnboarded = true;
    },
    deletionFinished(state, { payload: scanId }) {
      state.pendingDeletions = state.pendingDeletions.filter(
        deletion => deletion.scanId !== scanId,
      );
    },
    eraseRequested(state) {
      state.eraseStep = state.eraseStep ?? 'server';
    },
    eraseCancelled(state) {
      if (state.eraseStep === 'server') {
        state.eraseStep = null;
      }
    },
    serverDataErased(state) {
      if (state.eraseStep === 'server') {
        state.eraseStep = 'phone';
      }
    },
    eraseFinished(state) {
      state.eraseStep = null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(scanDeleted, (state, { payload: deletion }) => {
        state.pendingDeletions.push(deletion);
      })
      .addCase(dataErased, ({ eraseStep }) => ({ ...initialState, eraseStep })),
});

export const {
  deletionFinished,
  disclaimerAccepted,
  eraseCancelled,
  eraseFinished,
  eraseRequested,
  onboardingCompleted,
  serverDataErased,
} = deviceSlice.actions;

export const selectIsOnboarded = state => state.device.isOnboarded;
export const selectPendingDeletions = state => state.device.pendingDeletions;
export const selectEraseStep = state => state.device.eraseStep;
export const selectIsErasing = state => selectEraseStep(state) !== null;

export default deviceSlice.reducer;
