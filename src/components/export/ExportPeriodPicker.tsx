import type {ReactElement} from 'react';
import {
  getYear,
  getYearMonth,
  type LocalDate,
} from '../../domain/dates/localDate';
import type {ExportPeriod, ExportScope} from '../../domain/export/exportPeriod';
import {MonthPicker} from '../dates/MonthPicker';
import {YearPicker} from '../dates/YearPicker';
import type {Choice} from '../ui/choice';
import {SegmentedControl} from '../ui/SegmentedControl';

const SCOPE_CHOICES: Choice<ExportScope>[] = [
  {value: 'all', label: 'All'},
  {value: 'year', label: 'Year'},
  {value: 'month', label: 'Month'},
];

interface ExportPeriodPickerProps {
  period: ExportPeriod;
  today: LocalDate;
  onChange(period: ExportPeriod): void;
}

export function ExportPeriodPicker({
  period,
  today,
  onChange,
}: ExportPeriodPickerProps): ReactElement {
  return (
    <>
      <SegmentedControl
        label="Entries to export"
        choices={SCOPE_CHOICES}
        value={period.scope}
        onChange={scope => onChange({...period, scope})}
      />
      {period.scope === 'year' && (
        <YearPicker
          year={period.year}
          lastYear={getYear(today)}
          onChange={year => onChange({...period, year})}
        />
      )}
      {period.scope === 'month' && (
        <MonthPicker
          month={period.month}
          lastMonth={getYearMonth(today)}
          onChange={month => onChange({...period, month})}
        />
      )}
    </>
  );
}
