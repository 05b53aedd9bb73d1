import type {AmountFormat} from './amountFormat';
import {getDisplayUnitMinor} from './precision';

/** Includes the currency's decimals. */
export const MAX_AMOUNT_DIGITS = 12;

export type AmountError =
  | 'empty'
  | 'notANumber'
  | 'misplacedSeparator'
  | 'notPositive'
  | 'tooManyDecimals'
  | 'tooManyDigits';

export type ParsedAmount =
  {amountMinor: number; error: null} | {amountMinor: null; error: AmountError};

/** Code points of zero on the Arabic, Persian, Devanagari and Bengali keypads. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6];

function convertToAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zeroCodePoint = ZERO_CODE_POINTS.find(
    zero => codePoint >= zero && codePoint <= zero + 9,
  );
  return zeroCodePoint ? String(codePoint - zeroCodePoint) : character;
}

/** Rewrites text with ASCII digits, "." for decimals and "," for groups. */
function normalizeAmountText(text: string, format: AmountFormat): string {
  const symbol = (format.prefix + format.suffix).normalize('NFKC').trim();
  const groupingSeparators = `.,'’${format.groupingSeparator}`;
  return text
    .normalize('NFKC')
    .replace(symbol, '')
    .trim()
    .replace(/\D/g, character => {
      if (character === format.decimalSeparator) {
        return '.';
      }
      return character === ' ' || groupingSeparators.includes(character)
        ? ','
        : convertToAsciiDigit(character);
    });
}

function rejectAmount(error: AmountError): ParsedAmount {
  return {amountMinor: null, error};
}

/** Parses typed or pasted text as digits, never through a float. */
export function parseAmount(text: string, format: AmountFormat): ParsedAmount {
  const normalizedText = normalizeAmountText(text, format);
  if (normalizedText === '') {
    return rejectAmount('empty');
  }
  if (/^[-−]/.test(normalizedText)) {
    return rejectAmount('notPositive');
  }
  if (/[^\d.,]/.test(normalizedText)) {
    return rejectAmount('notANumber');
  }
  if (!/^(\d*|[1-9]\d{0,2}(,\d{2,3})*,\d{3})(\.\d*)?$/.test(normalizedText)) {
    return rejectAmount('misplacedSeparator');
  }

  const [integerDigits = '', fractionDigits = ''] = normalizedText
    .replaceAll(',', '')
    .split('.');
  const decimals = fractionDigits.replace(/0+$/, '');
  if (decimals.length > format.minorDigits) {
    return rejectAmount('tooManyDecimals');
  }
  const unitCount = Number(
    integerDigits + decimals.padEnd(format.minorDigits, '0'),
  );
  if (unitCount === 0) {
    return rejectAmount('notPositive');
  }
  if (unitCount >= 10 ** MAX_AMOUNT_DIGITS) {
    return rejectAmount('tooManyDigits');
  }
  return {amountMinor: unitCount * getDisplayUnitMinor(format), error: null};
}

export function describeAmountError(
  error: AmountError,
  format: AmountFormat,
): string {
  switch (error) {
    case 'empty':
      return 'Enter an amount.';
    case 'notANumber':
      return 'Use digits only.';
    case 'misplacedSeparator':
      return `Check the separators. Decimals follow one “${format.decimalSeparator}”.`;
    case 'notPositive':
      return 'Enter an amount above zero.';
    case 'tooManyDecimals':
      return format.minorDigits === 0
        ? 'This currency has no decimals.'
        : `Use at most ${format.minorDigits} decimals.`;
    case 'tooManyDigits':
      return `Use at most ${MAX_AMOUNT_DIGITS} digits, decimals included.`;
  }
}
