export interface SystemSettings {
  /** Opens Greenby's page in the Settings app. */
  openAppSettings(): Promise<void>;
  /** Opens the App Store at the available updates. */
  openAppUpdates(): Promise<void>;
}
