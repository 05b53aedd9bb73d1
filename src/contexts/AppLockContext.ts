import {createRequiredContext} from './createRequiredContext';

/** True while the lock screen hides the app. */
export const [AppLockContext, useIsAppCovered] =
  createRequiredContext<boolean>('AppLockContext');
