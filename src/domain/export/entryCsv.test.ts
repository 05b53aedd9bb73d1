import fc from 'fast-check';
import Papa from 'papaparse';
import {buildEntry} from '../../../dev/samples/builders';
import {DEFAULT_CATEGORIES} from '../../data/defaultCategories';
import type {Entry} from '../entries/entry';
import {type CsvContext, formatCsvEntries, formatCsvHeader} from './entryCsv';

const USD_CONTEXT: CsvContext = {
  categories: DEFAULT_CATEGORIES,
  currencyCode: 'USD',
  storedMinorDigits: 2,
};

function formatAndParse(entry: Entry, overrides: Partial<CsvContext> = {}) {
  const text =
    formatCsvHeader() +
    formatCsvEntries([entry], {...USD_CONTEXT, ...overrides});
  return Papa.parse<Record<string, string>>(text, {
    header: true,
    delimiter: ',',
    newline: '\r\n',
  }).data[0];
}

describe('formatCsvEntries', () => {
  it('quotes fields and ends lines as RFC 4180 does', () => {
    const entry = buildEntry({amountMinor: 470_950, note: 'a, "b"'});

    expect(formatCsvEntries([entry], USD_CONTEXT)).toBe(
      '2027-01-21,09:00,UTC+00:00,Expense,Food,4709.50,USD,"a, ""b""",Manual\r\n',
    );
  });

  it('returns no blank line for an empty page', () => {
    expect(formatCsvEntries([], USD_CONTEXT)).toBe('');
  });

  it.each([
    [5, 2, '0.05'],
    [463_872, 3, '463.872'],
    [999_999_999_999, 0, '999999999999'],
    [Number.MAX_SAFE_INTEGER, 3, '9007199254740.991'],
  ])(
    'writes %d at %d stored digits as %s',
    (amountMinor, storedMinorDigits, expectedText) => {
      const row = formatAndParse(buildEntry({amountMinor}), {
        storedMinorDigits,
      });

      expect(row.Amount).toBe(expectedText);
    },
  );

  it.each([
    [-240, 'UTC-04:00'],
    [345, 'UTC+05:45'],
  ])(
    'keeps the local date and time at an offset of %d minutes',
    (utcOffsetMinutes, expectedZone) => {
      const entry = buildEntry({
        localDate: '2027-03-31',
        time: '20:00',
        utcOffsetMinutes,
      });

      expect(formatAndParse(entry)).toMatchObject({
        Date: '2027-03-31',
        Time: '20:00',
        'Time zone': expectedZone,
      });
    },
  );

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '=1+1\nsecond line'])(
    'escapes the note %j',
    note => {
      expect(formatAndParse(buildEntry({note})).Note).toBe(`'${note}`);
    },
  );

  it('escapes a category name that starts like a formula', () => {
    const categories = DEFAULT_CATEGORIES.map(category => ({
      ...category,
      name: '=A1',
    }));

    expect(formatAndParse(buildEntry(), {categories}).Category).toBe("'=A1");
  });

  it('preserves non-ASCII text, quotes and a line break', () => {
    const note = 'Καφές 午餐 🍜, "big"\nsecond line';

    expect(formatAndParse(buildEntry({note})).Note).toBe(note);
  });

  it('escapes every note reversibly', () => {
    const notes = fc.string({unit: fc.constantFrom(...'\'"=+-@,\t\r\n a🍜')});

    fc.assert(
      fc.property(notes, note => {
        const {Note} = formatAndParse(buildEntry({note}));

        expect(Note.replace(/^'(?='*[=+\-@\t\r])/, '')).toBe(note);
      }),
      {seed: 1},
    );
  });
});
