import type {ReactElement} from 'react';
import {type Tier, TIER_NAMES} from '../../domain/membership/tiers';
import type {BillingErrorCode} from '../../services/billing/billingService';
import {Notice} from '../ui/Notice';

/** The result of the latest request to the App Store. */
export type MembershipStatus =
  | {kind: 'purchased' | 'deferred' | 'restored' | 'nothingToRestore'}
  | {kind: 'failed'; code: FailureCode; onRetry(): void};

type FailureCode = Exclude<BillingErrorCode, 'cancelled'> | 'saveFailed';

const FAILURE_MESSAGES: Record<FailureCode, string> = {
  offline: 'You’re offline. Connect to the internet to reach the App Store.',
  timeout: 'The App Store isn’t answering.',
  paymentsRestricted:
    'Purchases are turned off on this iPhone. Check Screen Time in Settings.',
  productUnavailable: 'Some memberships aren’t available right now.',
  verificationFailed: 'The App Store couldn’t verify your purchase.',
  storeRefused: 'The App Store couldn’t complete the request.',
  saveFailed:
    'Couldn’t save your membership. Free up storage, then retry. You won’t pay twice.',
};

interface MembershipNoticeProps {
  status: MembershipStatus;
  tier: Tier;
}

export function MembershipNotice({
  status,
  tier,
}: MembershipNoticeProps): ReactElement {
  switch (status.kind) {
    case 'purchased':
      return (
        <Notice
          tone="positive"
          icon="check-circle"
          message={`Welcome to ${TIER_NAMES[tier]}. It’s ready to use.`}
        />
      );
    case 'restored':
      return (
        <Notice
          tone="positive"
          icon="check-circle"
          message={`${TIER_NAMES[tier]} is restored. Welcome back.`}
        />
      );
    case 'deferred':
      return (
        <Notice
          icon="clock"
          message="Waiting for approval. Your purchase unlocks as soon as it’s approved."
        />
      );
    case 'nothingToRestore':
      return (
        <Notice message="Nothing to restore. Check that you’re signed in to the Apple Account you bought with." />
      );
    case 'failed':
      return (
        <Notice
          tone="negative"
          icon={status.code === 'offline' ? 'wifi-off' : 'alert-circle'}
          message={FAILURE_MESSAGES[status.code]}
          action={{label: 'Retry', onPress: status.onRetry}}
        />
      );
  }
}
