export interface PhotoPicker {
  /**
   * Resolves with the path of a temporary copy of the chosen photo, which the
   * caller deletes, or with null when the user cancels. Rejects when the photo
   * cannot be loaded.
   */
  pickPhoto(): Promise<string | null>;
}
