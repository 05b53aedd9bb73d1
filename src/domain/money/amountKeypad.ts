import type {AmountFormat} from './amountFormat';
import {formatMagnitude, groupDigits} from './formatAmount';
import {MAX_AMOUNT_DIGITS} from './parseAmount';

export type AmountKey =
  | `${0 | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9}`
  | '000'
  | 'separator'
  | 'backspace';

/** Returns amountText after key, or unchanged if the key would exceed a limit. */
export function applyAmountKey(
  amountText: string,
  key: AmountKey,
  format: AmountFormat,
): string {
  const {decimalSeparator, minorDigits} = format;
  if (key === 'backspace') {
    return amountText.slice(0, -1);
  }
  if (key === 'separator') {
    return minorDigits === 0 || amountText.includes(decimalSeparator)
      ? amountText
      : (amountText || '0') + decimalSeparator;
  }
  const nextText = (amountText + key).replace(/^0+(?=\d)/, '');
  const [integerDigits = '', decimals = ''] = nextText.split(decimalSeparator);
  const isWithinLimits =
    integerDigits.length + minorDigits <= MAX_AMOUNT_DIGITS &&
    decimals.length <= minorDigits;
  return isWithinLimits ? nextText : amountText;
}

/** Returns the keys that would type amountMinor: "1234.50". */
export function convertToKeypadText(
  amountMinor: number,
  format: AmountFormat,
): string {
  return formatMagnitude(amountMinor, {...format, groupingSeparator: ''});
}

/** Groups the digits of partly typed text: "1234.5" becomes "1,234.5". */
export function formatKeypadText(
  amountText: string,
  format: AmountFormat,
): string {
  return (amountText || '0').replace(/^\d+/, digits =>
    groupDigits(digits, format),
  );
}
