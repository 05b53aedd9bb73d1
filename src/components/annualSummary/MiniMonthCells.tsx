import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {useRegion} from '../../contexts/FormatContext';
import {useTheme} from '../../contexts/ThemeContext';
import {groupIntoWeeks} from '../../domain/calendar/monthGrid';
import type {AnnualMonth} from '../../domain/reports/annualSummary';
import {type DaySummary, isDayTracked} from '../../domain/reports/daySummary';
import type {Theme} from '../../styles/theme';

const COLUMN_COUNT = 7;
const ROW_COUNT = 6;
const CELL_PITCH = 10;
const CELL_MARGIN = 0.75;
const CELL_SIZE = CELL_PITCH - 2 * CELL_MARGIN;
const VIEW_BOX = `0 0 ${COLUMN_COUNT * CELL_PITCH} ${ROW_COUNT * CELL_PITCH}`;

function getCellColor(day: DaySummary, {colors, dayShades}: Theme): string {
  if (day.sign !== 'zero' && day.shadeLevel !== null) {
    return dayShades[day.sign][day.shadeLevel].background;
  }
  return isDayTracked(day) ? colors.chartNeutral : colors.muted;
}

function MiniMonthCellsContent({
  days,
}: Pick<AnnualMonth, 'days'>): ReactElement {
  const theme = useTheme();
  const {firstWeekday} = useRegion();
  const cells = groupIntoWeeks(days, firstWeekday).flat();
  return (
    <View style={styles.cells}>
      <Svg viewBox={VIEW_BOX} width="100%" height="100%">
        {cells.map((day, cellIndex) => {
          if (!day) {
            return null;
          }
          const rowIndex = Math.floor(cellIndex / COLUMN_COUNT);
          const isToday = day.status === 'inProgress';
          return (
            <Rect
              key={day.date}
              x={(cellIndex % COLUMN_COUNT) * CELL_PITCH + CELL_MARGIN}
              y={rowIndex * CELL_PITCH + CELL_MARGIN}
              width={CELL_SIZE}
              height={CELL_SIZE}
              rx={2.25}
              fill={getCellColor(day, theme)}
              stroke={isToday ? theme.colors.accent : 'none'}
              strokeWidth={2 * CELL_MARGIN}
            />
          );
        })}
      </Svg>
    </View>
  );
}

/** A shaded cell for each day of a month. Memoised, since a year has 365 of them. */
export const MiniMonthCells = memo(MiniMonthCellsContent);

const styles = StyleSheet.create({
  cells: {aspectRatio: COLUMN_COUNT / ROW_COUNT},
});
