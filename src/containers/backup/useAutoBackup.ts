import {useEffect} from 'react';
import {useIsInForeground} from '../../hooks/useIsInForeground';
import {runAutoBackup} from '../../store/backupThunks';
import {
  useAppDispatch,
  useHasFeature,
  useSetting,
  useToday,
} from '../../store/hooks';

/** Lets Home read and draw first, since the backup's read holds the database. */
const START_DELAY_MS = 2000;

export function useAutoBackup(): void {
  const dispatch = useAppDispatch();
  const today = useToday();
  const isInForeground = useIsInForeground();
  const isUnlocked = useHasFeature('autoBackup');
  const isEnabled = useSetting('autoBackup');
  const isActive = isInForeground && isUnlocked && isEnabled;

  // today is a dependency so that an app left open over midnight backs up too.
  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const timeoutId = setTimeout(
      () => dispatch(runAutoBackup()),
      START_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [dispatch, isActive, today]);
}
