import type {LabeledAmount} from './extractLabeledAmounts';
import type {LabelKind} from './labelTable';

/** The adjusted total may have no known label, or repeat the rounding label. */
const ADJUSTED_TOTAL_KINDS: readonly LabelKind[] = [
  'total',
  'rounding',
  'unknown',
];

/**
 * In "TOTAL 68.52 / ROUNDING -0.02 / TOTAL 68.50" only the last row is the amount
 * to pay. Marks it as the total, and every total of 68.52 as a subtotal.
 */
export function reclassifyAdjustedTotals(
  amounts: readonly LabeledAmount[],
): LabeledAmount[] {
  const supersededAmountsMinor = new Set<number>();
  const adjustedTotals = new Set<LabeledAmount>();
  amounts.forEach((total, index) => {
    const adjustment = amounts[index + 1];
    const result = amounts[index + 2];
    if (
      adjustment &&
      result &&
      isAdjustmentSequence(total, adjustment, result)
    ) {
      supersededAmountsMinor.add(total.amountMinor);
      adjustedTotals.add(result);
    }
  });

  return amounts.map(amount => {
    if (
      amount.kind === 'total' &&
      supersededAmountsMinor.has(amount.amountMinor)
    ) {
      return {...amount, kind: 'subtotal'};
    }
    return adjustedTotals.has(amount) ? {...amount, kind: 'total'} : amount;
  });
}

function isAdjustmentSequence(
  total: LabeledAmount,
  adjustment: LabeledAmount,
  result: LabeledAmount,
): boolean {
  const decreaseMinor = total.amountMinor - result.amountMinor;
  if (
    total.kind !== 'total' ||
    decreaseMinor === 0 ||
    result.amountMinor === 0 ||
    !ADJUSTED_TOTAL_KINDS.includes(result.kind)
  ) {
    return false;
  }
  return (
    (adjustment.kind === 'discount' &&
      decreaseMinor === adjustment.amountMinor) ||
    (adjustment.kind === 'rounding' &&
      Math.abs(decreaseMinor) === adjustment.amountMinor)
  );
}
