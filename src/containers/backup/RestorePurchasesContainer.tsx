import type {ReactElement} from 'react';
import type {MembershipStatus} from '../../components/membership/MembershipNotice';
import {RestorePurchasesScreen} from '../../screens/backup/RestorePurchasesScreen';
import {useRestorePurchasesMutation} from '../../store/membershipApi';
import {getFailureStatus} from '../membership/getFailureStatus';

/** Shown only on the free tier, so a request that succeeded has found nothing. */
export function RestorePurchasesContainer({
  onBack,
}: {
  onBack(): void;
}): ReactElement {
  const [restorePurchases, {error, isLoading, isSuccess}] =
    useRestorePurchasesMutation();

  function getStatus(): MembershipStatus | null {
    if (!error) {
      return isSuccess ? {kind: 'nothingToRestore'} : null;
    }
    return getFailureStatus(error, restorePurchases, restorePurchases);
  }

  return (
    <RestorePurchasesScreen
      status={getStatus()}
      isRestoring={isLoading}
      onRestorePurchases={restorePurchases}
      onBack={onBack}
    />
  );
}
