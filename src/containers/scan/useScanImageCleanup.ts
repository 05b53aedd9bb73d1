import {useEffect} from 'react';
import {useDeleteLeftoverScanImagesMutation} from '../../store/scanApi';

/** At launch, deletes the image of any scan that a crash interrupted. */
export function useScanImageCleanup(): void {
  const [deleteLeftoverScanImages] = useDeleteLeftoverScanImagesMutation();
  useEffect(() => {
    deleteLeftoverScanImages();
  }, [deleteLeftoverScanImages]);
}
