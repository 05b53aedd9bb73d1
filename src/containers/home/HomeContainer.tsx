import {useIsFocused, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useIsInForeground} from '../../hooks/useIsInForeground';
import {useLocalNow} from '../../hooks/useLocalNow';
import {HomeScreen} from '../../screens/home/HomeScreen';
import {usePreference} from '../../store/hooks';
import {useGetHomeSummaryQuery} from '../../store/ledgerApi';
import {useUpdatePreferencesMutation} from '../../store/settingsApi';
import {useFailureToast} from '../common/useFailureToast';

export function HomeContainer(): ReactElement {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isLive = useIsInForeground() && isFocused;
  const [now, refreshNow] = useLocalNow(isLive);
  const {data, isError, refetch} = useGetHomeSummaryQuery(now.localDate, {
    skip: !isFocused,
  });
  const areAmountsHidden = usePreference('areAmountsHidden');
  const [updatePreferences] = useUpdatePreferencesMutation();
  const reportFailure = useFailureToast();
  // Just after the date changes, data still holds the previous day.
  const summary =
    data?.todayAggregate.today === now.localDate ? data : undefined;

  return (
    <HomeScreen
      summary={{data: summary, isError, refetch}}
      clock={{now, isLive, refreshNow}}
      areAmountsHidden={areAmountsHidden}
      actions={{
        onToggleAmounts: () =>
          reportFailure(
            updatePreferences({areAmountsHidden: !areAmountsHidden}),
          ),
        onAddEntry: categoryId =>
          navigation.navigate('QuickEntry', {categoryId}),
        onEditEntry: entry => navigation.navigate('EntryDetail', {entry}),
        onOpenDay: date => navigation.navigate('DayDetail', {date}),
        onAddIncome: () => navigation.navigate('IncomeForm'),
        onOpenIncome: () => navigation.navigate('IncomeSources'),
        onOpenFixedCosts: () => navigation.navigate('FixedCosts'),
        onOpenMembership: () => navigation.navigate('Membership'),
      }}
    />
  );
}
