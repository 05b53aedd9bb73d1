import type {BackupIdentity} from '../domain/backup/backupFile';
import type {ProgressListener} from '../domain/backup/progress';
import {
  applyRestore,
  type PreparedRestore,
  prepareRestore,
} from '../services/backup/restore';
import {deleteStaleUndoCopies} from '../services/backup/undoCopies';
import {backupDatabaseApi} from './backupApi';
import {LEDGER_TAGS} from './databaseApi';
import {setCategories, setSettings} from './sessionSlice';
import type {AppThunk} from './store';
import {dismissToast} from './toastSlice';

// These are thunks because an endpoint would put a whole ledger into the store.

export function loadBackup(
  source: BackupIdentity,
  onProgress?: ProgressListener,
): AppThunk<Promise<PreparedRestore>> {
  return (_dispatch, _getState, context) =>
    prepareRestore(context, source, onProgress);
}

export function restoreBackup(
  preparedRestore: PreparedRestore,
  onProgress?: ProgressListener,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    // A pending Undo holds rows of the ledger that is being replaced.
    dispatch(dismissToast());
    try {
      const {settings, categories} = await applyRestore(
        context,
        preparedRestore,
        onProgress,
      );
      dispatch(setSettings(settings));
      dispatch(setCategories(categories));
      dispatch(
        backupDatabaseApi.util.invalidateTags([...LEDGER_TAGS, 'UndoCopy']),
      );
    } finally {
      // A failed clean-up does not change the outcome, and the next launch repeats it.
      await Promise.allSettled([deleteStaleUndoCopies(context)]);
    }
  };
}
