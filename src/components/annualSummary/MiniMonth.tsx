import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {describeDayCounts} from '../../domain/calendar/describeDays';
import {formatDate} from '../../domain/dates/formatDate';
import type {AnnualMonth} from '../../domain/reports/annualSummary';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';
import {MiniMonthCells} from './MiniMonthCells';

interface MiniMonthProps {
  summary: AnnualMonth;
  onPress(): void;
}

/** One month of the year grid. Four fit in a row. */
export function MiniMonth({
  summary: {month, days, isEmpty, isInProgress},
  onPress,
}: MiniMonthProps): ReactElement {
  return (
    <Touchable
      label={`${formatDate(month, 'month')}, ${describeDayCounts(days)}`}
      disabled={isEmpty}
      onPress={onPress}
      style={styles.month}>
      <Text
        variant="captionMedium"
        color={isInProgress ? 'accent' : 'secondaryText'}
        isCompact>
        {formatDate(month, 'shortMonth')}
      </Text>
      <MiniMonthCells days={days} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  month: {width: '22.5%', gap: 2},
});
