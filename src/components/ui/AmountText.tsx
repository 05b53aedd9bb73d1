import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useAmountFormat} from '../../contexts/FormatContext';
import {
  formatAmount,
  formatSignedAmount,
} from '../../domain/money/formatAmount';
import {getAmountSign} from '../../domain/money/precision';
import {HEADER_SIGN_COLORS, SIGN_COLORS} from '../../styles/tones';
import {FittedText} from './FittedText';
import {Text, type TextProps} from './Text';

interface AmountTextProps extends Omit<TextProps, 'children'> {
  amountMinor: number;
  /** Adds the sign and its colour. */
  isSigned?: boolean;
  isOnHeader?: boolean;
  /** Fits the parent's width. Otherwise the amount keeps its own, and its siblings shrink. */
  isFitted?: boolean;
}

export function AmountText({
  amountMinor,
  isSigned = false,
  isOnHeader = false,
  isFitted = false,
  style,
  ...props
}: AmountTextProps): ReactElement {
  const format = useAmountFormat();
  const signColors = isOnHeader ? HEADER_SIGN_COLORS : SIGN_COLORS;
  const TextComponent = isFitted ? FittedText : Text;
  return (
    <TextComponent
      color={signColors[isSigned ? getAmountSign(amountMinor, format) : 'zero']}
      isCompact
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[styles.amount, style]}
      {...props}>
      {isSigned
        ? formatSignedAmount(amountMinor, format)
        : formatAmount(amountMinor, format)}
    </TextComponent>
  );
}

const styles = StyleSheet.create({
  amount: {flexShrink: 0, fontVariant: ['tabular-nums']},
});
