import {MAX_AMOUNT_DIGITS} from '../money/parseAmount';

const MAX_AMOUNT_MINOR = 10 ** MAX_AMOUNT_DIGITS - 1;
/** Characters inspected on each side of a number. */
const CONTEXT_LENGTH = 6;

const NUMBER =
  /\d{1,3}(?: \d{3}){1,3}(?:,\d{2,3}|\.\d\d)?(?![.,]?\d)|\.?\d+(?:[.,'’]\d+)*/g;
const GROUPED_INTEGER = /^[1-9]\d{0,2}(?:\D\d{2,3})*\D\d{3}$/;
/** In a currency with two decimals, $3.599 is more often a fuel price than 3,599. */
const UNIT_PRICE = /^\d\.\d{3}$/;
const CURRENCY_PREFIX = /(?:[$€£¥₩₫₹₱฿]|\b(?:RM|RP|RS)\.?) ?$/i;
const CURRENCY_SUFFIX = /^ ?(?:[€₫đ円元원]|[.,]-)/;
/** Contexts of dates, times, phone numbers, identifiers, percentages and counts. */
const NON_AMOUNT_PREFIX = /(?:\d[-/:]|#)$/;
const NON_AMOUNT_SUFFIX = /^(?:[-/:]\d| ?%|[年月日時点件個년월일개])/;
/** A barcode, or a code with leading zeros. */
const IDENTIFIER = /^(?:\d{9,}$|0\d\d)/;
/** Contexts of a digit group in a card number, a phone number or a written date. */
const IDENTIFIER_PREFIX = /(?:[*xX•#]{2}[ -]?|\d{3} |\d, )$/;
const IDENTIFIER_SUFFIX = /^,? \d{4}/;

export interface ReceiptNumber {
  /** Unsigned, because receipts print discounts and change with either sign. */
  amountMinor: number;
  /** True when the notation marks the number as money, unlike a count or a code. */
  isPrice: boolean;
  startIndex: number;
  endIndex: number;
}

interface NumberParts {
  integerDigits: string;
  fractionDigits: string;
  isGrouped: boolean;
}

/** Returns the numbers in text that may be amounts, from left to right. */
export function findReceiptNumbers(
  text: string,
  minorDigits: number,
): ReceiptNumber[] {
  const amounts: ReceiptNumber[] = [];
  for (const match of text.matchAll(NUMBER)) {
    const startIndex = match.index;
    const endIndex = startIndex + match[0].length;
    const prefix = text.slice(
      Math.max(0, startIndex - CONTEXT_LENGTH),
      startIndex,
    );
    const suffix = text.slice(endIndex, endIndex + CONTEXT_LENGTH);
    // The dot in "Rp.500" or "TOTAL...500" is not a decimal separator.
    const numberText = /[a-z.]$/i.test(prefix)
      ? match[0].replace(/^\./, '')
      : match[0];
    const parts = splitNumber(numberText, minorDigits);
    if (
      !parts ||
      NON_AMOUNT_PREFIX.test(prefix) ||
      NON_AMOUNT_SUFFIX.test(suffix)
    ) {
      continue;
    }
    const amountMinor = convertToMinor(parts, minorDigits);
    const hasCurrency =
      CURRENCY_PREFIX.test(prefix) || CURRENCY_SUFFIX.test(suffix);
    const isPrice =
      hasPriceNotation(parts, minorDigits) ||
      (hasCurrency && !UNIT_PRICE.test(numberText));
    const isIdentifierPart =
      !isPrice &&
      (IDENTIFIER_PREFIX.test(prefix) || IDENTIFIER_SUFFIX.test(suffix));
    if (amountMinor <= MAX_AMOUNT_MINOR && !isIdentifierPart) {
      amounts.push({amountMinor, isPrice, startIndex, endIndex});
    }
  }
  return amounts;
}

/** Returns null when the separators fit no notation, as in 09.05.2027. */
function splitNumber(
  numberText: string,
  minorDigits: number,
): NumberParts | null {
  const decimalIndex = findDecimalIndex(numberText, minorDigits);
  const integerText = numberText.slice(0, decimalIndex);
  const fractionDigits = numberText.slice(decimalIndex + 1);
  const integerDigits = integerText.replace(/\D/g, '');
  const isGrouped = integerDigits !== integerText;
  const isValidInteger = isGrouped
    ? GROUPED_INTEGER.test(integerText)
    : !IDENTIFIER.test(numberText);
  return isValidInteger && fractionDigits.length <= Math.max(3, minorDigits)
    ? {integerDigits, fractionDigits, isGrouped}
    : null;
}

/** Returns the index of the decimal separator, or numberText.length without one. */
function findDecimalIndex(numberText: string, minorDigits: number): number {
  const lastIndex = Math.max(
    numberText.lastIndexOf('.'),
    numberText.lastIndexOf(','),
  );
  if (lastIndex === -1) {
    return numberText.length;
  }
  const separators = numberText.replace(/\d/g, '');
  const isGroupSeparator =
    GROUPED_INTEGER.test(numberText) &&
    (minorDigits === 0 ||
      (separators.length === 1
        ? minorDigits < 3
        : separators.at(-1) === separators.at(-2)));
  return isGroupSeparator ? numberText.length : lastIndex;
}

function hasPriceNotation(parts: NumberParts, minorDigits: number): boolean {
  const fractionLength = parts.fractionDigits.length;
  return minorDigits === 0
    ? parts.isGrouped || fractionLength === 2
    : fractionLength === 2 || fractionLength === minorDigits;
}

/** Rounds half up when the fraction is longer than minorDigits. */
function convertToMinor(parts: NumberParts, minorDigits: number): number {
  const fraction = parts.fractionDigits.padEnd(minorDigits + 1, '0');
  const truncatedMinor = Number(
    parts.integerDigits + fraction.slice(0, minorDigits),
  );
  return fraction.charAt(minorDigits) >= '5'
    ? truncatedMinor + 1
    : truncatedMinor;
}
