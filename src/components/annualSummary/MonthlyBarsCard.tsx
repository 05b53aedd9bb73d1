import {type ReactElement, useState} from 'react';
import {formatDate} from '../../domain/dates/formatDate';
import type {YearMonth} from '../../domain/dates/localDate';
import type {AnnualSummary} from '../../domain/reports/annualSummary';
import {BarChart} from '../charts/BarChart';
import {createMonthBar} from '../charts/chartBar';
import {AmountText} from '../ui/AmountText';
import {Button} from '../ui/Button';
import {Card} from '../ui/Card';

interface MonthlyBarsCardProps {
  summary: AnnualSummary;
  onOpenMonth(month: YearMonth): void;
}

export function MonthlyBarsCard({
  summary,
  onOpenMonth,
}: MonthlyBarsCardProps): ReactElement {
  const [selectedMonth, setSelectedMonth] = useState<YearMonth | null>(null);
  const selection = summary.months.find(({month}) => month === selectedMonth);
  return (
    <Card
      title={
        selection ? formatDate(selection.month, 'month') : 'Month by month'
      }
      accessory={
        selection && (
          <AmountText
            variant="section"
            amountMinor={selection.balanceMinor}
            isSigned
          />
        )
      }>
      <BarChart
        summary={`Chart of your balance in each month of ${summary.year}`}
        bars={summary.months.map(month =>
          createMonthBar(month, month.balanceMinor),
        )}
        hasValueAxis
        selectedKey={selection?.month ?? null}
        onSelect={setSelectedMonth}
      />
      {selection && (
        <Button
          variant="secondary"
          label="Open this month"
          onPress={() => onOpenMonth(selection.month)}
        />
      )}
    </Card>
  );
}
