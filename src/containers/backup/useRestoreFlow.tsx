import {type ReactNode, useRef, useState} from 'react';
import {BackupErrorDialog} from '../../components/backup/BackupErrorDialog';
import {LabeledProgress} from '../../components/backup/LabeledProgress';
import {RestoreConfirmationDialog} from '../../components/backup/RestoreConfirmationDialog';
import {Dialog} from '../../components/ui/Dialog';
import {useServices} from '../../contexts/ServicesContext';
import {AppError, getErrorCode} from '../../domain/AppError';
import type {BackupIdentity} from '../../domain/backup/backupFile';
import type {ProgressListener} from '../../domain/backup/progress';
import type {PreparedRestore} from '../../services/backup/restore';
import {useAppDispatch, useSetting} from '../../store/hooks';
import {loadBackup, restoreBackup} from '../../store/restoreThunks';
import {showToast} from '../../store/toastSlice';

const STEP_TEXTS = {
  load: {title: 'Opening the backup', label: 'Loading and checking'},
  restore: {title: 'Restoring your data', label: 'Restoring'},
};

type StepName = keyof typeof STEP_TEXTS;

type RestoreState =
  | {status: 'idle'}
  | {status: 'running'; stepName: StepName}
  | {status: 'confirming'; preparedRestore: PreparedRestore}
  | {status: 'failed'; errorCode: string; retryStep(): void};

interface RestoreFlow {
  /** The container renders this beside its screen. */
  restoreDialog: ReactNode;
  startRestore(source: BackupIdentity): void;
}

/** Loads a file, asks for confirmation, and restores it. Each step can be cancelled. */
export function useRestoreFlow(): RestoreFlow {
  const dispatch = useAppDispatch();
  const {haptics} = useServices();
  const isOnboarded = useSetting('isOnboarded');
  const [state, setState] = useState<RestoreState>({status: 'idle'});
  const [percent, setPercent] = useState(0);
  const runningStep = useRef<AbortController | null>(null);
  // A step stops at its next progress report, and none follows 100%.
  const canCancel = percent < 100;

  function finishStep(nextState: RestoreState): void {
    runningStep.current = null;
    setState(nextState);
  }

  function cancelFlow(): void {
    runningStep.current?.abort();
    finishStep({status: 'idle'});
  }

  async function runStep(
    stepName: StepName,
    runTask: (onProgress: ProgressListener) => Promise<RestoreState>,
  ): Promise<void> {
    // A double tap would restore twice, and make a second undo copy.
    if (runningStep.current) {
      return;
    }
    runningStep.current = new AbortController();
    const {signal} = runningStep.current;
    setPercent(0);
    setState({status: 'running', stepName});

    const nextState = await runTask(ratio => {
      if (signal.aborted) {
        throw new AppError('cancelled', `Step ${stepName} was cancelled`);
      }
      setPercent(Math.round(ratio * 100));
    }).catch((error): RestoreState => ({
      status: 'failed',
      errorCode: getErrorCode(error),
      retryStep: () => runStep(stepName, runTask),
    }));
    if (!signal.aborted) {
      finishStep(nextState);
    }
  }

  function startRestore(source: BackupIdentity): void {
    runStep('load', async onProgress => ({
      status: 'confirming',
      preparedRestore: await dispatch(loadBackup(source, onProgress)),
    }));
  }

  function confirmRestore(preparedRestore: PreparedRestore): void {
    runStep('restore', async onProgress => {
      await dispatch(restoreBackup(preparedRestore, onProgress));
      const isUndo = preparedRestore.source.kind === 'undo';
      dispatch(
        showToast({message: isUndo ? 'Restore undone' : 'Backup restored'}),
      );
      haptics.playHaptic('saved');
      return {status: 'idle'};
    });
  }

  function renderDialog(): ReactNode {
    switch (state.status) {
      case 'idle':
        return null;
      case 'running':
        return (
          <Dialog
            title={STEP_TEXTS[state.stepName].title}
            message={
              canCancel ? 'If you cancel, nothing changes.' : 'Finishing up.'
            }
            onDismiss={canCancel ? cancelFlow : undefined}>
            <LabeledProgress
              label={STEP_TEXTS[state.stepName].label}
              percent={percent}
            />
          </Dialog>
        );
      case 'confirming':
        return (
          <RestoreConfirmationDialog
            source={state.preparedRestore.source}
            currentEntryCount={state.preparedRestore.currentEntryCount}
            restoredEntryCount={state.preparedRestore.ledger.entries.length}
            isReplacingData={isOnboarded}
            onConfirm={() => confirmRestore(state.preparedRestore)}
            onDismiss={cancelFlow}
          />
        );
      case 'failed':
        return (
          <BackupErrorDialog
            errorCode={state.errorCode}
            onRetry={state.retryStep}
            onDismiss={cancelFlow}
          />
        );
    }
  }

  return {restoreDialog: renderDialog(), startRestore};
}
