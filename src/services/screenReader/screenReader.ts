export interface ScreenReader {
  isScreenReaderEnabled(): Promise<boolean>;
}
