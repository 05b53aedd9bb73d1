import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAmountFormat} from '../../contexts/FormatContext';
import {formatKeypadText} from '../../domain/money/amountKeypad';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {spacing} from '../../styles/layout';
import {typography} from '../../styles/typography';
import {fitFontSize} from '../ui/fitFontSize';
import {Text} from '../ui/Text';

const SYMBOL_SCALE = 0.55;

/** The amount being typed, with a smaller currency symbol beside it. */
export function AmountDisplay({
  amountText,
}: {
  amountText: string;
}): ReactElement {
  const format = useAmountFormat();
  const {width, onLayout} = useLayoutSize();
  const digits = formatKeypadText(amountText, format);
  const fullText = format.prefix + digits + format.suffix;
  const fontSize = fitFontSize(
    fullText,
    width,
    typography.keypadAmount.fontSize,
  );
  const symbol = (
    <Text
      variant="figure"
      color="secondaryText"
      allowFontScaling={false}
      style={{fontSize: fontSize * SYMBOL_SCALE}}>
      {format.prefix + format.suffix}
    </Text>
  );

  return (
    <View
      accessible
      role="group"
      aria-label={`Amount, ${fullText}`}
      onLayout={onLayout}
      style={styles.row}>
      {format.prefix !== '' && symbol}
      <Text
        variant="keypadAmount"
        color={amountText === '' ? 'secondaryText' : 'text'}
        allowFontScaling={false}
        style={[styles.digits, {fontSize}]}>
        {digits}
      </Text>
      {format.suffix !== '' && symbol}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  digits: {fontVariant: ['tabular-nums']},
});
