import {CURRENCIES} from './currencies';
import {searchCurrencies} from './searchCurrencies';

describe('searchCurrencies', () => {
  it('lists the 20 common currencies first', () => {
    const currencies = searchCurrencies('', 'USD');

    expect(
      currencies.findIndex(currency => currency.popularRank === null),
    ).toBe(20);
  });

  it('lists an uncommon firstCode before the common currencies', () => {
    expect(searchCurrencies('', 'VND')[0].code).toBe('VND');
  });

  it.each([
    ['kuwait', 'KWD'],
    ['€', 'EUR'],
    ['$', 'USD'],
    [' Yen ', 'JPY'],
    ['swis franc', 'CHF'],
    ['cordoba', 'NIO'],
  ])('ranks the currency for "%s" first: %s', (query, expectedCode) => {
    expect(searchCurrencies(query, 'USD')[0].code).toBe(expectedCode);
  });

  it('ranks every currency first for its own code', () => {
    const codes = CURRENCIES.map(currency => currency.code);

    const firstResults = codes.map(
      code => searchCurrencies(code.toLowerCase(), 'USD')[0].code,
    );

    expect(firstResults).toEqual(codes);
  });
});
