export class CancelledError extends Error {
  constructor() {
    super('operation was cancelled through its AbortSignal');
  }
}

export class StorageFullError extends Error {
  readonly shortfallByteCount: number;

  constructor(requiredByteCount: number, freeByteCount: number) {
    super(`required ${requiredByteCount} bytes, ${freeByteCount} are free`);
    this.shortfallByteCount = requiredByteCount - freeByteCount;
  }
}

export class TruncatedFileError extends Error {
  constructor(expectedByteCount: number, actualByteCount: number | null) {
    super(`expected ${expectedByteCount} bytes, received ${actualByteCount}`);
  }
}

/** React Native's AbortSignal has no `throwIfAborted`. */
export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new CancelledError();
  }
}
