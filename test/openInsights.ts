import type {SampleLedger} from '../dev/samples/sampleLedger';
import {renderApp} from './renderApp';
import {openTab, selectOption} from './userActions';

/** Starts the app on tier 2 and opens the Insights segment. */
export async function openInsights(ledger: SampleLedger) {
  const app = await renderApp({ledger, tier: 'tier2'});
  await openTab('Report');
  await selectOption('Insights');
  return app;
}
