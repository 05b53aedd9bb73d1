import type {RegionSettings} from '../settings';
import type {Currency} from './currencies';
import type {AmountPrecision} from './precision';

/** Plain data, so that worklets can format amounts without Intl. */
export interface AmountFormat extends AmountPrecision {
  /** The currency symbol with its spacing is in either prefix or suffix. */
  prefix: string;
  suffix: string;
  decimalSeparator: string;
  groupingSeparator: string;
  /** Size of the digit groups above the thousands: 2 in India, otherwise 3. */
  upperGroupSize: number;
  /** Replaces every formatted amount with dots. */
  isMasked: boolean;
}

const NO_BREAK_SPACE = '\u00a0';

export function createAmountFormat(
  currency: Currency,
  storedMinorDigits: number,
  region: RegionSettings,
): AmountFormat {
  // Hermes has no formatToParts, so the layout is read from a sample.
  const sample = new Intl.NumberFormat(`${region.languageTag}-u-nu-latn`, {
    style: 'currency',
    currency: currency.code,
  }).format(11_111_111);
  const isSymbolFirst = /\d$/.test(sample);
  const needsSpace =
    /^\D*[^A-Z\d]\s\d/.test(sample) || /[a-z]$/i.test(currency.symbol);
  const prefix = currency.symbol + (needsSpace ? NO_BREAK_SPACE : '');

  return {
    minorDigits: currency.minorDigits,
    storedMinorDigits,
    prefix: isSymbolFirst ? prefix : '',
    suffix: isSymbolFirst ? '' : NO_BREAK_SPACE + currency.symbol,
    decimalSeparator: region.decimalSeparator,
    groupingSeparator: region.groupingSeparator,
    upperGroupSize: /1\D11\D11\D111/.test(sample) ? 2 : 3,
    isMasked: false,
  };
}
