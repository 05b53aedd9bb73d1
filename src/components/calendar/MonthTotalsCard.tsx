import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../contexts/ThemeContext';
import type {Totals} from '../../domain/reports/totals';
import {Card} from '../ui/Card';
import {TotalRow} from '../ui/TotalRow';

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
  divider: {height: 1, backgroundColor: colors.border},
}));
