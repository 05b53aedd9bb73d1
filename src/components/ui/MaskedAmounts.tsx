import {type ReactElement, type ReactNode, useMemo} from 'react';
import {
  AmountFormatContext,
  useAmountFormat,
} from '../../contexts/FormatContext';

interface MaskedAmountsProps {
  isMasked: boolean;
  children: ReactNode;
}

/** Replaces every amount in children with dots, for VoiceOver too. */
export function MaskedAmounts({
  isMasked,
  children,
}: MaskedAmountsProps): ReactElement {
  const format = useAmountFormat();
  const maskedFormat = useMemo(
    () => ({...format, isMasked}),
    [format, isMasked],
  );
  return (
    <AmountFormatContext value={maskedFormat}>{children}</AmountFormatContext>
  );
}
