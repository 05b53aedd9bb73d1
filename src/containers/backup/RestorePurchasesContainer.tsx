import type {ReactElement} from 'react';
import type {MembershipStatus} from '../../components/membership/MembershipNotice';
import {RestorePurchasesScreen} from '../../screens/backup/RestorePurchasesScreen';
import {BILLING_ERROR_CODES} from '../../services/billing/billingService';
import {useRestorePurchasesMutation} from '../../store/membershipApi';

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
    const code =
      BILLING_ERROR_CODES.find(knownCode => knownCode === error.code) ??
      'saveFailed';
    return code === 'cancelled'
      ? null
      : {kind: 'failed', code, onRetry: restorePurchases};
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
