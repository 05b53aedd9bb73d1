import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import type {BackupListing} from '../../components/backup/BackupFileList';
import {getErrorCode} from '../../domain/AppError';
import {useGetBackupFilesQuery} from '../../store/backupApi';
import {useAppSelector} from '../../store/hooks';

const POLL_INTERVAL_MS = 4000;

/** Polls, because uploads finish and other phones' files appear without an event. */
export function useBackupListing(): BackupListing {
  const isFocused = useIsFocused();
  const deletedFileNames = useAppSelector(
    state => state.backup.deletedFileNames,
  );
  const {data, error, isFetching, refetch} = useGetBackupFilesQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });

  // An error stays on screen until the user retries.
  useEffect(() => {
    if (error || !isFocused) {
      return undefined;
    }
    const intervalId = setInterval(refetch, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [error, isFocused, refetch]);

  return {
    files: error
      ? undefined
      : data?.filter(file => !deletedFileNames.includes(file.fileName)),
    errorCode: error && !isFetching ? getErrorCode(error) : null,
    refetch,
  };
}
