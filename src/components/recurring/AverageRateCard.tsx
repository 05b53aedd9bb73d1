import type {ReactElement} from 'react';
import {DAYS_PER_YEAR} from '../../domain/recurring/cycle';
import {HeaderCard} from '../ui/HeaderCard';
import {StatRow} from '../ui/StatRow';

/** An average daily amount, and what it comes to in a month and a year. */
export function AverageRateCard({
  dailyMinor,
}: {
  dailyMinor: number;
}): ReactElement {
  return (
    <HeaderCard>
      <StatRow
        stats={[
          {label: 'A day', amountMinor: dailyMinor},
          {label: 'A month', amountMinor: (dailyMinor * DAYS_PER_YEAR) / 12},
          {label: 'A year', amountMinor: dailyMinor * DAYS_PER_YEAR},
        ]}
      />
    </HeaderCard>
  );
}
