import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import type {EntryActions} from '../../components/entries/EntryRow';
import {useApplyEntryChangeMutation} from '../../store/entriesApi';
import {useAppDispatch} from '../../store/hooks';
import {showToast} from '../../store/toastSlice';

export const DELETE_FAILURE_MESSAGE = 'Couldn’t delete the entry. Try again.';

/** The actions keep their identity, so that memoised rows skip a list's renders. */
export function useEntryActions(): EntryActions {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [applyEntryChange] = useApplyEntryChangeMutation();
  return useMemo<EntryActions>(
    () => ({
      onEditEntry: entry => navigation.navigate('EntryDetail', {entry}),
      async onDeleteEntry(entry) {
        const {data: undoChange} = await applyEntryChange({
          savedEntries: [],
          deletedIds: [entry.id],
        });
        // The second of two quick taps deletes nothing, and must not replace Undo.
        if (undoChange?.savedEntries.length === 0) {
          return;
        }
        const message = undoChange ? 'Entry deleted' : DELETE_FAILURE_MESSAGE;
        dispatch(showToast({message, undoChange}));
      },
    }),
    [applyEntryChange, dispatch, navigation],
  );
}
