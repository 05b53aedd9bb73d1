import type {BillingService} from '../../src/services/billing/billingService';
import type {PreviewOptions} from './previewOptions';

export function createPreviewBilling(_options: PreviewOptions): BillingService {
  return {};
}
