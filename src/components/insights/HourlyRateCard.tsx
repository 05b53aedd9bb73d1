import type {ReactElement} from 'react';
import {useAmountFormat} from '../../contexts/FormatContext';
import {formatHours} from '../../domain/dates/formatDuration';
import {formatAmount} from '../../domain/money/formatAmount';
import type {Insights} from '../../domain/reports/insights';
import {AmountText} from '../ui/AmountText';
import {HeaderCard} from '../ui/HeaderCard';
import {StateMessage} from '../ui/StateMessage';
import {Text} from '../ui/Text';

interface HourlyRateCardProps {
  insights: Insights;
  onOpenIncome(): void;
}

export function HourlyRateCard({
  insights,
  onOpenIncome,
}: HourlyRateCardProps): ReactElement {
  const format = useAmountFormat();
  const {hourlyRateMinor, earnedMinor, countedMs, hasAllDayWindow} = insights;
  if (hourlyRateMinor === null) {
    return (
      <StateMessage
        icon="clock"
        title="No hourly rate"
        message="You had no pay in this period."
        action={{label: 'Open income sources', onPress: onOpenIncome}}
      />
    );
  }
  return (
    <HeaderCard
      footer={
        <Text variant="caption" color="headerLabel">
          {hasAllDayWindow
            ? 'Income set to “All day” counts 24 hours a day. Give it work hours to see your rate per hour worked.'
            : 'Only your work hours count. Hours that two sources share count once.'}
        </Text>
      }>
      <Text variant="overline" color="headerLabel" isCompact>
        Effective hourly rate
      </Text>
      <AmountText
        variant="balance"
        amountMinor={hourlyRateMinor}
        isOnHeader
        isFitted
      />
      <Text variant="secondary" color="onPrimary">
        {`${formatAmount(earnedMinor, format)} earned in ${formatHours(countedMs, format)}`}
      </Text>
    </HeaderCard>
  );
}
