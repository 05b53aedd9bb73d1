import {pie, type PieArcDatum} from 'd3-shape';
import type {MixSlice} from '../../domain/reports/mix';
import {sumBy} from '../../domain/sumBy';

/** Keeps a tiny slice visible beside a huge one. */
const MIN_SLICE_SHARE = 0.012;
const GAP_RADIANS = 0.04;

/** Places slices clockwise from the top, in their given order. */
export function calculateDonutSectors(
  slices: readonly MixSlice[],
): PieArcDatum<MixSlice>[] {
  const totalMinor = sumBy(slices, slice => slice.amountMinor);
  const createSectors = pie<MixSlice>()
    .sort(null)
    .padAngle(slices.length > 1 ? GAP_RADIANS : 0)
    .value(slice => Math.max(slice.amountMinor, totalMinor * MIN_SLICE_SHARE));
  return createSectors([...slices]);
}
