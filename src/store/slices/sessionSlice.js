import { createSlice, isAnyOf, nanoid } from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';
import { NewerStateError } from '../persistence/migrations';
import { dataErased } from '../rootActions';
import { eraseRequested, serverDataErased } from './deviceSlice';

// What is true of this launch only. Never persisted.
const initialState = {
  today: null,
  timeZoneOffset: null,
  isOnline: true,
  notificationPermission: null,
  submissionProgress: null,
  toast: null,
  readFailure: null,
  hasWriteFailed: false,
  eraseFailure: null,
};

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    dateChanged(state, { payload: today }) {
      state.today = today;
    },
    timeZoneChanged(state, { payload: timeZoneOffset }) {
      state.timeZoneOffset = timeZoneOffset;
    },
    connectionChanged(state, { payload: isOnline }) {
      state.isOnline = isOnline;
    },
    notificationPermissionChanged(state, { payload: permission }) {
      state.notificationPermission = permission;
    },
    submissionProgressed(state, { payload: progress }) {
      state.submissionProgress = progress;
    },
    submissionEnded(state) {
      state.submissionProgress = null;
    },
    toastShown: {
      prepare: message => ({ payload: { id: nanoid(), message } }),
      reducer(state, { payload: toast }) {
        state.toast = toast;
      },
    },
    toastDismissed(state) {
      state.toast = null;
    },
    writeFinished(state, { payload: { hasFailed } }) {
      state.hasWriteFailed = hasFailed;
    },
    writeFailureDismissed(state) {
      state.hasWriteFailed = false;
    },
    eraseFailed(state, { payload: failure }) {
      state.eraseFailure = failure;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(REHYDRATE, (state, { err: error }) => {
        if (error) {
          state.readFailure =
            error instanceof NewerStateError ? 'newerVersion' : 'unreadable';
        }
      })
      .addCase(dataErased, state => {
        state.toast = null;
      })
      .addMatcher(isAnyOf(eraseRequested, serverDataErased), state => {
        state.eraseFailure = null;
      }),
});

export const {
  connectionChanged,
  dateChanged,
  eraseFailed,
  notificationPermissionChanged,
  submissionEnded,
  submissionProgressed,
  timeZoneChanged,
  toastDismissed,
  toastShown,
  writeFailureDismissed,
  writeFinished,
} = sessionSlice.actions;

export const selectToday = state => state.session.today;
export const selectTimeZoneOffset = state => state.session.timeZoneOffset;
export const selectIsOnline = state => state.session.isOnline;
/** Null until the system has answered. */
export const selectNotificationPermission = state =>
  state.session.notificationPermission;
/** @returns {?{scanId: string, phase: 'uploading' | 'analysing', completedZones: string[]}} */
export const selectSubmissionProgress = state =>
  state.session.submissionProgress;
export const selectToast = state => state.session.toast;
/** @returns {?('unreadable' | 'newerVersion')} */
export const selectReadFailure = state => state.session.readFailure;
export const selectHasWriteFailed = state => state.session.hasWriteFailed;
/** @returns {?('unreachable' | 'unconfirmed' | 'storage')} */
export const selectEraseFailure = state => state.session.eraseFailure;

export default sessionSlice.reducer;
