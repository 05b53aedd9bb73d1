import {getWeekday, parseTime} from './calendar';
import {
  type Fraction,
  roundFraction,
  scaleFraction,
  sumFractions,
} from './fraction';
import type {ItemKind, ReferenceTerms} from './item';
import {type ReferenceLedger, UNIT_MILLS} from './model';

const END_OF_DAY_MS = parseTime('24:00');

/** [paymentCount, dayCount] */
const PAYMENT_RATES = {
  monthly: [12, 365],
  biweekly: [1, 14],
  weekly: [1, 7],
  yearly: [1, 365],
};

function calculateDayAmount({
  amountMills,
  cycle,
  workDays,
}: ReferenceTerms): Fraction {
  const amount: Fraction = [BigInt(amountMills), 1n];
  if (cycle === 'daily') {
    return amount;
  }
  const [paymentCount, dayCount] =
    typeof cycle === 'number' ? [1, cycle] : PAYMENT_RATES[cycle];
  return scaleFraction(amount, paymentCount * 7, dayCount * workDays.length);
}

function countWorkedMs({workHours}: ReferenceTerms, untilMs: number): number {
  if (!workHours) {
    return untilMs;
  }
  const [start, end] = workHours;
  const countMsBetween = (from: string, to: string) =>
    Math.max(0, Math.min(untilMs, parseTime(to)) - parseTime(from));
  return start < end
    ? countMsBetween(start, end)
    : untilMs - countMsBetween(end, start);
}

function listCountedTerms(
  {items}: ReferenceLedger,
  kind: ItemKind,
  dayIndex: number,
): ReferenceTerms[] {
  return items
    .filter(item => item.kind === kind && item.days[dayIndex].isCounted)
    .map(item => item.days[dayIndex].terms)
    .filter(terms => terms.workDays.includes(getWeekday(dayIndex)));
}

/** Sums whole days exactly and rounds once. */
export function sumAccruals(
  ledger: ReferenceLedger,
  kind: ItemKind,
  dayIndexes: number[],
): number {
  const amounts = dayIndexes
    .flatMap(dayIndex => listCountedTerms(ledger, kind, dayIndex))
    .map(calculateDayAmount);
  return roundFraction(sumFractions(amounts), UNIT_MILLS[ledger.currencyCode]);
}

export function sumEarningsUntil(
  ledger: ReferenceLedger,
  dayIndex: number,
  msOfDay: number,
): number {
  const amounts = listCountedTerms(ledger, 'incomeSource', dayIndex).map(
    terms =>
      scaleFraction(
        calculateDayAmount(terms),
        countWorkedMs(terms, msOfDay),
        countWorkedMs(terms, END_OF_DAY_MS),
      ),
  );
  return roundFraction(sumFractions(amounts), UNIT_MILLS[ledger.currencyCode]);
}
