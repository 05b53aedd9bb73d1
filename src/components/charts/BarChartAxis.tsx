import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAmountFormat} from '../../contexts/FormatContext';
import {formatCompactAmount} from '../../domain/money/formatNumber';
import {typography} from '../../styles/typography';
import {Text} from '../ui/Text';

const LABEL_HEIGHT = typography.caption.lineHeight;

interface BarChartAxisProps {
  amountsMinor: readonly number[];
  zeroY: number;
  height: number;
}

/** Labels a BarChart's highest and lowest values, and zero where there is room. */
export function BarChartAxis({
  amountsMinor,
  zeroY,
  height,
}: BarChartAxisProps): ReactElement {
  const format = useAmountFormat();
  const highestMinor = Math.max(0, ...amountsMinor);
  const lowestMinor = Math.min(0, ...amountsMinor);
  const hasRoomForZero = Math.min(zeroY, height - zeroY) > LABEL_HEIGHT * 1.4;
  return (
    <View aria-hidden style={[styles.axis, {height}]}>
      <Text variant="caption" color="secondaryText" isCompact>
        {highestMinor === lowestMinor
          ? ''
          : formatCompactAmount(highestMinor, format).replace('+', '')}
      </Text>
      {hasRoomForZero && (
        <Text
          variant="caption"
          color="secondaryText"
          isCompact
          style={[styles.zeroLabel, {top: zeroY - LABEL_HEIGHT / 2}]}>
          0
        </Text>
      )}
      <Text variant="caption" color="secondaryText" isCompact>
        {formatCompactAmount(lowestMinor, format)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: {alignItems: 'flex-end', justifyContent: 'space-between', minWidth: 32},
  zeroLabel: {position: 'absolute'},
});
