import { combineReducers } from '@reduxjs/toolkit';
import { dataErased, historyReplaced } from './rootActions';
import backup from './slices/backupSlice';
import checkIns from './slices/checkInsSlice';
import device from './slices/deviceSlice';
import entitlement from './slices/entitlementSlice';
import importedPhotos from './slices/importedPhotosSlice';
import scans from './slices/scansSlice';
import session from './slices/sessionSlice';
import settings from './slices/settingsSlice';
import treatments from './slices/treatmentsSlice';

const persistedReducers = {
  backup,
  checkIns,
  device,
  entitlement,
  importedPhotos,
  scans,
  settings,
  treatments,
};

export const PERSISTED_SLICE_NAMES = Object.keys(persistedReducers);

const reduceSlices = combineReducers({ ...persistedReducers, session });

export function rootReducer(state, action) {
  if (historyReplaced.match(action)) {
    return reduceSlices({ ...state, ...action.payload }, action);
  }
  if (dataErased.match(action)) {
    // Omitted slices return to their initial state; these two reset themselves.
    return reduceSlices(
      { device: state.device, session: state.session },
      action,
    );
  }
  return reduceSlices(state, action);
}
