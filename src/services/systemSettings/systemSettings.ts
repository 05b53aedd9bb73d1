export interface SystemSettings {
  /** Opens Greenby's page in the Settings app. */
  openAppSettings(): Promise<void>;
}
