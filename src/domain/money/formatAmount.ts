import type {AmountFormat} from './amountFormat';
import {getAmountSign, getDisplayUnitMinor, roundAmount} from './precision';

export const MASKED_AMOUNT = '••••';

const SIGN_CHARACTERS = {positive: '+', negative: '−', zero: ''};
const EXTRA_DIGIT_COUNT = 2;

export function groupDigits(digits: string, format: AmountFormat): string {
  'worklet';
  let text = digits.slice(-3);
  for (let end = digits.length - 3; end > 0; end -= format.upperGroupSize) {
    const group = digits.slice(Math.max(0, end - format.upperGroupSize), end);
    text = group + format.groupingSeparator + text;
  }
  return text;
}

/** Returns "1,234.50": no sign, symbol or mask. */
export function formatMagnitude(
  amountMinor: number,
  format: AmountFormat,
): string {
  'worklet';
  const unitCount =
    Math.abs(roundAmount(amountMinor, format)) / getDisplayUnitMinor(format);
  const digits = unitCount.toFixed(0).padStart(format.minorDigits + 1, '0');
  const integerLength = digits.length - format.minorDigits;
  const integerText = groupDigits(digits.slice(0, integerLength), format);
  return format.minorDigits === 0
    ? integerText
    : integerText + format.decimalSeparator + digits.slice(integerLength);
}

/** Returns "+", "−", or "" for an amount that displays as zero. */
export function formatSign(amountMinor: number, format: AmountFormat): string {
  'worklet';
  return SIGN_CHARACTERS[getAmountSign(amountMinor, format)];
}

/** Returns "+$1,234.50", "−$1,234.50" or "$0.00". */
export function formatSignedAmount(
  amountMinor: number,
  format: AmountFormat,
): string {
  'worklet';
  const unsignedText = format.isMasked
    ? MASKED_AMOUNT
    : format.prefix + formatMagnitude(amountMinor, format) + format.suffix;
  return formatSign(amountMinor, format) + unsignedText;
}

/** Returns "$1,234.50" or "−$1,234.50". */
export function formatAmount(
  amountMinor: number,
  format: AmountFormat,
): string {
  'worklet';
  return formatSignedAmount(amountMinor, format).replace('+', '');
}

/** Returns "$1,235". */
export function formatWholeAmount(
  amountMinor: number,
  format: AmountFormat,
): string {
  return formatAmount(amountMinor, {...format, minorDigits: 0});
}

export interface PreciseAmountText {
  /** "$160.00" */
  main: string;
  /** The next two decimals and any trailing symbol: "42" or "42 €". */
  extra: string;
}

/** Formats a non-negative amount with two more decimals than the currency has. */
export function formatPreciseAmount(
  amountMinor: number,
  format: AmountFormat,
): PreciseAmountText {
  'worklet';
  if (format.isMasked) {
    return {main: MASKED_AMOUNT, extra: ''};
  }
  const text = formatMagnitude(amountMinor * 10 ** EXTRA_DIGIT_COUNT, {
    ...format,
    minorDigits: format.minorDigits + EXTRA_DIGIT_COUNT,
    storedMinorDigits: format.storedMinorDigits + EXTRA_DIGIT_COUNT,
  });
  const separatorLength = format.minorDigits === 0 ? 1 : 0;
  const splitIndex = text.length - EXTRA_DIGIT_COUNT - separatorLength;
  return {
    main: format.prefix + text.slice(0, splitIndex),
    extra: text.slice(splitIndex) + format.suffix,
  };
}
