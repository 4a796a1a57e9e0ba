import { createSlice } from '@reduxjs/toolkit';
import { mapZones } from '../../domain/zones';

const initialState = {
  // Onboarding replaces this with the current weekday.
  scanWeekday: 0,
  scanReminderTime: '09:00',
  dailyReminderTime: '20:00',
  scanReminderOn: true,
  dailyReminderOn: true,
  capture: mapZones(() => ({ lens: 'front', timerSeconds: 0 })),
  overlaySource: 'previous',
};

const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged(state, { payload: changes }) {
      Object.assign(state, changes);
    },
    captureSettingsChanged(state, { payload: { zone, ...changes } }) {
      Object.assign(state.capture[zone], changes);
    },
  },
});

export const { captureSettingsChanged, settingsChanged } =
  settingsSlice.actions;

export const selectSettings = state => state.settings;

export default settingsSlice.reducer;
