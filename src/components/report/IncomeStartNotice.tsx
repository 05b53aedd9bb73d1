import type {ReactElement} from 'react';
import {formatDate} from '../../domain/dates/formatDate';
import type {LocalDate} from '../../domain/dates/localDate';
import {Notice} from '../ui/Notice';

interface IncomeStartNoticeProps {
  startDate: LocalDate;
  onOpenIncome(): void;
}

/** Explains why the days before startDate have spending but no earnings. */
export function IncomeStartNotice({
  startDate,
  onOpenIncome,
}: IncomeStartNoticeProps): ReactElement {
  return (
    <Notice
      message={`Days before ${formatDate(startDate, 'shortDayMonthYear')} have no pay. Your income starts then.`}
      action={{label: 'Change', onPress: onOpenIncome}}
    />
  );
}
