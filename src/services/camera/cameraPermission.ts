export type CameraPermissionStatus =
  | 'notDetermined'
  | 'authorized'
  | 'denied'
  /** Screen Time or a device profile blocks the camera. */
  | 'restricted';

export interface CameraPermission {
  getStatus(): CameraPermissionStatus;
  /** Shows the system prompt, and resolves with the user's answer. */
  requestPermission(): Promise<CameraPermissionStatus>;
}
