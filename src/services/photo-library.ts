export interface PhotoLibrary {
  /** Asks for add-only access. Resolves to whether it is granted. */
  requestAddPermission(): Promise<boolean>;
  /** Copies the image at the FileStorage `path`. Rejects without permission. */
  addImage(path: string): Promise<void>;
  /** Opens the system page where the user can grant a denied permission. */
  openPermissionSettings(): Promise<void>;
}
