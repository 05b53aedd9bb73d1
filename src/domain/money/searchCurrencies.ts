import Fuse from 'fuse.js/basic';
import {CURRENCIES, type Currency, getCurrency} from './currencies';

const UNRANKED = Number.MAX_SAFE_INTEGER;

const sortedCurrencies = [...CURRENCIES].sort(
  (first, second) =>
    (first.popularRank ?? UNRANKED) - (second.popularRank ?? UNRANKED) ||
    (first.name < second.name ? -1 : 1),
);

const searchIndex = new Fuse(sortedCurrencies, {
  keys: [{name: 'code', weight: 3}, {name: 'symbol', weight: 2}, 'name'],
  threshold: 0.3,
  ignoreDiacritics: true,
  ignoreFieldNorm: true,
  ignoreLocation: true,
});

/**
 * Matches code, name or symbol. A blank query lists firstCode, then the common
 * currencies, then the rest by name.
 */
export function searchCurrencies(query: string, firstCode: string): Currency[] {
  const pattern = query.normalize('NFKC').trim();
  if (pattern === '') {
    return [
      getCurrency(firstCode),
      ...sortedCurrencies.filter(({code}) => code !== firstCode),
    ];
  }
  return searchIndex.search(pattern).map(result => result.item);
}
