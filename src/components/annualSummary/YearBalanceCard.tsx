import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAmountFormat} from '../../contexts/FormatContext';
import {formatAmount} from '../../domain/money/formatAmount';
import {formatPercent} from '../../domain/money/formatNumber';
import type {AnnualSummary} from '../../domain/reports/annualSummary';
import {spacing} from '../../styles/layout';
import {AmountText} from '../ui/AmountText';
import {Badge} from '../ui/Badge';
import {HeaderCard} from '../ui/HeaderCard';
import {Text} from '../ui/Text';

interface TotalProps {
  label: string;
  amountMinor: number;
  align: 'left' | 'right';
}

function Total({label, amountMinor, align}: TotalProps): ReactElement {
  const format = useAmountFormat();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, ${formatAmount(amountMinor, format)}`}
      style={styles.total}>
      <Text variant="caption" color="headerLabel" align={align} isCompact>
        {label}
      </Text>
      <AmountText
        variant="bodyMedium"
        amountMinor={amountMinor}
        align={align}
        isOnHeader
        isFitted
      />
    </View>
  );
}

export function YearBalanceCard({
  summary,
}: {
  summary: AnnualSummary;
}): ReactElement {
  const format = useAmountFormat();
  return (
    <HeaderCard
      footer={
        <View style={styles.totals}>
          <Total
            label="Income"
            amountMinor={summary.incomeMinor}
            align="left"
          />
          <Total label="Spent" amountMinor={summary.spentMinor} align="right" />
        </View>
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
  totals: {flexDirection: 'row', gap: spacing.md},
  total: {flex: 1},
});
