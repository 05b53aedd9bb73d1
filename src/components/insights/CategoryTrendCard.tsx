import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAmountFormat} from '../../contexts/FormatContext';
import {formatDate} from '../../domain/dates/formatDate';
import type {YearMonth} from '../../domain/dates/localDate';
import type {Category} from '../../domain/entries/category';
import {formatAmount} from '../../domain/money/formatAmount';
import type {CategoryTrend} from '../../domain/reports/categoryTrend';
import {spacing} from '../../styles/layout';
import {CategoryIcon} from '../categories/CategoryIcon';
import {BarChart} from '../charts/BarChart';
import {createMonthBar} from '../charts/chartBar';
import {CardFootnote} from '../report/CardFootnote';
import {Figure} from '../report/Figure';
import {Card} from '../ui/Card';
import {ListGroup} from '../ui/ListGroup';
import {ListRow} from '../ui/ListRow';

interface CategoryTrendCardProps {
  category: Category;
  trend: CategoryTrend;
  selectedMonth: YearMonth | null;
  onSelectMonth(month: YearMonth | null): void;
  onOpenFixedCosts(): void;
}

/** The last 12 months of category, or the selected one, with its fixed costs. */
export function CategoryTrendCard({
  category,
  trend,
  selectedMonth,
  onSelectMonth,
  onOpenFixedCosts,
}: CategoryTrendCardProps): ReactElement {
  const format = useAmountFormat();
  const selection = trend.months.find(({month}) => month === selectedMonth);
  const {amountMinor, fixedCostMinor} = selection ?? trend;
  return (
    <>
      <Card>
        <View style={styles.titleRow}>
          <Figure
            label={
              selection
                ? formatDate(selection.month, 'monthYear')
                : 'Last 12 months'
            }
            value={formatAmount(amountMinor, format)}
            style={styles.figure}
          />
          <CategoryIcon category={category} size={48} />
        </View>
        <BarChart
          summary={`Chart of ${category.name} in each of the last 12 months`}
          bars={trend.months.map(month =>
            createMonthBar(month, month.amountMinor),
          )}
          color={category.color}
          hasValueAxis
          selectedKey={selectedMonth}
          onSelect={onSelectMonth}
        />
        {trend.monthlyAverageMinor !== null && (
          <CardFootnote
            icon="activity"
            text={`A full month averages ${formatAmount(trend.monthlyAverageMinor, format)}.`}
          />
        )}
      </Card>
      {fixedCostMinor > 0 && (
        <ListGroup>
          <ListRow
            icon="repeat"
            title="Fixed costs"
            description={`${formatAmount(fixedCostMinor, format)} of this total`}
            onPress={onOpenFixedCosts}
          />
        </ListGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  figure: {flex: 1},
});
