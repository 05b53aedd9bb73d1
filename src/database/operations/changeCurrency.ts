import {getCurrency} from '../../domain/money/currencies';
import type {Settings} from '../../domain/settings';
import type {Repositories} from '../repositories';

/**
 * Relabels amounts and keeps their face value. Stored amounts are only ever
 * scaled up, so a currency with fewer decimals loses nothing.
 */
export async function changeCurrency(
  {amounts, settings}: Repositories,
  currencyCode: string,
): Promise<Settings> {
  const {minorDigits} = getCurrency(currencyCode);
  const {storedMinorDigits} = await settings.getSettings();
  if (minorDigits > storedMinorDigits) {
    await amounts.scaleAmounts(10 ** (minorDigits - storedMinorDigits));
  }
  return settings.updateSettings({
    currencyCode,
    storedMinorDigits: (await amounts.hasAmounts())
      ? Math.max(minorDigits, storedMinorDigits)
      : minorDigits,
  });
}
