import {classifyLabel} from './classifyLabel';
import type {LabelKind} from './labelTable';
import {normalizeReceiptText} from './normalizeReceiptText';
import {findReceiptNumbers} from './findReceiptNumbers';
import type {TextLine} from './textLine';

/** Two spaces, so that numbers of adjacent lines never parse as digit groups. */
const LINE_SEPARATOR = '  ';
/** Latin letters, digits, and the Unicode blocks of other scripts. */
const WORD_CHARACTERS = '0-9A-Za-z\u00c0-\u1fff\u3040-\ud7af';
/** Text without the leaders, colons and currency symbols around it. */
const LABEL_TEXT = new RegExp(
  `[(${WORD_CHARACTERS}](?:.*[)%${WORD_CHARACTERS}])?`,
);
const PREFIXED_DOLLAR_SIGN = /\b[A-Z]{1,2}\$/g;
const EMPTY_OR_CURRENCY_CODE = /^(?:[a-z]{0,2}|CHF|EUR|GBP|USD)$/i;
/** A row of a tax table or of tip suggestions, as in "15% Tip 7.50 Total 57.50". */
const RATE_TABLE_ROW = /^\W{0,4}(?:tip\b|\d{1,2} ?%)/i;

interface RowLabel {
  label: string;
  kind: LabelKind;
}

export interface LabeledAmount extends RowLabel {
  amountMinor: number;
  isPrice: boolean;
}

interface ParsedRow {
  amounts: LabeledAmount[];
  /** The text after the last amount, or the whole row without amounts. */
  trailingText: string;
}

/** Returns the amounts of rows in reading order, each with its label. */
export function extractLabeledAmounts(
  rows: readonly (readonly TextLine[])[],
  minorDigits: number,
): LabeledAmount[] {
  const parsedRows = rows.map(row => parseRow(row, minorDigits));
  const labeledAmounts = parsedRows.flatMap(
    ({amounts, trailingText}, index) => {
      const [amount] = amounts;
      if (!amount || amounts.length > 1 || !isLabelMissing(amount)) {
        return amounts;
      }
      const trailingLabel = parseLabel(trailingText);
      if (!isLabelMissing(trailingLabel)) {
        return [{...amount, ...trailingLabel}];
      }
      const adjacentLabel =
        findUnpairedLabel(parsedRows[index - 1]) ??
        findUnpairedLabel(parsedRows[index + 1]);
      return [{...amount, ...adjacentLabel}];
    },
  );
  return removeCountsAndCodes(labeledAmounts, minorDigits);
}

/** Where prices have decimals, an integer needs a label that means money. */
function removeCountsAndCodes(
  amounts: readonly LabeledAmount[],
  minorDigits: number,
): LabeledAmount[] {
  const hasDecimalPrices =
    minorDigits > 0 && amounts.some(({isPrice}) => isPrice);
  return amounts.filter(
    ({isPrice, kind}) =>
      isPrice || (kind === 'unknown' ? !hasDecimalPrices : kind !== 'metadata'),
  );
}

function parseRow(row: readonly TextLine[], minorDigits: number): ParsedRow {
  const text = row
    .map(line => normalizeReceiptText(line.text))
    .join(LINE_SEPARATOR);
  const numbers = findReceiptNumbers(text, minorDigits);
  const prices = numbers.filter(({isPrice}) => isPrice);
  // The other numbers of a row are quantities and codes, and stay in the label.
  const selectedNumbers = prices.length > 0 ? prices : numbers.slice(-1);

  const isRateTableRow = RATE_TABLE_ROW.test(text);
  const amounts: LabeledAmount[] = [];
  let rowLabel: RowLabel = {label: '', kind: 'unknown'};
  let labelStartIndex = 0;
  for (const {amountMinor, isPrice, startIndex, endIndex} of selectedNumbers) {
    const precedingLabel = parseLabel(text.slice(labelStartIndex, startIndex));
    // A label covers the amounts to its right, up to the next known label.
    const startsNewLabel = precedingLabel.kind !== 'unknown' && !isRateTableRow;
    if (startsNewLabel || isLabelMissing(rowLabel)) {
      rowLabel = precedingLabel;
    }
    amounts.push({amountMinor, isPrice, ...rowLabel});
    labelStartIndex = endIndex;
  }
  return {amounts, trailingText: text.slice(labelStartIndex)};
}

/** Returns the known label of a row that has no amount of its own. */
function findUnpairedLabel(row: ParsedRow | undefined): RowLabel | undefined {
  if (!row || row.amounts.length > 0) {
    return undefined;
  }
  const rowLabel = parseLabel(row.trailingText);
  return rowLabel.kind === 'unknown' ? undefined : rowLabel;
}

function isLabelMissing({label, kind}: RowLabel): boolean {
  return kind === 'unknown' && EMPTY_OR_CURRENCY_CODE.test(label);
}

function parseLabel(text: string): RowLabel {
  const match = LABEL_TEXT.exec(text.replace(PREFIXED_DOLLAR_SIGN, ''));
  const label = (match?.[0] ?? '').replace(/ +/g, ' ');
  return {label, kind: classifyLabel(label)};
}
