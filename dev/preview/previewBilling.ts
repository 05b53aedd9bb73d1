import type {BillingService} from '../../src/services/billing/billingService';
import {createFakeBilling} from '../fakes/fakeBilling';
import {buildEntitlement} from '../samples/builders';
import type {PreviewOptions} from './previewOptions';

const STORAGE_KEY = 'greenby.ownedProductIds';

function loadProductIds(): string[] {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '[]');
}

function saveProductIds(productIds: string[]): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(productIds));
}

/** Without a scenario, purchases are kept across reloads until tier replaces them. */
export function createPreviewBilling({
  scenario,
  tier,
  faults,
}: PreviewOptions): BillingService {
  const billing = createFakeBilling(faults, tier ?? 'free');
  if (!scenario) {
    if (tier) {
      saveProductIds(buildEntitlement(tier).productIds);
    }
    billing.setOwnedProducts(loadProductIds());
    billing.subscribeToPurchaseUpdates(productId =>
      saveProductIds([...loadProductIds(), productId]),
    );
  }
  return billing;
}
