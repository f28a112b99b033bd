/** The file is not a complete, valid preset. */
export class UnreadablePresetError extends Error {}

export class NewerPresetVersionError extends Error {
  constructor(version: number, supportedVersion: number) {
    super(`version must be at most ${supportedVersion}, received ${version}`);
  }
}

/** A file that the setup refers to is absent from app storage. */
export class MissingMediaError extends Error {
  constructor(readonly fileName: string) {
    super(`media file is absent from app storage: ${fileName}`);
  }
}
