/** "passcode" also covers a sensor that is denied, locked out or not enrolled. */
export type AuthenticationMethod = 'faceId' | 'touchId' | 'passcode' | 'none';

export interface Biometrics {
  /** Returns what the system prompt asks for first, or "none" without a passcode. */
  getAuthenticationMethod(): Promise<AuthenticationMethod>;
  /**
   * Shows the system prompt, which falls back to the passcode and makes the app
   * inactive. Resolves to false when the user cancels; any other failure rejects.
   */
  showPrompt(reason: string): Promise<boolean>;
}
