import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAmountFormat} from '../../contexts/FormatContext';
import {formatAmount} from '../../domain/money/formatAmount';
import {calculateLiveIncomeMix} from '../../domain/reports/homeSummary';
import type {LedgerAggregate} from '../../domain/reports/ledgerAggregate';
import {calculateExpenseMix} from '../../domain/reports/mix';
import {spacing} from '../../styles/layout';
import {MixChart} from '../charts/MixChart';
import {Card} from '../ui/Card';

/** A longer amount leaves no room for its label in half a card. */
const MAX_COLUMN_AMOUNT_LENGTH = 8;

interface TodayMixCardProps {
  todayAggregate: LedgerAggregate;
  msOfDay: number;
}

export function TodayMixCard({
  todayAggregate,
  msOfDay,
}: TodayMixCardProps): ReactElement {
  const format = useAmountFormat();
  const charts = [
    {
      caption: 'in',
      emptyMessage: 'Nothing earned yet',
      slices: calculateLiveIncomeMix(todayAggregate, msOfDay),
    },
    {
      caption: 'out',
      emptyMessage: 'Nothing spent yet',
      slices: calculateExpenseMix(todayAggregate),
    },
  ];
  const hasColumns = charts
    .flatMap(chart => chart.slices)
    .every(
      slice =>
        formatAmount(slice.amountMinor, format).length <=
        MAX_COLUMN_AMOUNT_LENGTH,
    );

  return (
    <Card title="Today’s mix">
      <View style={[styles.charts, hasColumns && styles.row]}>
        {charts.map(chart => (
          <View key={chart.caption} style={hasColumns && styles.column}>
            <MixChart {...chart} isNarrow={hasColumns} />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  charts: {gap: spacing.lg},
  row: {flexDirection: 'row'},
  column: {flex: 1},
});
