import type {ReactElement} from 'react';
import {EARLIEST_DATE, getYear} from '../../domain/dates/localDate';
import {PeriodStepper} from './PeriodStepper';

interface YearPickerProps {
  year: number;
  lastYear: number;
  onChange(year: number): void;
}

export function YearPicker({
  year,
  lastYear,
  onChange,
}: YearPickerProps): ReactElement {
  return (
    <PeriodStepper
      unit="year"
      title={String(year)}
      hasPrevious={year > getYear(EARLIEST_DATE)}
      hasNext={year < lastYear}
      onStep={step => onChange(year + step)}
    />
  );
}
