import type {Tier} from '../../src/domain/membership/tiers';
import type {BillingService} from '../../src/services/billing/billingService';
import type {Faults} from './faults';

export function createFakeBilling(
  _faults: Faults,
  _tier: Tier,
): BillingService {
  return {};
}
