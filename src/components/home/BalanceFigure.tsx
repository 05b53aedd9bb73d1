import type {ReactElement} from 'react';
import {type StyleProp, StyleSheet, type TextStyle} from 'react-native';
import Animated, {useDerivedValue} from 'react-native-reanimated';
import {useAmountFormat} from '../../contexts/FormatContext';
import {formatSignedAmount} from '../../domain/money/formatAmount';
import type {LiveBalanceValues} from '../../hooks/useLiveBalance';

interface BalanceFigureProps {
  live: LiveBalanceValues;
  style: StyleProp<TextStyle>;
  testID?: string;
}

export function BalanceFigure({
  live: {balance},
  style,
  testID,
}: BalanceFigureProps): ReactElement {
  const format = useAmountFormat();
  const text = useDerivedValue(() =>
    formatSignedAmount(balance.get().balanceMinor, format),
  );
  return (
    <Animated.Text
      testID={testID}
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.figure, style]}>
      {text}
    </Animated.Text>
  );
}

const styles = StyleSheet.create({
  figure: {fontVariant: ['tabular-nums']},
});
