import fc from 'fast-check';
import {CYCLES, MAX_CUSTOM_DAYS} from '../src/domain/recurring/cycle';

export function createCycleTermsArbitrary(
  amountArbitrary: fc.Arbitrary<number>,
) {
  return fc
    .record({
      amountMinor: amountArbitrary,
      cycle: fc.constantFrom(...CYCLES),
      customDays: fc.integer({min: 1, max: MAX_CUSTOM_DAYS}),
    })
    .map(terms => ({
      ...terms,
      customDays: terms.cycle === 'custom' ? terms.customDays : null,
    }));
}
