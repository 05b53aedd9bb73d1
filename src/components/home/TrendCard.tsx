import {type ReactElement, useState} from 'react';
import {formatDate} from '../../domain/dates/formatDate';
import type {LocalDate} from '../../domain/dates/localDate';
import type {DaySummary} from '../../domain/reports/daySummary';
import {BarChart} from '../charts/BarChart';
import {createDayBar, formatDayName} from '../charts/chartBar';
import {Button} from '../ui/Button';
import {Card} from '../ui/Card';
import {RowAmount} from '../ui/RowAmount';
import {Text} from '../ui/Text';

interface TrendCardProps {
  days: readonly DaySummary[];
  balanceMinor: number;
  today: LocalDate;
  onOpenDay(date: LocalDate): void;
}

export function TrendCard({
  days,
  balanceMinor,
  today,
  onOpenDay,
}: TrendCardProps): ReactElement {
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const selectedDay = days.find(day => day.date === selectedDate);
  const bars = days.map(day =>
    createDayBar(
      day,
      day.date === today ? 'Today' : formatDate(day.date, 'shortWeekday'),
    ),
  );

  return (
    <Card
      title={selectedDay ? formatDayName(selectedDay) : 'Last 7 days'}
      accessory={
        <RowAmount
          variant="section"
          amountMinor={selectedDay?.balanceMinor ?? balanceMinor}
        />
      }>
      <BarChart
        summary="Chart of your balance on each of the last 7 days"
        bars={bars}
        height={88}
        selectedKey={selectedDay?.date ?? null}
        onSelect={setSelectedDate}
      />
      <Text variant="caption" color="secondaryText">
        The last bar counts today’s pay up to midnight.
      </Text>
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
