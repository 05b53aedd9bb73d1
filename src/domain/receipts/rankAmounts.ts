import {
  equalsPaymentMinusChange,
  equalsSubtotalPlusSurcharges,
  followsSettledTotal,
  type AmountContext,
} from './arithmeticEvidence';
import type {LabeledAmount} from './extractLabeledAmounts';

/** Amounts inspected on each side. The bound keeps the running time near linear. */
const CONTEXT_SIZE = 8;

/** An amount's rank is the index of the first rule that accepts it. */
const RANKING_RULES: readonly ((context: AmountContext) => boolean)[] = [
  isTotalConfirmedByChange,
  isTotalLike,
  isConfirmedByArithmetic,
  hasTotalLabel,
  isChargedPrice,
  hasPriceNotation,
];

/** Returns amounts by rank, and the largest first within a rank. */
export function rankAmounts(
  amounts: readonly LabeledAmount[],
): LabeledAmount[] {
  return amounts
    .map((amount, index) => ({
      amount,
      rank: calculateRank({
        amount,
        preceding: amounts.slice(Math.max(0, index - CONTEXT_SIZE), index),
        following: amounts.slice(index + 1, index + 1 + CONTEXT_SIZE),
      }),
    }))
    .sort(
      (first, second) =>
        first.rank - second.rank ||
        second.amount.amountMinor - first.amount.amountMinor,
    )
    .map(({amount}) => amount);
}

function calculateRank(context: AmountContext): number {
  const ruleIndex = RANKING_RULES.findIndex(rule => rule(context));
  return ruleIndex === -1 ? RANKING_RULES.length : ruleIndex;
}

function isTotalConfirmedByChange(context: AmountContext): boolean {
  return hasTotalLabel(context) && equalsPaymentMinusChange(context);
}

function isTotalLike(context: AmountContext): boolean {
  // Curled paper can pair the total's label with the tax on the row above.
  if (context.amount.kind === 'unknown') {
    return equalsSubtotalPlusSurcharges(context);
  }
  return (
    hasTotalLabel(context) &&
    hasPriceNotation(context) &&
    !followsSettledTotal(context)
  );
}

/** Finds a total whose label is unreadable or in an unsupported language. */
function isConfirmedByArithmetic(context: AmountContext): boolean {
  return (
    equalsPaymentMinusChange(context) || equalsSubtotalPlusSurcharges(context)
  );
}

function hasTotalLabel({amount}: AmountContext): boolean {
  return amount.kind === 'total';
}

/** Excludes savings, change, points and a payment for which change was given. */
function isChargedPrice({amount, following}: AmountContext): boolean {
  if (!amount.isPrice) {
    return false;
  }
  switch (amount.kind) {
    case 'change':
    case 'discount':
    case 'metadata':
      return false;
    case 'payment':
      return !following.some(
        ({kind, amountMinor}) => kind === 'change' && amountMinor > 0,
      );
    default:
      return true;
  }
}

function hasPriceNotation({amount}: AmountContext): boolean {
  return amount.isPrice;
}
