/** The app's tmp/ directory. */
export interface TemporaryFiles {
  /** Returns the paths of its files, without those in subdirectories. */
  listFiles(): Promise<string[]>;
  /** Rejects when filePath does not exist. */
  deleteFile(filePath: string): Promise<void>;
}
