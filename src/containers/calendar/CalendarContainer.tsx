import {useIsFocused, useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {
  getLaterDate,
  getMonthRange,
  getYearMonth,
  type YearMonth,
} from '../../domain/dates/localDate';
import {CalendarScreen} from '../../screens/calendar/CalendarScreen';
import {useGetLastEntryDateQuery} from '../../store/calendarApi';
import {useToday} from '../../store/hooks';
import {combineFailures} from '../common/combineFailures';
import {useLedgerAggregate} from '../common/useLedgerAggregate';
import {useDaySelection} from './useDaySelection';

export function CalendarContainer(): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const currentMonth = getYearMonth(today);
  // Null follows today into the next month.
  const [chosenMonth, setChosenMonth] = useState<YearMonth | null>(null);
  const month = chosenMonth ?? currentMonth;
  const aggregate = useLedgerAggregate(getMonthRange(month));
  const lastEntryDate = useGetLastEntryDateQuery(undefined, {
    skip: !useIsFocused(),
  });
  const {selection, startSelection} = useDaySelection();

  return (
    <CalendarScreen
      aggregate={combineFailures(aggregate, lastEntryDate)}
      today={today}
      monthPicker={{
        month,
        // After westward travel, the last entry can be in next month.
        lastMonth: getYearMonth(
          getLaterDate(today, lastEntryDate.data ?? today),
        ),
        onChange: nextMonth =>
          setChosenMonth(nextMonth === currentMonth ? null : nextMonth),
      }}
      selection={selection}
      onStartSelection={lastEntryDate.data ? startSelection : undefined}
      onOpenDay={date => navigation.navigate('DayDetail', {date})}
      onOpenSearch={() => navigation.navigate('Search')}
      onAddIncome={() => navigation.navigate('IncomeForm')}
    />
  );
}
