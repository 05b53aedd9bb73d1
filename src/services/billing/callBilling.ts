import pTimeout from 'p-timeout';
import {AppError} from '../../domain/AppError';
import {assertOnline} from '../connectivity/connectivity';
import type {Services} from '../services';
import type {BillingErrorCode, BillingService} from './billingService';

export const BILLING_TIMEOUT_MS = 15_000;
/** For calls during which the user pays or signs in. */
export const INTERACTIVE_BILLING_TIMEOUT_MS = 60_000;

/** Rejects when the phone is offline, or after timeoutMs. */
export async function callBilling<Result>(
  {services}: {services: Pick<Services, 'billing' | 'connectivity'>},
  call: (billing: BillingService) => Promise<Result>,
  timeoutMs: number = BILLING_TIMEOUT_MS,
): Promise<Result> {
  await assertOnline(services.connectivity);
  return pTimeout(call(services.billing), {
    milliseconds: timeoutMs,
    message: new AppError<BillingErrorCode>(
      'timeout',
      `The App Store did not respond within ${timeoutMs} ms`,
    ),
  });
}
