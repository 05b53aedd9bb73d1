import {type ReactElement, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useAmountFormat} from '../../contexts/FormatContext';
import {useTheme} from '../../contexts/ThemeContext';
import {formatAmount} from '../../domain/money/formatAmount';
import type {MixSlice} from '../../domain/reports/mix';
import {sumBy} from '../../domain/sumBy';
import {spacing} from '../../styles/layout';
import {LinkButton} from '../ui/LinkButton';
import {Text} from '../ui/Text';
import {Donut} from './Donut';
import {DonutLegend} from './DonutLegend';

const MAX_COLLAPSED_ROWS = 5;
/** A longer amount leaves no room for its label beside the donut. */
const MAX_SIDE_AMOUNT_LENGTH = 10;
/** Keeps a 12-digit total legible in the center. */
const LARGE_DONUT_SIZE = 188;
/** Leaves room for the legend's labels on a screen of up to NARROW_SCREEN_WIDTH. */
const SMALL_DONUT_SIZE = 116;
const NARROW_SCREEN_WIDTH = 375;

interface MixChartProps {
  /** Largest first. */
  slices: readonly MixSlice[];
  caption: string;
  emptyMessage: string;
  /** Puts the legend under the donut, for a narrow column. */
  isNarrow?: boolean;
}

function collapseSlices(
  slices: readonly MixSlice[],
  color: string,
): MixSlice[] {
  const remainder = slices.slice(MAX_COLLAPSED_ROWS - 1);
  return [
    ...slices.slice(0, MAX_COLLAPSED_ROWS - 1),
    {
      id: 'remainder',
      label: `${remainder.length} more`,
      color,
      amountMinor: sumBy(remainder, slice => slice.amountMinor),
    },
  ];
}

/** A Donut with its legend. The smallest slices are grouped until expanded. */
export function MixChart({
  slices,
  caption,
  emptyMessage,
  isNarrow = false,
}: MixChartProps): ReactElement {
  const {colors} = useTheme();
  const format = useAmountFormat();
  const {width} = useWindowDimensions();
  const [isExpanded, setIsExpanded] = useState(false);
  const canCollapse = slices.length > MAX_COLLAPSED_ROWS;
  const visibleSlices =
    canCollapse && !isExpanded
      ? collapseSlices(slices, colors.chartNeutral)
      : slices;
  const hasLongAmount = visibleSlices.some(
    slice =>
      formatAmount(slice.amountMinor, format).length > MAX_SIDE_AMOUNT_LENGTH,
  );
  const isStacked = isNarrow || hasLongAmount;
  const stackedSize = isNarrow ? undefined : LARGE_DONUT_SIZE;
  const sideSize = width <= NARROW_SCREEN_WIDTH ? SMALL_DONUT_SIZE : undefined;

  return (
    <View style={[styles.chart, !isStacked && styles.row]}>
      <Donut
        slices={visibleSlices}
        caption={caption}
        size={isStacked ? stackedSize : sideSize}
      />
      <View
        style={[
          styles.legend,
          isStacked ? styles.stackedLegend : styles.sideLegend,
        ]}>
        {slices.length === 0 ? (
          <Text variant="secondary" color="secondaryText" align="center">
            {emptyMessage}
          </Text>
        ) : (
          <DonutLegend slices={visibleSlices} />
        )}
        {canCollapse && (
          <LinkButton
            text={isExpanded ? 'Show fewer' : 'Show all'}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {alignItems: 'center', gap: spacing.sm},
  row: {flexDirection: 'row'},
  legend: {gap: 6},
  stackedLegend: {alignSelf: 'stretch'},
  sideLegend: {flex: 1},
});
