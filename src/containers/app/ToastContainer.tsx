import {type ReactElement, useEffect} from 'react';
import {Toast} from '../../components/ui/Toast';
import type {EntryChange} from '../../domain/entries/entry';
import {useApplyEntryChangeMutation} from '../../store/entriesApi';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {dismissToast, showToast} from '../../store/toastSlice';

const TOAST_DURATION_MS = 7000;

export function ToastContainer(): ReactElement | null {
  const dispatch = useAppDispatch();
  const toast = useAppSelector(state => state.toast);
  const [applyEntryChange] = useApplyEntryChangeMutation();

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timeoutId = setTimeout(
      () => dispatch(dismissToast()),
      TOAST_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [dispatch, toast]);

  async function applyUndo(undoChange: EntryChange): Promise<void> {
    dispatch(dismissToast());
    const {error} = await applyEntryChange(undoChange);
    if (error) {
      dispatch(showToast({message: 'Couldn’t undo. Try again.', undoChange}));
    }
  }

  if (!toast) {
    return null;
  }
  const {message, undoChange} = toast;
  return (
    <Toast
      key={message}
      message={message}
      onUndo={undoChange && (() => applyUndo(undoChange))}
    />
  );
}
