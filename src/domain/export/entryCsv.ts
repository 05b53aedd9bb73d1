import Papa from 'papaparse';
import {MS_PER_MINUTE} from '../dates/localTime';
import type {Category} from '../entries/category';
import type {Entry, EntrySource, EntryType} from '../entries/entry';

/** Without it, Excel reads a CSV file in the system's legacy encoding. */
export const UTF8_BYTE_ORDER_MARK = [0xef, 0xbb, 0xbf];

const CSV_COLUMNS = [
  'Date',
  'Time',
  'Time zone',
  'Type',
  'Category',
  'Amount',
  'Currency',
  'Note',
  'Source',
];

const LINE_ENDING = '\r\n';

/**
 * Papa Parse's own pattern misses text with a line break. Matching leading
 * apostrophes too makes the escaping reversible.
 */
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

const TYPE_LABELS: Record<EntryType, string> = {
  expense: 'Expense',
  extraIncome: 'Extra income',
};

const SOURCE_LABELS: Record<EntrySource, string> = {
  manual: 'Manual',
  scan: 'Scan',
};

export interface CsvContext {
  categories: readonly Category[];
  currencyCode: string;
  storedMinorDigits: number;
}

/** Returns "4709.50" in every region. */
function formatPlainAmount(amountMinor: number, minorDigits: number): string {
  const digits = String(amountMinor).padStart(minorDigits + 1, '0');
  return minorDigits === 0
    ? digits
    : `${digits.slice(0, -minorDigits)}.${digits.slice(-minorDigits)}`;
}

/** Returns the UTC time of epochMs as HH:MM. It runs for every row, so it avoids moment. */
function formatUtcTime(epochMs: number): string {
  return new Date(epochMs).toISOString().slice(11, 16);
}

/** Returns "UTC+05:30". A bare offset would start like a formula. */
function formatUtcOffset(utcOffsetMinutes: number): string {
  const sign = utcOffsetMinutes < 0 ? '-' : '+';
  return `UTC${sign}${formatUtcTime(Math.abs(utcOffsetMinutes) * MS_PER_MINUTE)}`;
}

function formatRows(rows: string[][]): string {
  if (rows.length === 0) {
    return '';
  }
  const config = {newline: LINE_ENDING, escapeFormulae: FORMULA_PATTERN};
  return Papa.unparse(rows, config) + LINE_ENDING;
}

export function formatCsvHeader(): string {
  return formatRows([CSV_COLUMNS]);
}

/** Every row ends with a line ending, so the results of several calls can be concatenated. */
export function formatCsvEntries(
  entries: readonly Entry[],
  {categories, currencyCode, storedMinorDigits}: CsvContext,
): string {
  const categoryNames = new Map(categories.map(({id, name}) => [id, name]));
  return formatRows(
    entries.map(entry => [
      entry.localDate,
      formatUtcTime(entry.occurredAt + entry.utcOffsetMinutes * MS_PER_MINUTE),
      formatUtcOffset(entry.utcOffsetMinutes),
      TYPE_LABELS[entry.type],
      categoryNames.get(entry.categoryId) ?? '',
      formatPlainAmount(entry.amountMinor, storedMinorDigits),
      currencyCode,
      entry.note,
      SOURCE_LABELS[entry.source],
    ]),
  );
}
