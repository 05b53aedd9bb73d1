import type {SerializedError} from '@reduxjs/toolkit';
import type {MembershipStatus} from '../../components/membership/MembershipNotice';
import {BILLING_ERROR_CODES} from '../../services/billing/billingService';

/** Returns null for a cancelled request, which needs no message. */
export function getFailureStatus(
  error: SerializedError,
  retryRequest: () => void,
  restorePurchases: () => void,
): MembershipStatus | null {
  const code = BILLING_ERROR_CODES.find(knownCode => knownCode === error.code);
  if (!code) {
    // The database write failed. The store holds the purchase, so a restore recovers it.
    return {kind: 'failed', code: 'saveFailed', onRetry: restorePurchases};
  }
  return code === 'cancelled'
    ? null
    : {kind: 'failed', code, onRetry: retryRequest};
}
