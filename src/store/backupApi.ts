import type {BackupFile, BackupRecord} from '../domain/backup/backupFile';
import {deleteBackup, listBackupFiles} from '../services/backup/backups';
import {deleteStaleUndoCopies} from '../services/backup/undoCopies';
import {addDeletedFileName} from './backupSlice';
import {databaseApi} from './databaseApi';
import {createQueryFn, createTransactionFn} from './queryFn';
import {serviceApi} from './serviceApi';
import {setSettings} from './sessionSlice';

export const backupServiceApi = serviceApi.injectEndpoints({
  endpoints: build => ({
    getBackupFiles: build.query<BackupFile[], void>({
      queryFn: createQueryFn(listBackupFiles),
      providesTags: ['BackupFiles'],
    }),

    deleteBackup: build.mutation<void, string>({
      queryFn: createQueryFn(async (context, fileName) => {
        context.dispatch(setSettings(await deleteBackup(context, fileName)));
        context.dispatch(addDeletedFileName(fileName));
      }),
      invalidatesTags: ['BackupFiles'],
    }),
  }),
});

export const backupDatabaseApi = databaseApi
  .enhanceEndpoints({addTagTypes: ['UndoCopy']})
  .injectEndpoints({
    endpoints: build => ({
      getUndoCopy: build.query<BackupRecord | null, void>({
        queryFn: createTransactionFn(async ({backupRecords}) => {
          const [newestCopy = null] = await backupRecords.listUndoCopies();
          return newestCopy;
        }),
        providesTags: ['UndoCopy'],
      }),

      deleteStaleUndoCopies: build.mutation<void, void>({
        queryFn: createQueryFn(deleteStaleUndoCopies),
        invalidatesTags: ['UndoCopy'],
      }),

      setAutoBackup: build.mutation<void, boolean>({
        queryFn: createQueryFn(async ({database, dispatch}, autoBackup) => {
          const settings = await database.runTransaction(repositories =>
            repositories.settings.updateSettings({autoBackup}),
          );
          dispatch(setSettings(settings));
        }),
      }),
    }),
  });

export const {useGetBackupFilesQuery, useDeleteBackupMutation} =
  backupServiceApi;
export const {
  useGetUndoCopyQuery,
  useDeleteStaleUndoCopiesMutation,
  useSetAutoBackupMutation,
} = backupDatabaseApi;
