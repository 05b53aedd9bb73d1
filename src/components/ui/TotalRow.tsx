import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAmountFormat} from '../../contexts/FormatContext';
import {
  formatAmount,
  formatSignedAmount,
} from '../../domain/money/formatAmount';
import {spacing} from '../../styles/layout';
import {AmountText} from './AmountText';
import {Text} from './Text';

interface TotalRowProps {
  label: string;
  amountMinor: number;
  isSigned?: boolean;
}

export function TotalRow({
  label,
  amountMinor,
  isSigned = false,
}: TotalRowProps): ReactElement {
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

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
