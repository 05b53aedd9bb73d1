import fc from 'fast-check';
import {
  buildEntry,
  buildFixedCost,
  buildIncomePeriod,
  buildIncomeSource,
} from '../dev/samples/builders';
import {
  ALL_WEEKDAYS,
  type DateRange,
  listDates,
} from '../src/domain/dates/localDate';
import {createCycleTermsArbitrary} from './cycleTermsArbitrary';

const amountArbitrary = fc.integer({min: 1, max: 500_000});

const cycleTermsArbitrary = createCycleTermsArbitrary(amountArbitrary);

/**
 * Generates ledgers that are tracked from range.firstDate, with work days,
 * changes of terms, fixed costs and entries of both types within range.
 */
export function createLedgerArbitrary(range: DateRange) {
  const dateArbitrary = fc.constantFrom(...listDates(range));
  const sourceArbitrary = fc
    .record({
      oldTerms: cycleTermsArbitrary,
      newTerms: cycleTermsArbitrary,
      changeDate: dateArbitrary.filter(date => date > range.firstDate),
      workDays: fc.subarray([...ALL_WEEKDAYS], {minLength: 1}),
    })
    .map(({oldTerms, newTerms, changeDate, workDays}) =>
      buildIncomeSource({
        periods: [
          buildIncomePeriod({
            ...oldTerms,
            startDate: range.firstDate,
            endDate: changeDate,
          }),
          buildIncomePeriod({...newTerms, workDays, startDate: changeDate}),
        ],
      }),
    );
  const fixedCostArbitrary = fc
    .tuple(cycleTermsArbitrary, dateArbitrary)
    .map(([terms, startDate]) => buildFixedCost({...terms, startDate}));
  const entryArbitrary = fc
    .record({
      amountMinor: amountArbitrary,
      localDate: dateArbitrary,
      categoryId: fc.constantFrom('food', 'home', 'gifts'),
    })
    .map(buildEntry);

  return fc.record({
    currencyCode: fc.constantFrom('USD', 'JPY', 'KWD'),
    incomeSources: fc.array(sourceArbitrary, {minLength: 1, maxLength: 3}),
    fixedCosts: fc.array(fixedCostArbitrary, {maxLength: 2}),
    entries: fc.array(entryArbitrary, {maxLength: 30, size: 'max'}),
  });
}
