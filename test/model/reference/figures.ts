import {sumAccruals, sumEarningsUntil} from './accruals';
import {DATES, listDayIndexes, readClock} from './calendar';
import {findFirstCountedIndex} from './item';
import {
  type Model,
  type ReferenceEntry,
  type ReferenceLedger,
  UNIT_MILLS,
} from './model';

function sumEntries(entries: ReferenceEntry[]): number {
  return entries.reduce((sum, entry) => sum + entry.amountMills, 0);
}

function calculateTotals(
  ledger: ReferenceLedger,
  dayIndexes: number[],
  todayIndex: number,
) {
  const elapsedIndexes = dayIndexes.filter(index => index <= todayIndex);
  const entries = ledger.entries.filter(entry =>
    dayIndexes.includes(entry.dayIndex),
  );
  const earnedMills = sumAccruals(ledger, 'incomeSource', elapsedIndexes);
  const fixedCostMills = sumAccruals(ledger, 'fixedCost', elapsedIndexes);
  const unitMills = UNIT_MILLS[ledger.currencyCode];
  const sumRounded = (isExpense: boolean) =>
    Math.round(
      sumEntries(entries.filter(entry => entry.isExpense === isExpense)) /
        unitMills,
    ) * unitMills;
  const expenseMills = sumRounded(true);
  const extraIncomeMills = sumRounded(false);
  return {
    earnedMills,
    fixedCostMills,
    expenseMills,
    extraIncomeMills,
    balanceMills:
      earnedMills + extraIncomeMills - fixedCostMills - expenseMills,
    entryCount: entries.length,
  };
}

/** Returns what Home shows, and what Calendar shows for date and its month. */
export function calculateFigures(
  {ledger, clock, entriesBeforeChange}: Model,
  date: string,
) {
  const {todayIndex, msOfDay} = readClock(clock);
  const sumDays = (dayIndexes: number[]) =>
    calculateTotals(ledger, dayIndexes, todayIndex);
  const sumMonthOf = (monthDate: string) =>
    sumDays(listDayIndexes(monthDate.slice(0, 7)));
  const today = sumDays([todayIndex]);
  const currentMonth = sumMonthOf(DATES[todayIndex]);
  const trendIndexes = [6, 5, 4, 3, 2, 1, 0].map(
    dayOffset => todayIndex - dayOffset,
  );
  const trackingStartIndex = Math.min(
    ...ledger.items.map(findFirstCountedIndex),
    ...ledger.entries.map(entry => entry.dayIndex),
  );
  return {
    currencyCode: ledger.currencyCode,
    canUndo: entriesBeforeChange !== null,
    trackingStartDate: DATES[trackingStartIndex] ?? null,
    day: sumDays([DATES.indexOf(date)]),
    month: sumMonthOf(date),
    home: {
      liveBalanceMills:
        today.balanceMills -
        today.earnedMills +
        sumEarningsUntil(ledger, todayIndex, msOfDay),
      entryCount: today.entryCount,
      trendDays: trendIndexes.map(dayIndex => sumDays([dayIndex])),
      trendBalanceMills: sumDays(trendIndexes).balanceMills,
      monthSpentMills: currentMonth.expenseMills + currentMonth.fixedCostMills,
    },
  };
}
