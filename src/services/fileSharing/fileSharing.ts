export interface ShareableFile {
  /** Appends text as UTF-8. */
  appendText(text: string): Promise<void>;
  /** Resolves when the share menu opens, so the file must outlive the call. */
  openShareMenu(): Promise<void>;
  deleteFile(): Promise<void>;
}

/** Temporary files that the user hands to other apps. */
export interface FileSharing {
  /**
   * Creates a new file, even if an earlier one has the same fileName. A byte
   * order mark must be passed in initialBytes, because React Native drops it
   * from the start of a string.
   */
  createFile(fileName: string, initialBytes: number[]): Promise<ShareableFile>;
  deleteAllFiles(): Promise<void>;
}
