import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {YearMonth} from '../../domain/dates/localDate';
import type {AnnualSummary} from '../../domain/reports/annualSummary';
import {Figure} from '../report/Figure';
import {Card} from '../ui/Card';
import {MiniMonth} from './MiniMonth';

interface YearGridCardProps {
  summary: AnnualSummary;
  onOpenMonth(month: YearMonth): void;
}

export function YearGridCard({
  summary,
  onOpenMonth,
}: YearGridCardProps): ReactElement {
  return (
    <Card>
      <View style={styles.figures}>
        <Figure
          label="Green days"
          value={String(summary.greenDayCount)}
          color="positive"
          style={styles.figure}
        />
        <Figure
          label="Red days"
          value={String(summary.redDayCount)}
          color="negative"
          align="center"
          style={styles.figure}
        />
        <Figure
          label="Best streak"
          value={String(summary.longestStreakDayCount)}
          align="right"
          style={styles.figure}
        />
      </View>
      <View style={styles.grid}>
        {summary.months.map((month, monthIndex) => (
          // Index keys let another year reuse the 365 mounted cells.
          <MiniMonth
            key={monthIndex}
            summary={month}
            onPress={() => onOpenMonth(month.month)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: {flexDirection: 'row'},
  figure: {flex: 1},
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 2,
  },
});
