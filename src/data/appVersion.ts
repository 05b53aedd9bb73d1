/** A test keeps this equal to MARKETING_VERSION in the Xcode project. */
export const APP_VERSION = '1.0.0';
