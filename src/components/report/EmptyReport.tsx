import type {ReactElement} from 'react';
import {formatDate} from '../../domain/dates/formatDate';
import type {LocalDate} from '../../domain/dates/localDate';
import type {LedgerAggregate} from '../../domain/reports/ledgerAggregate';
import {StateMessage} from '../ui/StateMessage';
import {EmptyLedger, type EmptyLedgerActions} from './EmptyLedger';

interface EmptyReportProps {
  aggregate: LedgerAggregate;
  unit: 'month' | 'year';
  actions: EmptyLedgerActions;
  onOpenDate(date: LocalDate): void;
}

/** Replaces the report of a month or year that has no tracked day. */
export function EmptyReport({
  aggregate: {trackingStartDate, today},
  unit,
  actions,
  onOpenDate,
}: EmptyReportProps): ReactElement {
  if (trackingStartDate === null || trackingStartDate > today) {
    return <EmptyLedger actions={actions} />;
  }
  return (
    <StateMessage
      icon="calendar"
      title={`Nothing in this ${unit}`}
      message={`Your records start on ${formatDate(trackingStartDate, 'dayMonthYear')}.`}
      action={{
        label: `Go to your first ${unit}`,
        onPress: () => onOpenDate(trackingStartDate),
      }}
    />
  );
}
