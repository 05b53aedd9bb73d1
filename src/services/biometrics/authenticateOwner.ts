import type {Biometrics} from './biometrics';

export type AuthenticationResult = 'success' | 'failure' | 'noPasscode';

/** Never rejects: an error from the system is a failure that can be retried. */
export async function authenticateOwner(
  biometrics: Biometrics,
  reason: string,
): Promise<AuthenticationResult> {
  try {
    if ((await biometrics.getAuthenticationMethod()) === 'none') {
      return 'noPasscode';
    }
    return (await biometrics.showPrompt(reason)) ? 'success' : 'failure';
  } catch {
    return 'failure';
  }
}
