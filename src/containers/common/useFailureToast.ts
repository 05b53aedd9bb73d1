import {useCallback} from 'react';
import {SAVE_FAILURE_MESSAGE} from '../../components/ui/Notice';
import {useAppDispatch} from '../../store/hooks';
import {showToast} from '../../store/toastSlice';

/**
 * Returns a function that awaits a mutation, shows a toast if it failed, and
 * resolves to whether it succeeded. Forms show their error inline instead.
 */
export function useFailureToast(): (
  mutation: Promise<{error?: unknown}>,
) => Promise<boolean> {
  const dispatch = useAppDispatch();
  return useCallback(
    async mutation => {
      const {error} = await mutation;
      if (error) {
        dispatch(showToast({message: SAVE_FAILURE_MESSAGE}));
      }
      return !error;
    },
    [dispatch],
  );
}
