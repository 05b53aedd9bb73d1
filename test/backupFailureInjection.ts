import {type BackupDevice, runToCompletion} from './backupHelpers';

/** After a 'crash' every later step fails too, as when iOS ends the app. */
export const FAILURE_MODES = ['error', 'crash'] as const;

const STORAGE_METHODS = ['writeFile', 'listFiles', 'readFile', 'deleteFile'];

interface FailureInjection<Outcome> {
  mode: (typeof FAILURE_MODES)[number];
  createDevice(): Promise<BackupDevice>;
  runOperation(device: BackupDevice): Promise<unknown>;
  readOutcome(device: BackupDevice): Promise<Outcome>;
}

function interceptSteps(
  {connection, services}: BackupDevice,
  onStep: () => void,
) {
  const methods = [
    [connection, 'execute'],
    ...STORAGE_METHODS.map(name => [services.backupStorage, name]),
    ...STORAGE_METHODS.map(name => [services.localBackupStorage, name]),
  ] as [Record<string, (...args: unknown[]) => Promise<unknown>>, string][];
  return methods.map(([target, name]) => {
    const callOriginal = target[name];
    return jest.spyOn(target, name).mockImplementation(async (...args) => {
      // SQLite rolls back an open transaction by itself after a crash.
      if (args[0] !== 'ROLLBACK') {
        onStep();
      }
      return callOriginal?.(...args);
    });
  });
}

/**
 * Runs the operation on a fresh device once for each of its SQL statements and
 * storage calls, with that step failing, and once without a failure. Returns
 * the distinct outcomes in order of first appearance.
 */
export async function listOutcomesOfFailedSteps<Outcome>({
  mode,
  createDevice,
  runOperation,
  readOutcome,
}: FailureInjection<Outcome>) {
  const outcomes = new Map<string, Outcome>();
  for (let failedStepNumber = 1; ; failedStepNumber += 1) {
    const device = await createDevice();
    let stepCount = 0;
    const spies = interceptSteps(device, () => {
      stepCount += 1;
      const hasCrashed = mode === 'crash' && stepCount > failedStepNumber;
      if (stepCount === failedStepNumber || hasCrashed) {
        throw new Error(`Injected failure at step ${stepCount}`);
      }
    });
    await Promise.allSettled([runToCompletion(runOperation(device))]);
    spies.forEach(spy => spy.mockRestore());

    const outcome = await runToCompletion(readOutcome(device));
    outcomes.set(JSON.stringify(outcome), outcome);
    if (stepCount < failedStepNumber) {
      return [...outcomes.values()];
    }
  }
}
