/** A separator with stray spaces in a line's last number, as in "68. 50 EUR". */
const SPACED_SEPARATOR = /(\d) ?([.,]) ?(?=[\dO]{2,3}\D{0,4}$)/;
/** A token of digits, separators and the letters that are misread for digits. */
const NUMERIC_TOKEN = /\b[\dOoIlSB]{1,9}(?:[.,][\dOoIlSB]{2,3}){1,4}\b/g;
/** Receipts print a tax code directly after the price, as in 4.50S. */
const PRICE_WITH_TAX_CODE = /[.,]\d\d[SBI]$/;
const DIGIT_BY_LETTER: Record<string, string> = {
  O: '0',
  o: '0',
  I: '1',
  l: '1',
  S: '5',
  B: '8',
};

/** Converts full-width characters to ASCII and repairs misread numbers. */
export function normalizeReceiptText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .replace(SPACED_SEPARATOR, '$1$2')
    .replace(NUMERIC_TOKEN, repairDigits)
    .trim();
}

function repairDigits(token: string): string {
  if (!/\d/.test(token) || PRICE_WITH_TAX_CODE.test(token)) {
    return token;
  }
  // A leading S is more often a misread dollar sign than a misread 5.
  return token
    .replace(/^S(?=\d)/, '$')
    .replace(/[a-z]/gi, letter => DIGIT_BY_LETTER[letter] ?? letter);
}
