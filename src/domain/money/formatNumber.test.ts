import {buildAmountFormat} from '../../../test/regions';
import {
  formatCompactAmount,
  formatFixedPercent,
  formatPercent,
} from './formatNumber';

const format = buildAmountFormat('USD');

describe('formatCompactAmount', () => {
  it.each([
    [0, '0'],
    [40, '+0.40'],
    [15_249, '+152'],
    [-123_400, '−1.2k'],
    [99_999, '+1k'],
    [99_999_999, '+1M'],
    [999_999_999_999, '+10B'],
  ])('formats %d as %s', (amountMinor, expectedText) => {
    expect(formatCompactAmount(amountMinor, format)).toBe(expectedText);
  });
});

describe('formatPercent', () => {
  it.each([
    [0.5069, '50.7%'],
    [0.36, '36%'],
    [1.504, '150%'],
    [-0.2, '−20%'],
    [-0.0001, '0%'],
    [null, '—'],
  ])('formats %s as %s', (ratio, expectedText) => {
    expect(formatPercent(ratio, format)).toBe(expectedText);
  });
});

describe('formatFixedPercent', () => {
  it.each([
    [0.3079, '30.8%'],
    [0.17, '17.0%'],
    [1, '100.0%'],
  ])('formats %s as %s', (ratio, expectedText) => {
    expect(formatFixedPercent(ratio, format)).toBe(expectedText);
  });
});
