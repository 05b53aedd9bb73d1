import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useRegion} from '../../contexts/FormatContext';
import {groupIntoWeeks} from '../../domain/calendar/monthGrid';
import {formatWeekday} from '../../domain/dates/formatDate';
import {listWeekdays, type LocalDate} from '../../domain/dates/localDate';
import type {DaySummary} from '../../domain/reports/daySummary';
import {spacing} from '../../styles/layout';
import {Text} from '../ui/Text';
import {DayCell} from './DayCell';

interface MonthGridProps {
  days: readonly DaySummary[];
  today: LocalDate;
  /** Undefined outside select mode. */
  selectedDates?: readonly LocalDate[];
  onPressDay(date: LocalDate): void;
}

export function MonthGrid({
  days,
  today,
  selectedDates,
  onPressDay,
}: MonthGridProps): ReactElement {
  const {firstWeekday} = useRegion();
  return (
    <View style={styles.grid}>
      {/* VoiceOver reads the weekday with each cell. */}
      <View aria-hidden style={styles.row}>
        {listWeekdays(firstWeekday).map(weekday => (
          <Text
            key={weekday}
            variant="captionMedium"
            color="secondaryText"
            align="center"
            isCompact
            style={styles.column}>
            {formatWeekday(weekday).charAt(0)}
          </Text>
        ))}
      </View>
      {groupIntoWeeks(days, firstWeekday).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.row}>
          {week.map((day, columnIndex) => (
            <View key={columnIndex} style={styles.column}>
              {day && (
                <DayCell
                  day={day}
                  isToday={day.date === today}
                  isSelected={selectedDates?.includes(day.date)}
                  onPress={() => onPressDay(day.date)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  row: {flexDirection: 'row', gap: spacing.xs},
  column: {flex: 1},
});
