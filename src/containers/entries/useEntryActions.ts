import {useNavigation} from '@react-navigation/native';
import type {EntryActions} from '../../components/entries/EntryRow';
import {useApplyEntryChangeMutation} from '../../store/entriesApi';
import {useAppDispatch} from '../../store/hooks';
import {showToast} from '../../store/toastSlice';

export function useEntryActions(): EntryActions {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [applyEntryChange] = useApplyEntryChangeMutation();
  return {
    onEditEntry: entry => navigation.navigate('EntryDetail', {entry}),
    async onDeleteEntry(entry) {
      const {data: undoChange} = await applyEntryChange({
        savedEntries: [],
        deletedIds: [entry.id],
      });
      const message = undoChange
        ? 'Entry deleted'
        : 'Couldn’t delete the entry. Try again.';
      dispatch(showToast({message, undoChange}));
    },
  };
}
