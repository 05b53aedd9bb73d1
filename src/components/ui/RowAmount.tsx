import type {ReactElement} from 'react';
import {useAmountFormat} from '../../contexts/FormatContext';
import {formatSignedAmount} from '../../domain/money/formatAmount';
import {typography} from '../../styles/typography';
import {AmountText} from './AmountText';
import {fitFontSize} from './fitFontSize';

const MAX_WIDTH = 148;

/** A signed amount at the end of a row. A long one shrinks to leave room for the title. */
export function RowAmount({amountMinor}: {amountMinor: number}): ReactElement {
  const text = formatSignedAmount(amountMinor, useAmountFormat());
  const fontSize = fitFontSize(text, MAX_WIDTH, typography.bodyMedium.fontSize);
  return (
    <AmountText
      variant="bodyMedium"
      amountMinor={amountMinor}
      isSigned
      style={{fontSize}}
    />
  );
}
