import type { ExternalFile } from './file-storage';

export type PickSource = 'library' | 'files';

export interface PickRequest {
  source: PickSource;
  /** What the photo library offers. The file picker offers every file. */
  content?: 'image' | 'video';
  allowsMultiple?: boolean;
}

/** The caller releases every picked file. */
export type PickResult =
  | { status: 'picked'; files: [ExternalFile, ...ExternalFile[]] }
  | { status: 'cancelled' }
  | { status: 'permission_denied' };

export interface MediaPicker {
  /** Rejects when the system cannot deliver the chosen files. */
  pickFiles(request: PickRequest): Promise<PickResult>;
}
