import {useEffect} from 'react';
import {useServices} from '../../contexts/ServicesContext';

/** Deletes the last run's export at launch, since the share menu reports no completion. */
export function useExportCleanup(): void {
  const {fileSharing} = useServices();
  useEffect(() => {
    // After a failure, the next launch or export deletes the file.
    fileSharing.deleteAllFiles().catch(() => {});
  }, [fileSharing]);
}
