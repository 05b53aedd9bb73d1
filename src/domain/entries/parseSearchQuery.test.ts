import {buildEntry} from '../../../dev/samples/builders';
import {createInMemoryRepositories} from '../../../test/inMemoryDatabase';
import {buildAmountFormat, GERMAN_REGION} from '../../../test/regions';
import {DEFAULT_CATEGORIES} from '../../data/defaultCategories';
import type {Entry} from './entry';
import {isSearchQueryEmpty, parseSearchQuery} from './parseSearchQuery';

const USD_FORMAT = buildAmountFormat();

/** Runs query against SQLite, since the terms only have meaning there. */
async function searchEntries(
  entries: Entry[],
  query: string,
  {format = USD_FORMAT, categories = DEFAULT_CATEGORIES} = {},
) {
  const repositories = await createInMemoryRepositories({entries});
  const matches = await repositories.entries.listMatching({
    searchTerms: parseSearchQuery(query, categories, format),
  });
  return entries.filter(entry => matches.some(({id}) => id === entry.id));
}

async function searchNotes(notes: string[], query: string) {
  const matches = await searchEntries(
    notes.map(note => buildEntry({note})),
    query,
  );
  return matches.map(entry => entry.note);
}

async function searchAmounts(
  amountsMinor: number[],
  query: string,
  format = USD_FORMAT,
) {
  const entries = amountsMinor.map(amountMinor => buildEntry({amountMinor}));
  const matches = await searchEntries(entries, query, {format});
  return matches.map(entry => entry.amountMinor);
}

describe('search by note', () => {
  it.each([
    ['cafe', 'Café Olé'],
    ['CAFÉ', 'cafeteria'],
    ['καφες', 'ΚΑΦΈΣ'],
    ['strasse', 'Hauptstraße'],
    ['午餐', '今天的午餐'],
    ['🍜', 'Ramen 🍜'],
    ["joe's", 'Joe’s'],
    ['  home   taxi ', 'Taxi home'],
    ['66', 'Route 66'],
  ])('matches %j to %j', async (query, note) => {
    expect(await searchNotes([note, 'Taxi'], query)).toEqual([note]);
  });

  it.each([
    ['%', '20% tip'],
    ['_', 'order_a'],
    ['"', 'The "big" one'],
    ['\\', 'a\\b'],
    ["' OR 1=1 --", "x' or 1=1 --"],
  ])('takes %j as plain text', async (query, note) => {
    expect(await searchNotes([note, 'Taxi'], query)).toEqual([note]);
  });
});

describe('search by category', () => {
  const lunch = buildEntry({
    categoryId: 'food',
    note: 'Lunch',
    amountMinor: 1850,
  });
  const dinner = buildEntry({categoryId: 'food', note: 'Dinner'});
  const sideWork = buildEntry({categoryId: 'sideWork', note: 'Lunch talk'});
  const entries = [lunch, dinner, sideWork];

  it.each([
    ['FOO', [lunch, dinner]],
    ['side work', [sideWork]],
  ])('matches %j to the name', async (query, expectedEntries) => {
    expect(await searchEntries(entries, query)).toEqual(expectedEntries);
  });

  it.each(['food lunch', 'food 18.50'])(
    'requires every word of %j',
    async query => {
      expect(await searchEntries(entries, query)).toEqual([lunch]);
    },
  );

  it('ignores accents in the name', async () => {
    const categories = DEFAULT_CATEGORIES.map(category =>
      category.id === 'sideWork' ? {...category, name: 'Leçons'} : category,
    );

    expect(await searchEntries(entries, 'lecon', {categories})).toEqual([
      sideWork,
    ]);
  });
});

describe('search by amount', () => {
  it.each([
    ['12.50', [1250]],
    ['12.5', [1250]],
    ['$12.50', [1250]],
    ['12.00', [1200]],
    ['12', [1200, 1250, 1299]],
    ['12.', [1200, 1250, 1299]],
    ['1,250', [125_000]],
    ['12.505', []],
  ])('matches %j to %j in the US', async (query, expectedAmounts) => {
    const amountsMinor = [1199, 1200, 1250, 1299, 1300, 11_250, 125_000];

    expect(await searchAmounts(amountsMinor, query)).toEqual(expectedAmounts);
  });

  it.each([
    ['14,99', [1499]],
    ['14,99 €', [1499]],
    ['1.499', [149_900]],
    ['1 499,00', [149_900]],
  ])('matches %j to %j in Germany', async (query, expectedAmounts) => {
    const format = buildAmountFormat('EUR', GERMAN_REGION);

    expect(await searchAmounts([1499, 149_900], query, format)).toEqual(
      expectedAmounts,
    );
  });

  it.each([
    ['+10', 'extraIncome'],
    ['-10', 'expense'],
    ['−$10.00', 'expense'],
  ])('limits %j to the type %s', async (query, type) => {
    const entries = [
      buildEntry({categoryId: 'food'}),
      buildEntry({categoryId: 'gifts'}),
    ];

    expect(await searchEntries(entries, query)).toMatchObject([{type}]);
  });

  it('matches the rounded display after a change from USD to JPY', async () => {
    const format = {...buildAmountFormat('JPY'), storedMinorDigits: 2};

    expect(await searchAmounts([1249, 1250, 1349, 1350], '13', format)).toEqual(
      [1250, 1349],
    );
  });

  it('matches the rounded display after a change from KWD to USD', async () => {
    const format = {...USD_FORMAT, storedMinorDigits: 3};

    expect(
      await searchAmounts([12_494, 12_495, 12_504, 12_505], '12.50', format),
    ).toEqual([12_495, 12_504]);
  });
});

describe('isSearchQueryEmpty', () => {
  it.each(['', '  ', '´'])(
    'is true for %j, which would match every entry',
    query => {
      expect(isSearchQueryEmpty(query)).toBe(true);
    },
  );
});
