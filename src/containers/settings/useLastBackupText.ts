import {useIsFocused} from '@react-navigation/native';
import {useServices} from '../../contexts/ServicesContext';
import {formatRelativeDate} from '../../domain/dates/formatDate';
import {getLocalDateTime} from '../../domain/dates/localTime';
import {useGetBackupFilesQuery} from '../../store/backupApi';
import {useHasFeature, useSetting, useToday} from '../../store/hooks';

/** Returns the day of the last backup, unless iCloud says that it does not have the file. */
export function useLastBackupText(): string {
  const {clock} = useServices();
  const today = useToday();
  const isFocused = useIsFocused();
  const isUnlocked = useHasFeature('backup');
  const lastBackupAt = useSetting('lastBackupAt');
  const {data: files} = useGetBackupFilesQuery(undefined, {
    skip: !isFocused || !isUnlocked || lastBackupAt === null,
    refetchOnMountOrArgChange: true,
  });

  if (lastBackupAt === null) {
    return 'None yet';
  }
  const file = files?.find(({createdAt}) => createdAt === lastBackupAt);
  if (files && !file) {
    return 'Not in iCloud';
  }
  return file && file.uploadState !== 'uploaded'
    ? 'Not uploaded'
    : formatRelativeDate(
        getLocalDateTime(lastBackupAt, clock).localDate,
        today,
      );
}
