import type {ReactElement} from 'react';
import {getDayRange} from '../../domain/dates/localDate';
import type {RootScreenProps} from '../../navigation/routes';
import {DayDetailScreen} from '../../screens/calendar/DayDetailScreen';
import {usePagedEntries} from '../entries/usePagedEntries';
import {combineFailures} from '../common/combineFailures';
import {useLedgerAggregate} from '../common/useLedgerAggregate';

export function DayDetailContainer({
  navigation,
  route,
}: RootScreenProps<'DayDetail'>): ReactElement {
  const {date} = route.params;
  const range = getDayRange(date);
  const aggregate = useLedgerAggregate(range);
  const pagedEntries = usePagedEntries({range});
  return (
    <DayDetailScreen
      date={date}
      aggregate={combineFailures(aggregate, pagedEntries.entries)}
      pagedEntries={pagedEntries}
      onAddEntry={() => navigation.navigate('QuickEntry', {localDate: date})}
      onOpenIncome={() => navigation.navigate('IncomeSources')}
      onOpenFixedCosts={() => navigation.navigate('FixedCosts')}
      onBack={navigation.goBack}
    />
  );
}
