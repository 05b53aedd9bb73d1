import type {RecurringListProps} from '../../components/recurring/RecurringItemList';
import {useServices} from '../../contexts/ServicesContext';
import {
  cancelScheduledPeriods,
  pausePeriods,
  resumePeriods,
} from '../../domain/recurring/periods';
import type {RecurringItem} from '../../domain/recurring/recurringItem';
import {useAppDispatch, useToday} from '../../store/hooks';
import {showToast} from '../../store/toastSlice';
import {useFailureToast} from '../common/useFailureToast';

type Mutation<Arg> = (arg: Arg) => Promise<{error?: unknown}>;

export function useRecurringItemActions<Item extends RecurringItem>(
  saveItem: Mutation<Item>,
  purgeItem: Mutation<string>,
): Pick<
  RecurringListProps<Item>,
  'today' | 'onPause' | 'onResume' | 'onCancelChange' | 'onDelete'
> {
  const dispatch = useAppDispatch();
  const today = useToday();
  const {clock} = useServices();
  const reportFailure = useFailureToast();
  const pauseItem = (item: Item): Item => ({
    ...item,
    periods: pausePeriods(item.periods, today),
  });

  return {
    today,
    async onPause(item) {
      if (await reportFailure(saveItem(pauseItem(item)))) {
        dispatch(showToast({message: 'Paused from the start of today'}));
      }
    },
    onResume: item =>
      reportFailure(
        saveItem({...item, periods: resumePeriods(item.periods, today)}),
      ),
    onCancelChange: item =>
      reportFailure(
        saveItem({
          ...item,
          periods: cancelScheduledPeriods(item.periods, today),
        }),
      ),
    onDelete: (item, keepsPastDays) =>
      reportFailure(
        keepsPastDays
          ? saveItem({...pauseItem(item), deletedAt: clock.getNowMs()})
          : purgeItem(item.id),
      ),
  };
}
