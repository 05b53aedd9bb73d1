import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAmountFormat} from '../../contexts/FormatContext';
import {formatSignedAmount} from '../../domain/money/formatAmount';
import type {DayStatus, DaySummary} from '../../domain/reports/daySummary';
import {spacing} from '../../styles/layout';
import {AmountText} from '../ui/AmountText';
import {Badge} from '../ui/Badge';
import {HeaderCard} from '../ui/HeaderCard';
import {StatRow} from '../ui/StatRow';
import {Text} from '../ui/Text';

const LABELS: Record<
  DayStatus,
  {balance: string; earnings: string; badge?: string}
> = {
  finished: {balance: 'Final balance', earnings: 'Earned'},
  inProgress: {
    balance: 'By midnight',
    earnings: 'Full day’s pay',
    badge: 'In progress',
  },
  future: {balance: 'Balance so far', earnings: 'Earned', badge: 'Not started'},
  untracked: {balance: 'Balance', earnings: 'Earned', badge: 'Not tracked'},
};

export function DayBalanceCard({day}: {day: DaySummary}): ReactElement {
  const format = useAmountFormat();
  const {balance, earnings, badge} = LABELS[day.status];
  const balanceText = `${balance} ${formatSignedAmount(day.balanceMinor, format)}`;
  return (
    <HeaderCard
      footer={
        <StatRow
          stats={[
            {label: earnings, amountMinor: day.earnedMinor},
            {label: 'Extra', amountMinor: day.extraIncomeMinor},
            {label: 'Spent', amountMinor: day.spentMinor},
          ]}
        />
      }>
      <View
        accessible
        role="group"
        aria-label={badge ? `${badge}. ${balanceText}` : balanceText}>
        <View style={styles.labelRow}>
          <Text
            variant="overline"
            color="headerLabel"
            isCompact
            style={styles.label}>
            {balance}
          </Text>
          {badge !== undefined && (
            <Badge tone="header" icon="clock" label={badge} />
          )}
        </View>
        <AmountText
          variant="figure"
          amountMinor={day.balanceMinor}
          isSigned
          isOnHeader
          isFitted
        />
      </View>
    </HeaderCard>
  );
}

const styles = StyleSheet.create({
  labelRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: spacing.xxl,
  },
  label: {flex: 1},
});
