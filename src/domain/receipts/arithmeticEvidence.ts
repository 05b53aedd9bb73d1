import type {LabeledAmount} from './extractLabeledAmounts';

/** An amount with the few amounts printed before and after it, in reading order. */
export interface AmountContext {
  amount: LabeledAmount;
  preceding: readonly LabeledAmount[];
  following: readonly LabeledAmount[];
}

/** Tests amount = payment - change. One of the two labels may be unreadable. */
export function equalsPaymentMinusChange({
  amount,
  preceding,
  following,
}: AmountContext): boolean {
  return following.some((change, index) => {
    const paymentMinor = amount.amountMinor + change.amountMinor;
    const previous = following[index - 1];
    if (change.kind === 'unknown') {
      return (
        previous?.kind === 'payment' && previous.amountMinor === paymentMinor
      );
    }
    return (
      change.kind === 'change' &&
      (previous?.amountMinor === paymentMinor ||
        [...preceding, ...following].some(
          ({kind, amountMinor}) =>
            kind === 'payment' && amountMinor === paymentMinor,
        ))
    );
  });
}

/** Tests amount = an earlier subtotal + surcharges - discounts. */
export function equalsSubtotalPlusSurcharges({
  amount,
  preceding,
}: AmountContext): boolean {
  let adjustmentMinor = 0;
  for (const {kind, amountMinor} of [...preceding].reverse()) {
    if (
      kind === 'subtotal' &&
      adjustmentMinor !== 0 &&
      amountMinor + adjustmentMinor === amount.amountMinor
    ) {
      return true;
    }
    adjustmentMinor += kind === 'discount' ? -amountMinor : amountMinor;
  }
  return false;
}

/** Tests for an earlier total that was paid in full, with no tip or tax added since. */
export function followsSettledTotal({preceding}: AmountContext): boolean {
  return preceding.some((total, index) => {
    const payment = preceding[index + 1];
    return (
      total.kind === 'total' &&
      total.isPrice &&
      payment?.kind === 'payment' &&
      payment.amountMinor === total.amountMinor &&
      preceding.slice(index + 2).every(({kind}) => kind !== 'surcharge')
    );
  });
}
