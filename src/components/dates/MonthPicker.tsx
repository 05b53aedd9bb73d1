import {type ReactElement, useState} from 'react';
import {formatDate} from '../../domain/dates/formatDate';
import {
  addMonths,
  EARLIEST_DATE,
  getYearMonth,
  type YearMonth,
} from '../../domain/dates/localDate';
import {MonthDialog} from './MonthDialog';
import {PeriodStepper} from './PeriodStepper';

export interface MonthPickerProps {
  month: YearMonth;
  lastMonth: YearMonth;
  onChange(month: YearMonth): void;
}

export function MonthPicker(props: MonthPickerProps): ReactElement {
  const {month, lastMonth, onChange} = props;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PeriodStepper
        unit="month"
        title={formatDate(month, 'monthYear')}
        hasPrevious={month > getYearMonth(EARLIEST_DATE)}
        hasNext={month < lastMonth}
        onStep={step => onChange(addMonths(month, step))}
        onTitlePress={() => setIsOpen(true)}
      />
      {isOpen && <MonthDialog {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
