import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useAmountFormat} from '../../contexts/FormatContext';
import {formatAmount} from '../../domain/money/formatAmount';
import type {MonthOutlook} from '../../domain/reports/monthOutlook';
import {AmountText} from '../ui/AmountText';
import {Card} from '../ui/Card';
import {LinkButton} from '../ui/LinkButton';
import {Text} from '../ui/Text';

interface ForecastCardProps {
  outlook: MonthOutlook;
  onOpenFixedCosts(): void;
}

export function ForecastCard({
  outlook,
  onOpenFixedCosts,
}: ForecastCardProps): ReactElement {
  const {forecastMinor, averageDailyExpenseMinor, hasFixedCosts} = outlook;
  const averageText = formatAmount(averageDailyExpenseMinor, useAmountFormat());
  return (
    <Card title="Month-end forecast">
      <View>
        <AmountText
          variant="figure"
          amountMinor={forecastMinor}
          isSigned
          isFitted
        />
        <Text variant="secondary" color="secondaryText">
          {`If you keep spending ${averageText} a day${hasFixedCosts ? ' plus fixed costs' : ''}`}
        </Text>
      </View>
      <LinkButton
        text={
          hasFixedCosts
            ? 'Review fixed costs'
            : 'Spread rent and bills over the month'
        }
        onPress={onOpenFixedCosts}
      />
    </Card>
  );
}
