import {
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  useEffect,
  useId,
  useMemo,
  useState,
} from 'react';
import {Portal} from 'react-native-paper';
import {createRequiredContext} from '../../contexts/createRequiredContext';
import {CoverableView} from './CoverableView';

interface DialogStack {
  /** The open dialogs, bottom to top. */
  dialogIds: string[];
  setDialogIds: Dispatch<SetStateAction<string[]>>;
}

const [DialogStackContext, useDialogStack] =
  createRequiredContext<DialogStack>('DialogStackContext');

/** Registers a dialog while it is mounted, and returns whether a later one covers it. */
export function useDialogRegistration(): {isCovered: boolean} {
  const dialogId = useId();
  const {dialogIds, setDialogIds} = useDialogStack();
  useEffect(() => {
    setDialogIds(ids => [...ids, dialogId]);
    return () => setDialogIds(ids => ids.filter(id => id !== dialogId));
  }, [dialogId, setDialogIds]);
  return {isCovered: dialogIds.at(-1) !== dialogId};
}

/** Shows dialogs above children. Paper alone would leave children reachable by VoiceOver. */
export function DialogHost({children}: {children: ReactNode}): ReactElement {
  const [dialogIds, setDialogIds] = useState<string[]>([]);
  const dialogStack = useMemo(() => ({dialogIds, setDialogIds}), [dialogIds]);
  return (
    <DialogStackContext value={dialogStack}>
      <Portal.Host>
        <CoverableView isCovered={dialogIds.length > 0}>
          {children}
        </CoverableView>
      </Portal.Host>
    </DialogStackContext>
  );
}
