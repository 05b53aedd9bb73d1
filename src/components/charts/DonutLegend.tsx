import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAmountFormat} from '../../contexts/FormatContext';
import {formatAmount} from '../../domain/money/formatAmount';
import type {MixSlice} from '../../domain/reports/mix';
import {AmountText} from '../ui/AmountText';
import {Circle} from '../ui/Circle';
import {Text} from '../ui/Text';

export function DonutLegend({
  slices,
}: {
  slices: readonly MixSlice[];
}): ReactElement {
  const format = useAmountFormat();
  return (
    <View style={styles.legend}>
      {slices.map(({id, label, color, amountMinor}) => (
        <View
          key={id}
          accessible
          role="group"
          aria-label={`${label}, ${formatAmount(amountMinor, format)}`}
          style={styles.row}>
          <Circle size={8} color={color} />
          <Text
            variant="secondary"
            isCompact
            numberOfLines={1}
            style={styles.label}>
            {label}
          </Text>
          <AmountText variant="secondary" amountMinor={amountMinor} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {gap: 5},
  row: {flexDirection: 'row', alignItems: 'center', gap: 6},
  label: {flex: 1},
});
