import {getErrorCode} from '../domain/AppError';
import {
  finalizeAutoBackup,
  isAutoBackupDue,
} from '../services/backup/autoBackup';
import {createBackup} from '../services/backup/backups';
import {setAutoBackupErrorCode, setBackupProgress} from './backupSlice';
import {serviceApi} from './serviceApi';
import {setSettings} from './sessionSlice';
import type {AppThunk} from './store';

/** Resolves to false, and does nothing, while another backup is running. */
export function runBackup(kind: 'manual' | 'auto'): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, context) => {
    function reportProgress(ratio: number): void {
      const percent = Math.round(ratio * 100);
      if (percent !== getState().backup.progressPercent) {
        dispatch(setBackupProgress(percent));
      }
    }

    if (getState().backup.progressPercent !== null) {
      return false;
    }
    reportProgress(0);
    try {
      dispatch(setSettings(await createBackup(context, kind, reportProgress)));
      dispatch(serviceApi.util.invalidateTags(['BackupFiles']));
      return true;
    } finally {
      dispatch(setBackupProgress(null));
    }
  };
}

/** Makes today's backup if it is missing. A failure is stored, not thrown. */
export function runAutoBackup(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    try {
      const isDue = await isAutoBackupDue(context);
      if (isDue && !(await dispatch(runBackup('auto')))) {
        return;
      }
      // Offline, the upload cannot be checked, so an earlier failure stands.
      if ((await finalizeAutoBackup(context)) === 'done') {
        dispatch(setAutoBackupErrorCode(null));
      }
    } catch (error) {
      dispatch(setAutoBackupErrorCode(getErrorCode(error)));
    }
    dispatch(serviceApi.util.invalidateTags(['BackupFiles']));
  };
}
