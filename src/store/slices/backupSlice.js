import { createSlice } from '@reduxjs/toolkit';

const backupSlice = createSlice({
  name: 'backup',
  initialState: {
    lastBackupDate: null,
    // The number of complete scans at the last backup or dismissed prompt.
    promptBaseScanCount: 0,
  },
  reducers: {
    backupRecorded: (_state, { payload: { localDate, scanCount } }) => ({
      lastBackupDate: localDate,
      promptBaseScanCount: scanCount,
    }),
    backupPromptDismissed(state, { payload: scanCount }) {
      state.promptBaseScanCount = scanCount;
    },
  },
});

export const { backupPromptDismissed, backupRecorded } = backupSlice.actions;

export const selectLastBackupDate = state => state.backup.lastBackupDate;

export default backupSlice.reducer;
