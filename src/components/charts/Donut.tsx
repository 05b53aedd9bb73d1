import {arc} from 'd3-shape';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, useTapGesture} from 'react-native-gesture-handler';
import Svg, {Circle, Path} from 'react-native-svg';
import {useAmountFormat} from '../../contexts/FormatContext';
import {useServices} from '../../contexts/ServicesContext';
import {useTheme} from '../../contexts/ThemeContext';
import {formatAmount} from '../../domain/money/formatAmount';
import {formatPercent} from '../../domain/money/formatNumber';
import type {MixSlice} from '../../domain/reports/mix';
import {sumBy} from '../../domain/sumBy';
import {AmountText} from '../ui/AmountText';
import {Text} from '../ui/Text';
import {calculateDonutSectors} from './donutLayout';

const RING_WIDTH = 12;
const CENTER_PADDING = 10;
const SELECTION_GROWTH = 3;
const FULL_TURN = 2 * Math.PI;

interface DonutProps {
  slices: readonly MixSlice[];
  /** The word under the total, such as "spent". */
  caption: string;
  size?: number;
}

/** Shows the total in its center, or the slice that was last tapped. */
export function Donut({slices, caption, size = 132}: DonutProps): ReactElement {
  const {colors} = useTheme();
  const {haptics} = useServices();
  const format = useAmountFormat();
  const [selectedId, setSelectedId] = useState<string | undefined>();
  const radius = size / 2;
  const innerRadius = radius - SELECTION_GROWTH - RING_WIDTH;
  const selectedSlice = slices.find(slice => slice.id === selectedId);
  const totalMinor = sumBy(slices, slice => slice.amountMinor);
  const sectors = calculateDonutSectors(slices);

  function selectSliceAt({x, y}: {x: number; y: number}): void {
    const angle = (Math.atan2(x - radius, radius - y) + FULL_TURN) % FULL_TURN;
    const isCenter = Math.hypot(x - radius, y - radius) < radius / 3;
    const tappedId = sectors.find(sector => angle < sector.endAngle)?.data.id;
    haptics.playHaptic('selection');
    setSelectedId(isCenter || tappedId === selectedId ? undefined : tappedId);
  }
  const tapGesture = useTapGesture({
    disableReanimated: true,
    onActivate: selectSliceAt,
  });

  return (
    <GestureDetector gesture={tapGesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={`Chart of ${formatAmount(totalMinor, format)} ${caption}`}
        style={{width: size, height: size}}>
        <Svg
          viewBox={`${-radius} ${-radius} ${size} ${size}`}
          width={size}
          height={size}>
          {sectors.length === 0 && (
            <Circle
              r={innerRadius + RING_WIDTH / 2}
              fill="none"
              stroke={colors.muted}
              strokeWidth={RING_WIDTH}
            />
          )}
          {sectors.map(sector => {
            const isSelected = sector.data === selectedSlice;
            const outerRadius = isSelected ? radius : radius - SELECTION_GROWTH;
            return (
              <Path
                key={sector.data.id}
                d={arc()({...sector, innerRadius, outerRadius}) ?? ''}
                fill={sector.data.color}
                opacity={selectedSlice && !isSelected ? 0.35 : 1}
              />
            );
          })}
        </Svg>
        <View style={styles.center}>
          {selectedSlice && (
            <Text
              variant="caption"
              color="secondaryText"
              align="center"
              isCompact
              numberOfLines={1}>
              {selectedSlice.label}
            </Text>
          )}
          <AmountText
            variant="section"
            align="center"
            isFitted
            amountMinor={selectedSlice?.amountMinor ?? totalMinor}
          />
          <Text
            variant="caption"
            color="secondaryText"
            align="center"
            isCompact>
            {selectedSlice
              ? formatPercent(selectedSlice.amountMinor / totalMinor, format)
              : caption}
          </Text>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  center: {
    position: 'absolute',
    inset: SELECTION_GROWTH + RING_WIDTH + CENTER_PADDING,
    justifyContent: 'center',
  },
});
