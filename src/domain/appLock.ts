export type AppLockState =
  | 'unlocked'
  /** Hidden while the app is inactive, as in the app switcher. Needs no check. */
  | 'covered'
  /** A check starts as soon as the app is active. */
  | 'locked'
  | 'authenticating'
  /** The check failed, and the next one waits for the user. */
  | 'rejected';

export type AppLockEvent =
  | 'active'
  | 'inactive'
  | 'background'
  | 'success'
  | 'failure'
  | 'noPasscode'
  | 'retry'
  | 'disable';

/**
 * The system prompt makes the app inactive and then active again. Neither event
 * leaves "authenticating" or "rejected", so a prompt never causes another.
 */
const TRANSITIONS: Record<
  AppLockState,
  Partial<Record<AppLockEvent, AppLockState>>
> = {
  unlocked: {inactive: 'covered', background: 'locked'},
  covered: {active: 'unlocked', background: 'locked'},
  locked: {active: 'authenticating'},
  authenticating: {
    success: 'unlocked',
    // No check can pass without a passcode, and only its owner can remove one.
    noPasscode: 'unlocked',
    failure: 'rejected',
    background: 'locked',
  },
  rejected: {retry: 'authenticating', background: 'locked'},
};

export function applyAppLockEvent(
  state: AppLockState,
  event: AppLockEvent,
): AppLockState {
  return event === 'disable'
    ? 'unlocked'
    : (TRANSITIONS[state][event] ?? state);
}
