import currencies from '../../data/currencies.json';

export interface Currency {
  code: string;
  name: string;
  symbol: string;
  minorDigits: number;
  /** 1 to 20 for the common currencies, otherwise null. */
  popularRank: number | null;
}

export const CURRENCIES: readonly Currency[] = currencies;

export function findCurrency(code: string | null): Currency | undefined {
  return CURRENCIES.find(currency => currency.code === code);
}

export function getCurrency(code: string): Currency {
  const currency = findCurrency(code);
  if (!currency) {
    throw new RangeError(`code must be a bundled currency code, got ${code}`);
  }
  return currency;
}
