import {Fragment, type ReactElement} from 'react';
import Svg, {Line, Rect} from 'react-native-svg';
import {useTheme} from '../../contexts/ThemeContext';
import type {BarLayout} from './barLayout';
import type {ChartBar} from './chartBar';

const MAX_BAR_WIDTH = 24;
const MAX_CORNER_RADIUS = 6;
const CUT_MARK_OFFSET = 10;

interface BarChartPlotProps {
  bars: readonly ChartBar[];
  layout: BarLayout;
  width: number;
  height: number;
  color?: string;
  selectedKey: string | null;
}

/** Draws the bars of a BarChart on their tracks. */
export function BarChartPlot({
  bars,
  layout,
  width,
  height,
  color,
  selectedKey,
}: BarChartPlotProps): ReactElement {
  const {colors} = useTheme();
  const slotWidth = width / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * 0.62);
  const cornerRadius = Math.min(MAX_CORNER_RADIUS, barWidth / 2);

  return (
    <Svg width={width} height={height}>
      {layout.rects.map((rect, index) => {
        const bar = bars[index];
        const isPositive = rect.y < layout.zeroY;
        const isSelected = bar?.key === selectedKey;
        const isFaded = selectedKey === null ? bar?.isInProgress : !isSelected;
        const column = {
          x: (index + 0.5) * slotWidth - barWidth / 2,
          width: barWidth,
        };
        return (
          <Fragment key={bar?.key}>
            <Rect
              {...column}
              height={height}
              rx={cornerRadius}
              fill={isSelected ? colors.accentTint : colors.muted}
            />
            <Rect
              {...column}
              y={rect.y}
              height={rect.height}
              rx={Math.min(cornerRadius, rect.height / 2)}
              fill={
                color ??
                (isPositive ? colors.chartPositive : colors.chartNegative)
              }
              opacity={isFaded ? 0.5 : 1}
            />
            {rect.isCut && (
              <Rect
                {...column}
                y={isPositive ? CUT_MARK_OFFSET : height - CUT_MARK_OFFSET}
                height={2}
                fill={colors.surface}
              />
            )}
          </Fragment>
        );
      })}
      {layout.zeroY < height && (
        <Line
          x1={0}
          x2={width}
          y1={layout.zeroY}
          y2={layout.zeroY}
          stroke={colors.chartNeutral}
          strokeDasharray="3 3"
          strokeOpacity={0.7}
        />
      )}
    </Svg>
  );
}
