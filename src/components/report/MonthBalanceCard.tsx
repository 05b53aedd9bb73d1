import {type ReactElement, useState} from 'react';
import {useAmountFormat} from '../../contexts/FormatContext';
import {formatDate} from '../../domain/dates/formatDate';
import type {LocalDate} from '../../domain/dates/localDate';
import {formatSignedAmount} from '../../domain/money/formatAmount';
import {formatPercent} from '../../domain/money/formatNumber';
import {getAmountSign} from '../../domain/money/precision';
import type {DaySummary} from '../../domain/reports/daySummary';
import type {MonthlyReport} from '../../domain/reports/monthlyReport';
import {SIGN_COLORS} from '../../styles/tones';
import {BarChart} from '../charts/BarChart';
import {createDayBar, formatDayName} from '../charts/chartBar';
import {Button} from '../ui/Button';
import {Card} from '../ui/Card';
import {FigurePair} from './FigurePair';

const AXIS_LABEL_INTERVAL = 7;

interface MonthBalanceCardProps {
  report: MonthlyReport;
  onOpenDay(date: LocalDate): void;
}

function getBalanceLabel(
  report: MonthlyReport,
  selectedDay?: DaySummary,
): string {
  if (!selectedDay) {
    return report.isInProgress ? 'Balance so far' : 'Balance';
  }
  return formatDayName(selectedDay);
}

/** The month's balance and savings rate, or the balance of the selected bar. */
export function MonthBalanceCard({
  report,
  onOpenDay,
}: MonthBalanceCardProps): ReactElement {
  const format = useAmountFormat();
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const selectedDay = report.days.find(day => day.date === selectedDate);
  const {balanceMinor} = selectedDay ?? report;
  const savingsRate = {
    label: 'Savings rate',
    value: formatPercent(report.savingsRate, format),
  };
  const bars = report.days.map((day, index) =>
    createDayBar(
      day,
      index % AXIS_LABEL_INTERVAL === 0 ? String(index + 1) : undefined,
    ),
  );

  return (
    <Card>
      <FigurePair
        amount={{
          label: getBalanceLabel(report, selectedDay),
          value: formatSignedAmount(balanceMinor, format),
          color: SIGN_COLORS[getAmountSign(balanceMinor, format)],
        }}
        percentage={selectedDay ? undefined : savingsRate}
      />
      <BarChart
        summary={`Chart of your balance on each day of ${formatDate(report.month, 'monthYear')}`}
        bars={bars}
        hasValueAxis
        selectedKey={selectedDay?.date ?? null}
        onSelect={setSelectedDate}
      />
      {selectedDay && (
        <Button
          variant="secondary"
          label="Open this day"
          onPress={() => onOpenDay(selectedDay.date)}
        />
      )}
    </Card>
  );
}
