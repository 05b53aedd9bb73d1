import {useEffect} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import {useIsInForeground} from '../../hooks/useIsInForeground';
import {useAppDispatch} from '../../store/hooks';
import {membershipApi} from '../../store/membershipApi';

const {recordPurchase, verifyEntitlement} = membershipApi.endpoints;

/**
 * Keeps the cached entitlement in step with the App Store. A failure is silent:
 * the cached tier stays, and the next foreground checks again.
 */
export function useEntitlementSync(): void {
  const dispatch = useAppDispatch();
  const {billing} = useServices();
  const isInForeground = useIsInForeground();

  useEffect(
    () =>
      billing.subscribeToPurchaseUpdates(productId =>
        dispatch(recordPurchase.initiate(productId, {track: false})),
      ),
    [billing, dispatch],
  );

  useEffect(() => {
    if (isInForeground) {
      dispatch(verifyEntitlement.initiate(undefined, {track: false}));
    }
  }, [dispatch, isInForeground]);
}
