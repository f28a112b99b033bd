export interface FileSharing {
  /**
   * Opens the share sheet for the FileStorage `path`, whose last segment is the
   * name the recipient sees. Resolves when the sheet closes, on cancel too.
   * Rejects when the file is absent or a sheet is already open.
   *
   * An Android recipient may read the file after this resolves, so the caller
   * must not delete it right away.
   */
  shareFile(path: string, mimeType: string): Promise<void>;
}
