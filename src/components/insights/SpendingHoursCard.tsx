import {type ReactElement, useState} from 'react';
import {useAmountFormat} from '../../contexts/FormatContext';
import {formatHours} from '../../domain/dates/formatDuration';
import {formatAmount} from '../../domain/money/formatAmount';
import {calculateEarningMs, type Insights} from '../../domain/reports/insights';
import {CardFootnote} from '../report/CardFootnote';
import {CategoryShareRow} from '../report/CategoryShareRow';
import {Card} from '../ui/Card';
import {LinkButton} from '../ui/LinkButton';

const COLLAPSED_ROW_COUNT = 5;

interface SpendingHoursCardProps {
  insights: Insights;
  onOpenCategory(categoryId: string): void;
}

/** Lists spending by category, as hours of earning when there is an hourly rate. */
export function SpendingHoursCard({
  insights: {expenseShares, hourlyRateMinor, spentMinor},
  onOpenCategory,
}: SpendingHoursCardProps): ReactElement {
  const format = useAmountFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleShares = isExpanded
    ? expenseShares
    : expenseShares.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Card
      title={hourlyRateMinor === null ? 'Spending' : 'Spending in hours'}
      accessory={
        expenseShares.length > COLLAPSED_ROW_COUNT && (
          <LinkButton
            text={isExpanded ? 'Show fewer' : 'Show all'}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )
      }>
      {visibleShares.map(share => (
        <CategoryShareRow
          key={share.category.id}
          share={share}
          hourlyRateMinor={hourlyRateMinor}
          onOpenCategory={onOpenCategory}
        />
      ))}
      {hourlyRateMinor !== null && (
        <CardFootnote
          icon="clock"
          text={`It takes ${formatHours(calculateEarningMs(spentMinor, hourlyRateMinor), format).toLowerCase()} to earn the ${formatAmount(spentMinor, format)} you spent.`}
        />
      )}
    </Card>
  );
}
