import type {AmountFormat} from '../domain/money/amountFormat';
import type {RegionSettings} from '../domain/settings';
import {createRequiredContext} from './createRequiredContext';

export const [AmountFormatContext, useAmountFormat] =
  createRequiredContext<AmountFormat>('AmountFormatContext');

export const [RegionContext, useRegion] =
  createRequiredContext<RegionSettings>('RegionContext');
