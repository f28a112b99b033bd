import type { ExternalFile, FileReader } from '@/services/file-storage';
import type {
  MediaPicker,
  PickRequest,
  PickResult,
} from '@/services/media-picker';

import { createBytesReader } from './memory-file-storage';

export class FakeExternalFile implements ExternalFile {
  isReleased = false;

  constructor(
    readonly name: string,
    readonly bytes: Uint8Array,
  ) {}

  async openReader(): Promise<FileReader> {
    if (this.isReleased) {
      throw new Error(`file was released: ${this.name}`);
    }
    return createBytesReader(this.bytes);
  }

  async release(): Promise<void> {
    this.isReleased = true;
  }
}

/** Answers each pick with the next queued result; with none, it is cancelled. */
export class FakeMediaPicker implements MediaPicker {
  readonly requests: PickRequest[] = [];
  isLibraryDenied = false;
  private readonly results: (PickResult | Promise<PickResult> | Error)[] = [];

  queueFiles(...files: [ExternalFile, ...ExternalFile[]]): void {
    this.queueResult({ status: 'picked', files });
  }

  queueResult(result: PickResult | Promise<PickResult> | Error): void {
    this.results.push(result);
  }

  async pickFiles(request: PickRequest): Promise<PickResult> {
    this.requests.push(request);
    if (request.source === 'library' && this.isLibraryDenied) {
      return { status: 'permission_denied' };
    }
    const result = this.results.shift() ?? { status: 'cancelled' };
    if (result instanceof Error) {
      throw result;
    }
    return result;
  }
}
