import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAmountFormat, useRegion} from '../../contexts/FormatContext';
import {useTheme} from '../../contexts/ThemeContext';
import {
  describeEarningStatus,
  describeRecovery,
  type EarningStatus,
} from '../../domain/balance/balanceStatus';
import {
  calculateLargestBalance,
  type LiveDay,
} from '../../domain/balance/liveBalance';
import {formatSignedAmount} from '../../domain/money/formatAmount';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import type {LiveBalanceValues} from '../../hooks/useLiveBalance';
import {spacing} from '../../styles/layout';
import {HEADER_SIGN_COLORS} from '../../styles/tones';
import {typography} from '../../styles/typography';
import {fitFontSize} from '../ui/fitFontSize';
import {HeaderCard} from '../ui/HeaderCard';
import {StatRow} from '../ui/StatRow';
import {Text} from '../ui/Text';
import {BalanceBar} from './BalanceBar';
import {BalanceFigure} from './BalanceFigure';
import {BarScaleLabels} from './BarScaleLabels';
import {EarnedFigure} from './EarnedFigure';
import {StatusPill} from './StatusPill';

interface BalanceCardProps {
  day: LiveDay;
  live: LiveBalanceValues;
  status: EarningStatus;
}

export function BalanceCard({
  day,
  live,
  status,
}: BalanceCardProps): ReactElement {
  const {colors} = useTheme();
  const format = useAmountFormat();
  const {uses24HourClock} = useRegion();
  const {width, onLayout} = useLayoutSize();
  const {snapshot} = live;
  const isNegative = snapshot.sign === 'negative';
  const isEarning = status.kind === 'earning';
  const isBetweenWindows = !isEarning && status.kind !== 'noIncome';
  const statusText = describeEarningStatus(status, format, uses24HourClock);
  const longestText = formatSignedAmount(calculateLargestBalance(day), format);
  const figureStyle = {
    ...typography.balance,
    fontSize: fitFontSize(longestText, width, typography.balance.fontSize),
    color: colors[HEADER_SIGN_COLORS[snapshot.sign]],
  };

  return (
    <HeaderCard
      footer={
        <StatRow
          stats={[
            {
              label: 'Earned',
              amountMinor: snapshot.earnedMinor,
              liveValue:
                day.windows.length > 0 ? (
                  <EarnedFigure live={live} />
                ) : undefined,
            },
            {label: 'Extra', amountMinor: day.extraIncomeMinor},
            {label: 'Spent', amountMinor: day.spentMinor},
          ]}
        />
      }>
      <View style={styles.titleRow}>
        <Text variant="overline" color="headerLabel" isCompact aria-hidden>
          Balance now
        </Text>
        {isNegative ? (
          <StatusPill
            kind="recovery"
            text={describeRecovery(day, status, uses24HourClock)}
          />
        ) : (
          <StatusPill kind={isEarning ? 'earning' : 'idle'} text={statusText} />
        )}
      </View>
      <View
        accessible
        role="group"
        aria-label={`Balance now, ${formatSignedAmount(snapshot.balanceMinor, format)}`}
        onLayout={onLayout}
        style={styles.figure}>
        <BalanceFigure
          live={live}
          style={figureStyle}
          testID="balance-amount"
        />
      </View>
      <BalanceBar live={live} isEarning={isEarning} />
      <BarScaleLabels
        balance={snapshot}
        caption={isNegative && isBetweenWindows ? statusText : ''}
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
  figure: {height: typography.balance.lineHeight, marginBottom: 6},
});
