import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAmountFormat} from '../../contexts/FormatContext';
import {formatCount} from '../../domain/formatCount';
import {
  formatAmount,
  formatSignedAmount,
} from '../../domain/money/formatAmount';
import type {EntryTotals} from '../../domain/reports/ledgerAggregate';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {spacing} from '../../styles/layout';
import {AmountText} from '../ui/AmountText';
import {Card} from '../ui/Card';
import {Text} from '../ui/Text';

/** The count and total of all matches, including pages that are not loaded. */
export function SearchSummary({totals}: {totals: EntryTotals}): ReactElement {
  const format = useAmountFormat();
  const {entryCount, expenseMinor, extraIncomeMinor} = totals;
  const totalMinor = extraIncomeMinor - expenseMinor;
  const countText = formatCount(entryCount, 'match', 'matches');
  const label = `${countText}, total ${formatSignedAmount(totalMinor, format)}`;
  useAnnouncement(label);
  return (
    <Card style={styles.card}>
      <View accessible role="group" aria-label={label} style={styles.row}>
        <Text variant="section">{countText}</Text>
        <AmountText variant="sheetTitle" amountMinor={totalMinor} isSigned />
      </View>
      {expenseMinor > 0 && extraIncomeMinor > 0 && (
        <Text variant="caption" color="secondaryText">
          {`${formatAmount(expenseMinor, format)} spent · ${formatAmount(extraIncomeMinor, format)} extra income`}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Short, so that matches stay visible above the keyboard.
  card: {gap: 2, marginTop: spacing.lg, paddingVertical: spacing.md},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
