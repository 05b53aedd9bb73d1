import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {useAmountFormat} from '../../contexts/FormatContext';
import {useServices} from '../../contexts/ServicesContext';
import {
  formatAmount,
  formatSignedAmount,
} from '../../domain/money/formatAmount';
import {roundAmount} from '../../domain/money/precision';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {spacing} from '../../styles/layout';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';
import {BarChartAxis} from './BarChartAxis';
import {BarChartPlot} from './BarChartPlot';
import {calculateBarLayout} from './barLayout';
import type {ChartBar} from './chartBar';

const LABEL_ROW_HEIGHT = 24;

interface BarChartProps {
  /** One sentence that describes the chart for VoiceOver. */
  summary: string;
  bars: readonly ChartBar[];
  height?: number;
  /** One colour for unsigned amounts. By default the sign gives red or green. */
  color?: string;
  hasValueAxis?: boolean;
  selectedKey: string | null;
  /** Called with null when the selected bar is tapped again. */
  onSelect(key: string | null): void;
}

/** A bar is selected by a tap, or by dragging across the chart. */
export function BarChart({
  summary,
  bars,
  height = 120,
  color,
  hasValueAxis = false,
  selectedKey,
  onSelect,
}: BarChartProps): ReactElement {
  const format = useAmountFormat();
  const {haptics} = useServices();
  const {width, onLayout} = useLayoutSize();
  const amountsMinor = bars.map(bar =>
    roundAmount(bar.amountMinor ?? 0, format),
  );
  const layout = calculateBarLayout(amountsMinor, height);
  const formatValue = color ? formatAmount : formatSignedAmount;

  const dragGesture = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-8, 8],
    failOffsetY: [-12, 12],
    onUpdate: ({x}) => {
      const bar = bars[Math.floor((x / width) * bars.length)];
      if (bar && bar.amountMinor !== null && bar.key !== selectedKey) {
        haptics.playHaptic('selection');
        onSelect(bar.key);
      }
    },
  });

  return (
    <View style={styles.chart}>
      <View style={styles.plot}>
        <GestureDetector gesture={dragGesture} touchAction="pan-y">
          <View onLayout={onLayout} style={styles.gestureArea}>
            <View accessible role="img" aria-label={summary} style={{height}}>
              <BarChartPlot
                bars={bars}
                layout={layout}
                width={width}
                height={height}
                color={color}
                selectedKey={selectedKey}
              />
            </View>
            <View style={styles.slots}>
              {bars.map(({key, name, axisLabel, amountMinor}) => (
                <View key={key} style={styles.slot}>
                  <View aria-hidden style={styles.label}>
                    <Text
                      variant="caption"
                      color={key === selectedKey ? 'accent' : 'secondaryText'}
                      align="center"
                      isCompact>
                      {axisLabel}
                    </Text>
                  </View>
                  {amountMinor !== null && (
                    <Touchable
                      label={`${name}, ${formatValue(amountMinor, format)}`}
                      haptic="selection"
                      onPress={() => onSelect(key === selectedKey ? null : key)}
                      style={StyleSheet.absoluteFill}
                    />
                  )}
                </View>
              ))}
            </View>
          </View>
        </GestureDetector>
      </View>
      {hasValueAxis && (
        <BarChartAxis
          amountsMinor={amountsMinor}
          zeroY={layout.zeroY}
          height={height}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {flexDirection: 'row', gap: spacing.xs},
  plot: {flex: 1},
  gestureArea: {paddingBottom: LABEL_ROW_HEIGHT},
  slots: {position: 'absolute', inset: 0, flexDirection: 'row'},
  slot: {flex: 1, alignItems: 'center', justifyContent: 'flex-end'},
  label: {width: 52, pointerEvents: 'none'},
});
