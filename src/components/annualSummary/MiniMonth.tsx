import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {useRegion} from '../../contexts/FormatContext';
import {useTheme} from '../../contexts/ThemeContext';
import {formatDate} from '../../domain/dates/formatDate';
import {getMonthRange, getWeekday} from '../../domain/dates/localDate';
import type {AnnualMonth} from '../../domain/reports/annualSummary';
import {
  countDaysBySign,
  type DaySummary,
  isDayTracked,
} from '../../domain/reports/daySummary';
import {formatCount} from '../../domain/text';
import type {Theme} from '../../styles/theme';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';

const COLUMN_COUNT = 7;
const ROW_COUNT = 6;
const CELL_PITCH = 10;
const CELL_MARGIN = 0.75;

interface MiniMonthProps {
  summary: AnnualMonth;
  onPress(): void;
}

function getCellColor(day: DaySummary, {colors, dayShades}: Theme): string {
  if (day.sign !== 'zero' && day.shadeLevel !== null) {
    return dayShades[day.sign][day.shadeLevel].background;
  }
  return isDayTracked(day) ? colors.chartNeutral : colors.muted;
}

/** One month of the year grid, with a shaded cell for each day. */
export function MiniMonth({
  summary: {month, days, isEmpty, isInProgress},
  onPress,
}: MiniMonthProps): ReactElement {
  const theme = useTheme();
  const {firstWeekday} = useRegion();
  const startWeekday = getWeekday(getMonthRange(month).firstDate);
  const leadingCellCount =
    (startWeekday - firstWeekday + COLUMN_COUNT) % COLUMN_COUNT;
  const {greenDayCount, redDayCount} = countDaysBySign(days);

  return (
    <Touchable
      label={`${formatDate(month, 'month')}, ${formatCount(greenDayCount, 'green day')}, ${redDayCount} red`}
      disabled={isEmpty}
      onPress={onPress}
      style={styles.month}>
      <Text
        variant="captionMedium"
        color={isInProgress ? 'accent' : 'secondaryText'}
        isCompact>
        {formatDate(month, 'shortMonth')}
      </Text>
      <View style={styles.cells}>
        <Svg
          viewBox={`0 0 ${COLUMN_COUNT * CELL_PITCH} ${ROW_COUNT * CELL_PITCH}`}
          width="100%"
          height="100%">
          {days.map((day, dayIndex) => {
            const cellIndex = leadingCellCount + dayIndex;
            return (
              <Rect
                key={dayIndex}
                x={(cellIndex % COLUMN_COUNT) * CELL_PITCH + CELL_MARGIN}
                y={
                  Math.floor(cellIndex / COLUMN_COUNT) * CELL_PITCH +
                  CELL_MARGIN
                }
                width={CELL_PITCH - 2 * CELL_MARGIN}
                height={CELL_PITCH - 2 * CELL_MARGIN}
                rx={2.25}
                fill={getCellColor(day, theme)}
                stroke={
                  day.status === 'inProgress' ? theme.colors.accent : 'none'
                }
                strokeWidth={2 * CELL_MARGIN}
              />
            );
          })}
        </Svg>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  month: {width: '22.5%', gap: 2},
  cells: {aspectRatio: COLUMN_COUNT / ROW_COUNT},
});
