import {useIsFocused} from '@react-navigation/native';
import type {Loadable} from '../../components/ui/LoadableView';
import type {DateRange} from '../../domain/dates/localDate';
import type {LedgerAggregate} from '../../domain/reports/ledgerAggregate';
import {useToday} from '../../store/hooks';
import {useGetLedgerAggregateQuery} from '../../store/ledgerApi';

/**
 * Reads range while the screen is focused. The previous result stays until the
 * next one arrives, so figures must be computed from data.range.
 */
export function useLedgerAggregate(
  range: DateRange,
): Loadable<LedgerAggregate> {
  const today = useToday();
  return useGetLedgerAggregateQuery({range, today}, {skip: !useIsFocused()});
}
