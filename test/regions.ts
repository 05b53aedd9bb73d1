import {createAmountFormat} from '../src/domain/money/amountFormat';
import {getCurrency} from '../src/domain/money/currencies';
import type {RegionSettings} from '../src/domain/settings';

export const US_REGION: RegionSettings = {
  languageTag: 'en-US',
  currencyCode: 'USD',
  decimalSeparator: '.',
  groupingSeparator: ',',
  uses24HourClock: true,
  firstWeekday: 0,
};

export const GERMAN_REGION: RegionSettings = {
  languageTag: 'de-DE',
  currencyCode: 'EUR',
  decimalSeparator: ',',
  groupingSeparator: '.',
  uses24HourClock: true,
  firstWeekday: 1,
};

export function buildAmountFormat(currencyCode = 'USD', region = US_REGION) {
  const currency = getCurrency(currencyCode);
  return createAmountFormat(currency, currency.minorDigits, region);
}
