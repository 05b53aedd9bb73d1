import {useIsFocused} from '@react-navigation/native';
import {skipToken} from '@reduxjs/toolkit/query/react';
import {useState} from 'react';
import type {DaySelection} from '../../components/calendar/daySelection';
import type {LocalDate} from '../../domain/dates/localDate';
import {formatEntryCount} from '../../domain/formatCount';
import {
  useDeleteMatchingEntriesMutation,
  useGetEntryTotalsQuery,
} from '../../store/entriesApi';
import {useAppDispatch} from '../../store/hooks';
import {dismissToast, showToast} from '../../store/toastSlice';

interface DaySelectionResult {
  /** Null outside select mode. */
  selection: DaySelection | null;
  startSelection(): void;
}

export function useDaySelection(): DaySelectionResult {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const [dates, setDates] = useState<LocalDate[] | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const totals = useGetEntryTotalsQuery(
    dates && isFocused ? {dates} : skipToken,
  );
  const [deleteEntries, deletion] = useDeleteMatchingEntriesMutation();

  function startSelection(): void {
    // A toast would cover the Clear entries button.
    dispatch(dismissToast());
    setDates([]);
  }

  function endSelection(): void {
    setIsConfirming(false);
    setDates(null);
  }

  async function clearEntries(selectedDates: LocalDate[]): Promise<void> {
    const {data: undoChange} = await deleteEntries({dates: selectedDates});
    // The second of two quick taps deletes nothing, and must not replace Undo.
    if (undoChange && undoChange.savedEntries.length > 0) {
      const message = `${formatEntryCount(undoChange.savedEntries.length)} cleared`;
      dispatch(showToast({message, undoChange}));
      endSelection();
    }
  }

  return {
    startSelection,
    selection: dates && {
      dates,
      entryCount: totals.data?.entryCount ?? 0,
      // totals.data can still be the count of the previous dates.
      isConfirming: isConfirming && Boolean(totals.currentData?.entryCount),
      isClearing: deletion.isLoading,
      hasCountFailed: totals.isError,
      hasClearFailed: deletion.isError,
      onToggleDate(date) {
        setIsConfirming(false);
        setDates(
          dates.includes(date)
            ? dates.filter(selectedDate => selectedDate !== date)
            : [...dates, date],
        );
      },
      onRetryCount: totals.refetch,
      onRequestClear() {
        deletion.reset();
        setIsConfirming(true);
      },
      onConfirmClear: () => clearEntries(dates),
      onDismissConfirmation: () => setIsConfirming(false),
      onCancel: endSelection,
    },
  };
}
