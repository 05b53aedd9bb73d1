import {type ReactElement, useState} from 'react';
import {
  INSIGHTS_PERIODS,
  type InsightsPeriod,
} from '../../domain/reports/insights';
import {PeriodButton} from '../dates/PeriodButton';
import {RadioDialog} from '../ui/RadioDialog';

const PERIOD_NAMES: Record<InsightsPeriod, string> = {
  last30Days: 'Last 30 days',
  last90Days: 'Last 90 days',
  thisMonth: 'This month',
  thisYear: 'This year',
  allTime: 'All time',
};
const PERIOD_CHOICES = INSIGHTS_PERIODS.map(value => ({
  value,
  label: PERIOD_NAMES[value],
}));

interface InsightsPeriodPickerProps {
  period: InsightsPeriod;
  onChange(period: InsightsPeriod): void;
}

export function InsightsPeriodPicker({
  period,
  onChange,
}: InsightsPeriodPickerProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PeriodButton
        unit="period"
        title={PERIOD_NAMES[period]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <RadioDialog
          label="Choose a period"
          choices={PERIOD_CHOICES}
          value={period}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
