import {calculateLiveBalance} from '../../../src/domain/balance/liveBalance';
import {getMonthRange, getYearMonth} from '../../../src/domain/dates/localDate';
import {getLocalNow} from '../../../src/domain/dates/localTime';
import {summarizeDay} from '../../../src/domain/reports/daySummary';
import {summarizeRange} from '../../../src/domain/reports/rangeSummary';
import type {Totals} from '../../../src/domain/reports/totals';
import {ledgerApi} from '../../../src/store/ledgerApi';
import type {HeadlessApp} from './headlessApp';

const {getHomeSummary, getLedgerAggregate} = ledgerApi.endpoints;

/** Results stay cached, so a missing invalidation shows as a stale figure. */
export async function readFigures(
  {store, services}: HeadlessApp,
  date: string,
) {
  const {today, settings} = store.getState().session;
  const range = getMonthRange(getYearMonth(date));
  const home = await store
    .dispatch(getHomeSummary.initiate(today, {subscribe: false}))
    .unwrap();
  const monthLedger = await store
    .dispatch(getLedgerAggregate.initiate({range, today}, {subscribe: false}))
    .unwrap();
  const {msOfDay} = getLocalNow(services.clock);

  const millsPerMinor = 10 ** (3 - settings.storedMinorDigits);
  const convertTotals = (totals: Totals) => ({
    earnedMills: totals.earnedMinor * millsPerMinor,
    fixedCostMills: totals.fixedCostMinor * millsPerMinor,
    expenseMills: totals.expenseMinor * millsPerMinor,
    extraIncomeMills: totals.extraIncomeMinor * millsPerMinor,
    balanceMills: totals.balanceMinor * millsPerMinor,
    entryCount: totals.entryCount,
  });
  return {
    currencyCode: settings.currencyCode,
    canUndo: store.getState().toast?.undoChange !== undefined,
    trackingStartDate: monthLedger.trackingStartDate,
    day: convertTotals(summarizeDay(monthLedger, date)),
    month: convertTotals(summarizeRange(monthLedger, range)),
    home: {
      liveBalanceMills:
        calculateLiveBalance(home.liveDay, msOfDay).balanceMinor *
        millsPerMinor,
      entryCount: home.entryCount,
      trendDays: home.trendDays.map(convertTotals),
      trendBalanceMills: home.trendBalanceMinor * millsPerMinor,
      monthSpentMills: home.outlook.spentMinor * millsPerMinor,
    },
  };
}
