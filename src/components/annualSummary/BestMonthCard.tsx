import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAmountFormat} from '../../contexts/FormatContext';
import {formatDate} from '../../domain/dates/formatDate';
import type {YearMonth} from '../../domain/dates/localDate';
import {formatSignedAmount} from '../../domain/money/formatAmount';
import type {AnnualMonth} from '../../domain/reports/annualSummary';
import {spacing} from '../../styles/layout';
import {AmountText} from '../ui/AmountText';
import {Card} from '../ui/Card';
import {Icon} from '../ui/Icon';
import {IconCircle} from '../ui/IconCircle';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';

interface BestMonthCardProps {
  summary: AnnualMonth;
  onOpenMonth(month: YearMonth): void;
}

export function BestMonthCard({
  summary: {month, balanceMinor},
  onOpenMonth,
}: BestMonthCardProps): ReactElement {
  const format = useAmountFormat();
  const monthName = formatDate(month, 'month');
  return (
    <Touchable
      label={`Best month, ${monthName}, ${formatSignedAmount(balanceMinor, format)}`}
      onPress={() => onOpenMonth(month)}>
      <Card style={styles.card}>
        <IconCircle icon="award" tone="badge" size={44} />
        <View style={styles.texts}>
          <View>
            <Text variant="secondary" color="secondaryText" isCompact>
              Best month
            </Text>
            <Text variant="sheetTitle">{monthName}</Text>
          </View>
          <AmountText variant="section" amountMinor={balanceMinor} isSigned />
        </View>
        <Icon name="chevron-right" size={16} color="secondaryText" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.md,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginLeft: spacing.sm,
  },
});
