import type {BillingService} from './billingService';

export const iosBilling: BillingService = {};
