import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export interface BackupState {
  /** The progress of the running manual or automatic backup, or null. */
  progressPercent: number | null;
  /** The reason that the latest automatic backup attempt failed, or null. */
  autoBackupErrorCode: string | null;
  /** iCloud can go on listing these for a while. */
  deletedFileNames: string[];
}

const initialState: BackupState = {
  progressPercent: null,
  autoBackupErrorCode: null,
  deletedFileNames: [],
};

export const backupSlice = createSlice({
  name: 'backup',
  initialState,
  reducers: {
    setBackupProgress(state, action: PayloadAction<number | null>) {
      state.progressPercent = action.payload;
    },
    setAutoBackupErrorCode(state, action: PayloadAction<string | null>) {
      state.autoBackupErrorCode = action.payload;
    },
    addDeletedFileName(state, action: PayloadAction<string>) {
      state.deletedFileNames.push(action.payload);
    },
  },
});

export const {setBackupProgress, setAutoBackupErrorCode, addDeletedFileName} =
  backupSlice.actions;
