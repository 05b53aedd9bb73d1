/** The failures that the fakes can produce. */
export const FAULTS = [
  // Database
  'databaseOpen',
  'databaseRead',
  'databaseSlow',
  'databaseTooNew',
  'diskFull',
  'entryListRead',
  // Views
  'renderError',
  // Network
  'offline',
  // App Store
  'storeSlow',
  'storeTimeout',
  'storeRefused',
  'storeSignedOut',
  'paymentsRestricted',
  'productMissing',
  'purchaseCancelled',
  'purchaseDeferred',
  'purchaseRefused',
  'purchaseRefunded',
  // iCloud
  'iCloudSignedOut',
  'iCloudFull',
  'iCloudSlow',
  'iCloudTimeout',
  'iCloudNotUploaded',
  'iCloudNotDownloaded',
  'iCloudCorruptRead',
  // Export
  'exportWrite',
  'exportSlow',
  // Receipt scan
  'cameraNotDetermined',
  'cameraDenied',
  'cameraRestricted',
  'noCamera',
  'captureFailed',
  'photoCancelled',
  'unreadableImage',
  'recognitionSlow',
  'noAmount',
  // Face ID
  'biometricsRejected',
  'biometricsUnavailable',
  'noPasscode',
] as const;

export type Fault = (typeof FAULTS)[number];

/** Fakes check the set on every call, so a fault can start or end at any time. */
export type Faults = ReadonlySet<Fault>;
