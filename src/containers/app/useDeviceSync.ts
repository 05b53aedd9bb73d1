import {useEffect} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import {useIsInForeground} from '../../hooks/useIsInForeground';
import {useLocalNow} from '../../hooks/useLocalNow';
import {useAppDispatch} from '../../store/hooks';
import {setRegion, setToday} from '../../store/sessionSlice';

/** Keeps the store's date and region equal to the phone's. */
export function useDeviceSync(): void {
  const dispatch = useAppDispatch();
  const {region} = useServices();
  const isInForeground = useIsInForeground();
  const [{localDate}] = useLocalNow(isInForeground);

  useEffect(() => {
    dispatch(setToday(localDate));
  }, [dispatch, localDate]);

  useEffect(() => {
    if (isInForeground) {
      dispatch(setRegion(region.getRegionSettings()));
    }
  }, [dispatch, isInForeground, region]);
}
