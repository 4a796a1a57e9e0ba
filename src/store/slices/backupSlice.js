import { createSlice } from '@reduxjs/toolkit';

const backupSlice = createSlice({
  name: 'backup',
  initialState: { lastBackupDate: null, promptBaseScanCount: 0 },
  reducers: {},
});

export default backupSlice.reducer;
