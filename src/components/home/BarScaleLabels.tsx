import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAmountFormat} from '../../contexts/FormatContext';
import type {LiveBalance} from '../../domain/balance/liveBalance';
import {formatAmount, formatWholeAmount} from '../../domain/money/formatAmount';
import {Text} from '../ui/Text';

interface BarScaleLabelsProps {
  balance: LiveBalance;
  /** Shown between the two ends. */
  caption: string;
}

/** The amounts at the two ends of the bar. An empty bar has none. */
export function BarScaleLabels({
  balance: {scaleMinor, sign},
  caption,
}: BarScaleLabelsProps): ReactElement {
  const format = useAmountFormat();
  const formatEnd =
    scaleMinor < 10 ** format.storedMinorDigits
      ? formatAmount
      : formatWholeAmount;
  const endsMinor = sign === 'negative' ? [-scaleMinor, 0] : [0, scaleMinor];
  const hasLabels = scaleMinor > 0 && !format.isMasked;
  const [leftLabel, rightLabel] = hasLabels
    ? endsMinor.map(endMinor => formatEnd(endMinor, format))
    : [];
  return (
    <View testID="bar-scale" style={styles.row}>
      {[leftLabel, caption, rightLabel].map((label, index) => (
        <Text key={index} variant="caption" color="headerLabel" isCompact>
          {label}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    minHeight: 16,
    marginTop: 6,
  },
});
