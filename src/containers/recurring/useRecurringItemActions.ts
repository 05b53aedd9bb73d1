import type {RecurringListProps} from '../../components/recurring/RecurringItemList';
import {useServices} from '../../contexts/ServicesContext';
import {cancelScheduledPeriods} from '../../domain/recurring/periods';
import {
  markItemDeleted,
  pauseItem,
  type RecurringItem,
  resumeItem,
} from '../../domain/recurring/recurringItem';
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

  return {
    today,
    async onPause(item) {
      if (await reportFailure(saveItem(pauseItem(item, today)))) {
        dispatch(showToast({message: 'Paused from the start of today'}));
      }
    },
    onResume: item => reportFailure(saveItem(resumeItem(item, today))),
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
          ? saveItem(markItemDeleted(item, today, clock.getNowMs()))
          : purgeItem(item.id),
      ),
  };
}
