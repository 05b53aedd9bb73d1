import type {ReactElement} from 'react';
import {
  calculateHourlyRate,
  createEarningWindow,
} from '../../domain/balance/earningWindows';
import {DAYS_PER_YEAR} from '../../domain/recurring/cycle';
import {
  calculateAverageDailyAmount,
  type IncomeTerms,
} from '../../domain/recurring/incomeSource';
import {HeaderCard} from '../ui/HeaderCard';
import {StatRow} from '../ui/StatRow';

/** What the income form's terms earn. Shows zeros while terms is null. */
export function IncomeRateCard({
  terms,
}: {
  terms: IncomeTerms | null;
}): ReactElement {
  const window = terms && createEarningWindow(terms);
  const hasDaysOff = terms !== null && terms.workDays.length < 7;
  return (
    <HeaderCard>
      <StatRow
        stats={[
          {
            label: hasDaysOff ? 'A work day' : 'A day',
            amountMinor: window?.dailyMinor ?? 0,
          },
          {
            label: 'An hour',
            amountMinor: window
              ? calculateHourlyRate([window], window.startMs)
              : 0,
          },
          {
            label: 'A year',
            amountMinor: terms
              ? calculateAverageDailyAmount(terms) * DAYS_PER_YEAR
              : 0,
          },
        ]}
      />
    </HeaderCard>
  );
}
