import {extractLabeledAmounts} from './extractLabeledAmounts';
import {groupLinesIntoRows} from './groupLinesIntoRows';
import {rankAmounts} from './rankAmounts';
import {reclassifyAdjustedTotals} from './reclassifyAdjustedTotals';
import type {TextLine} from './textLine';

export interface AmountCandidate {
  /** A positive integer of at most 12 digits, at the scale of minorDigits. */
  amountMinor: number;
  /** The label printed on the amount's row, or '' without one. */
  label: string;
}

/** Returns a receipt's distinct amounts, the most likely total first. */
export function findAmountCandidates(
  lines: readonly TextLine[],
  minorDigits: number,
): AmountCandidate[] {
  const rows = groupLinesIntoRows(lines);
  const amounts = reclassifyAdjustedTotals(
    extractLabeledAmounts(rows, minorDigits),
  );

  const candidateByAmount = new Map<number, AmountCandidate>();
  for (const {amountMinor, label} of rankAmounts(amounts)) {
    if (amountMinor > 0 && !candidateByAmount.has(amountMinor)) {
      candidateByAmount.set(amountMinor, {amountMinor, label});
    }
  }
  return [...candidateByAmount.values()];
}
