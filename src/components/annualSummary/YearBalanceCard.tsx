import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAmountFormat} from '../../contexts/FormatContext';
import {formatPercent} from '../../domain/money/formatNumber';
import type {AnnualSummary} from '../../domain/reports/annualSummary';
import {spacing} from '../../styles/layout';
import {AmountText} from '../ui/AmountText';
import {Badge} from '../ui/Badge';
import {HeaderCard} from '../ui/HeaderCard';
import {StatRow} from '../ui/StatRow';
import {Text} from '../ui/Text';

export function YearBalanceCard({
  summary,
}: {
  summary: AnnualSummary;
}): ReactElement {
  const format = useAmountFormat();
  return (
    <HeaderCard
      footer={
        <StatRow
          stats={[
            {label: 'Income', amountMinor: summary.incomeMinor},
            {label: 'Spent', amountMinor: summary.spentMinor},
          ]}
        />
      }>
      <View style={styles.titleRow}>
        <Text variant="overline" color="headerLabel" isCompact>
          {`${summary.year} ${summary.isInProgress ? 'so far' : 'balance'}`}
        </Text>
        <Badge
          tone="header"
          label={`Savings rate ${formatPercent(summary.savingsRate, format)}`}
        />
      </View>
      <AmountText
        variant="balance"
        amountMinor={summary.balanceMinor}
        isSigned
        isOnHeader
        isFitted
      />
    </HeaderCard>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
