import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useAmountFormat} from '../../contexts/FormatContext';
import {createThemedStyles} from '../../contexts/ThemeContext';
import {
  formatAmount,
  formatSignedAmount,
} from '../../domain/money/formatAmount';
import type {Totals} from '../../domain/reports/totals';
import {spacing} from '../../styles/layout';
import {AmountText} from '../ui/AmountText';
import {Card} from '../ui/Card';
import {Text} from '../ui/Text';

interface TotalRowProps {
  label: string;
  amountMinor: number;
  isSigned?: boolean;
}

function TotalRow({
  label,
  amountMinor,
  isSigned = false,
}: TotalRowProps): ReactElement {
  const styles = useStyles();
  const format = useAmountFormat();
  const formatTotal = isSigned ? formatSignedAmount : formatAmount;
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${formatTotal(amountMinor, format)}`}
      style={styles.row}>
      <Text variant="secondary" color="secondaryText">
        {label}
      </Text>
      <AmountText
        variant={isSigned ? 'section' : 'body'}
        amountMinor={amountMinor}
        isSigned={isSigned}
      />
    </View>
  );
}

interface MonthTotalsCardProps {
  title: string;
  accessory?: ReactNode;
  totals: Totals;
}

export function MonthTotalsCard({
  title,
  accessory,
  totals,
}: MonthTotalsCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card title={title} accessory={accessory} style={styles.card}>
      <TotalRow label="Income" amountMinor={totals.incomeMinor} />
      <TotalRow label="Spent" amountMinor={totals.spentMinor} />
      <View style={styles.divider} />
      <TotalRow label="Balance" amountMinor={totals.balanceMinor} isSigned />
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {gap: 10},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  divider: {height: 1, backgroundColor: colors.border},
}));
