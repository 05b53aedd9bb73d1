import type {AmountFormat} from './amountFormat';
import {formatMagnitude, formatSign, MASKED_AMOUNT} from './formatAmount';

const THOUSANDS_SUFFIXES = ['', 'k', 'M', 'B', 'T'];

function abbreviateNumber(value: number, decimalSeparator: string): string {
  let scaledValue = value;
  let suffixIndex = 0;
  while (scaledValue >= 999.5 && suffixIndex < THOUSANDS_SUFFIXES.length - 1) {
    scaledValue /= 1000;
    suffixIndex += 1;
  }
  const decimalCount = suffixIndex > 0 && scaledValue < 10 ? 1 : 0;
  const digits = String(Number(scaledValue.toFixed(decimalCount)));
  return (
    digits.replace('.', decimalSeparator) + THOUSANDS_SUFFIXES[suffixIndex]
  );
}

/** Returns "+152", "−1.2k", "+0.40" or "0", for calendar cells and chart axes. */
export function formatCompactAmount(
  amountMinor: number,
  format: AmountFormat,
): string {
  if (format.isMasked) {
    return MASKED_AMOUNT;
  }
  const sign = formatSign(amountMinor, format);
  if (sign === '') {
    return '0';
  }
  const magnitude = Math.abs(amountMinor) / 10 ** format.storedMinorDigits;
  return magnitude < 1
    ? sign + formatMagnitude(amountMinor, format)
    : sign + abbreviateNumber(magnitude, format.decimalSeparator);
}

/** Returns "50.7%" for a ratio of 0.507, "36%" for 0.36, and "—" for null. */
export function formatPercent(
  ratio: number | null,
  format: AmountFormat,
): string {
  if (ratio === null) {
    return '—';
  }
  const percent = Math.round(Math.abs(ratio) * 1000) / 10;
  const sign = ratio < 0 && percent > 0 ? '−' : '';
  const digits =
    percent < 100
      ? String(percent).replace('.', format.decimalSeparator)
      : abbreviateNumber(percent, format.decimalSeparator);
  return `${sign}${digits}%`;
}

/** Returns "17.0%" for a ratio of 0.17, so that a column of shares lines up. */
export function formatFixedPercent(
  ratio: number,
  format: AmountFormat,
): string {
  return `${(ratio * 100).toFixed(1).replace('.', format.decimalSeparator)}%`;
}
