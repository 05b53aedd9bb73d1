import type {ReactElement} from 'react';
import {formatDate} from '../../domain/dates/formatDate';
import {getYearMonth} from '../../domain/dates/localDate';
import type {LedgerSlice} from '../../domain/reports/ledgerSlice';
import {calculateTotals} from '../../domain/reports/totals';
import {LinkButton} from '../ui/LinkButton';
import {StateMessage} from '../ui/StateMessage';
import {MonthTotalsCard} from './MonthTotalsCard';

interface MonthSummaryProps {
  /** Covers one month. */
  ledger: LedgerSlice;
  onShowToday(): void;
  onAddIncome(): void;
}

/** The month's totals, or the reason why it has none. */
export function MonthSummary({
  ledger,
  onShowToday,
  onAddIncome,
}: MonthSummaryProps): ReactElement {
  const {range, today, trackingStartDate} = ledger;
  const month = getYearMonth(range.firstDate);
  const monthName = formatDate(month, 'month');
  const isCurrentMonth = month === getYearMonth(today);

  if (trackingStartDate === null) {
    return (
      <StateMessage
        icon="calendar"
        title="Your days start here"
        message="Add your income, and each day turns green or red."
        action={{label: 'Add income', onPress: onAddIncome}}
      />
    );
  }
  if (range.lastDate < trackingStartDate) {
    return (
      <StateMessage
        icon="calendar"
        title={`Nothing in ${monthName}`}
        message={`Your days count from ${formatDate(trackingStartDate, 'dayMonthYear')}.`}
        secondaryAction={
          isCurrentMonth
            ? undefined
            : {label: 'Back to today', onPress: onShowToday}
        }
      />
    );
  }
  return (
    <MonthTotalsCard
      title={range.lastDate < today ? monthName : `${monthName} so far`}
      accessory={
        !isCurrentMonth && (
          <LinkButton text="Back to today" onPress={onShowToday} />
        )
      }
      totals={calculateTotals(ledger, range)}
    />
  );
}
