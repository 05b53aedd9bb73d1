import {useEffect} from 'react';
import {useDeleteStaleUndoCopiesMutation} from '../../store/backupApi';
import {useToday} from '../../store/hooks';

/** Deletes expired undo copies at launch and whenever the date changes. */
export function useUndoCopyCleanup(): void {
  const today = useToday();
  const [deleteStaleUndoCopies] = useDeleteStaleUndoCopiesMutation();
  useEffect(() => {
    deleteStaleUndoCopies();
  }, [deleteStaleUndoCopies, today]);
}
