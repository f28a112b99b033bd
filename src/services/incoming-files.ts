import type { ExternalFile } from './file-storage';
import type { Unsubscribe } from './subscription';

/** A `pending` file arrived without being opened, or in an earlier run. */
export type IncomingFileStatus = 'opened' | 'pending';

/** A `pending` file that is then opened is reported again, as the same object. */
export type IncomingFileListener = (
  file: ExternalFile,
  status: IncomingFileStatus,
) => void;

export interface IncomingFiles {
  /**
   * Reports each file sent to the app from Files, AirDrop or mail, including the
   * one that launched it and those never released. The listener releases it.
   */
  subscribeToFiles(listener: IncomingFileListener): Unsubscribe;
}
