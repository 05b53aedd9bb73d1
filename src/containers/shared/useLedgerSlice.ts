import {useIsFocused} from '@react-navigation/native';
import type {Loadable} from '../../components/ui/LoadableView';
import type {DateRange} from '../../domain/dates/localDate';
import type {LedgerSlice} from '../../domain/reports/ledgerSlice';
import {useToday} from '../../store/hooks';
import {useGetLedgerSliceQuery} from '../../store/ledgerApi';

/**
 * Reads range while the screen is focused. The previous slice stays until the
 * next one arrives, so figures must be computed from data.range.
 */
export function useLedgerSlice(range: DateRange): Loadable<LedgerSlice> {
  const today = useToday();
  return useGetLedgerSliceQuery({range, today}, {skip: !useIsFocused()});
}
