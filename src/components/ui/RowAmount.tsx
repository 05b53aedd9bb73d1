import type {ReactElement} from 'react';
import {useAmountFormat} from '../../contexts/FormatContext';
import {formatSignedAmount} from '../../domain/money/formatAmount';
import {type TextVariant, typography} from '../../styles/typography';
import {AmountText} from './AmountText';
import {fitFontSize} from './fitFontSize';

const MAX_WIDTH = 148;

interface RowAmountProps {
  amountMinor: number;
  variant?: TextVariant;
}

/** A signed amount at the end of a row. A long one shrinks to leave room for the title. */
export function RowAmount({
  amountMinor,
  variant = 'bodyMedium',
}: RowAmountProps): ReactElement {
  const text = formatSignedAmount(amountMinor, useAmountFormat());
  const fontSize = fitFontSize(text, MAX_WIDTH, typography[variant].fontSize);
  return (
    <AmountText
      variant={variant}
      amountMinor={amountMinor}
      isSigned
      style={{fontSize}}
    />
  );
}
