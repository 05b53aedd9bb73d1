import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatDate} from '../../domain/dates/formatDate';
import {getYearMonth} from '../../domain/dates/localDate';
import type {LedgerAggregate} from '../../domain/reports/ledgerAggregate';
import {calculateTotals} from '../../domain/reports/totals';
import {spacing} from '../../styles/layout';
import {Card} from '../ui/Card';
import {IconCircle} from '../ui/IconCircle';
import {LinkButton} from '../ui/LinkButton';
import {Text} from '../ui/Text';
import {MonthTotalsCard} from './MonthTotalsCard';

interface MonthSummaryProps {
  /** Covers one month. */
  aggregate: LedgerAggregate;
  onShowToday(): void;
  onAddIncome(): void;
}

function Explanation({text}: {text: string}): ReactElement {
  return (
    <View style={styles.explanation}>
      <IconCircle icon="calendar" />
      <Text variant="secondary" color="secondaryText" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

/** The month's totals, or the reason why it has none. */
export function MonthSummary({
  aggregate,
  onShowToday,
  onAddIncome,
}: MonthSummaryProps): ReactElement {
  const {range, today, trackingStartDate} = aggregate;
  const month = getYearMonth(range.firstDate);
  const monthName = formatDate(month, 'month');
  const todayLink = month !== getYearMonth(today) && (
    <LinkButton text="Back to today" onPress={onShowToday} />
  );

  // Under the grid, a StateMessage would have its action off the screen.
  if (trackingStartDate === null) {
    return (
      <Card
        title="Your days start here"
        accessory={<LinkButton text="Add income" onPress={onAddIncome} />}>
        <Explanation text="Add your income, and each day turns green or red." />
      </Card>
    );
  }
  if (range.lastDate < trackingStartDate) {
    return (
      <Card title={`Nothing in ${monthName}`} accessory={todayLink}>
        <Explanation
          text={`Your records start on ${formatDate(trackingStartDate, 'dayMonthYear')}.`}
        />
      </Card>
    );
  }
  return (
    <MonthTotalsCard
      title={range.lastDate < today ? monthName : `${monthName} so far`}
      accessory={todayLink}
      totals={calculateTotals(aggregate, range)}
    />
  );
}

const styles = StyleSheet.create({
  explanation: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
});
