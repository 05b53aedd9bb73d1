import {type ReactElement, useEffect} from 'react';
import {Keyboard} from 'react-native';
import {Toast} from '../../components/ui/Toast';
import type {EntryChange} from '../../domain/entries/entry';
import {announceMessage} from '../../hooks/useAnnouncement';
import {useIsScreenReaderEnabled} from '../../hooks/useIsScreenReaderEnabled';
import {useApplyEntryChangeMutation} from '../../store/entriesApi';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {dismissToast, showToast} from '../../store/toastSlice';

const TOAST_DURATION_MS = 7000;
/** Time to hear the message and then navigate to Undo. */
const SCREEN_READER_UNDO_DURATION_MS = 30_000;

export function ToastContainer({
  bottomBarHeight,
}: {
  bottomBarHeight: number;
}): ReactElement | null {
  const dispatch = useAppDispatch();
  const toast = useAppSelector(state => state.toast);
  const [applyEntryChange] = useApplyEntryChangeMutation();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const durationMs =
    isScreenReaderEnabled && toast?.undoChange
      ? SCREEN_READER_UNDO_DURATION_MS
      : TOAST_DURATION_MS;

  // Depends on toast, because two in a row can have the same message.
  useEffect(() => {
    if (toast) {
      announceMessage(toast.message);
      // The keyboard would cover the toast.
      Keyboard.dismiss();
    }
  }, [toast]);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timeoutId = setTimeout(() => dispatch(dismissToast()), durationMs);
    return () => clearTimeout(timeoutId);
  }, [dispatch, durationMs, toast]);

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
      bottomBarHeight={bottomBarHeight}
      onUndo={undoChange && (() => applyUndo(undoChange))}
    />
  );
}
