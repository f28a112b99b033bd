import type { ExternalFile } from './file-storage';
import type { Unsubscribe } from './subscription';

export interface IncomingFiles {
  /**
   * Reports each file opened with the app from Files, AirDrop or mail, starting
   * with the one that launched it. The listener releases the file.
   */
  subscribeToFiles(listener: (file: ExternalFile) => void): Unsubscribe;
}
