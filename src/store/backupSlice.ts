import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export interface BackupState {
  /** The reason that today's automatic backup is not in iCloud, or null. */
  autoBackupErrorCode: string | null;
}

const initialState: BackupState = {autoBackupErrorCode: null};

export const backupSlice = createSlice({
  name: 'backup',
  initialState,
  reducers: {
    setAutoBackupErrorCode(state, action: PayloadAction<string | null>) {
      state.autoBackupErrorCode = action.payload;
    },
  },
});

export const {setAutoBackupErrorCode} = backupSlice.actions;
