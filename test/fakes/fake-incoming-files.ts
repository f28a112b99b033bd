import type { ExternalFile } from '@/services/file-storage';
import type { IncomingFiles } from '@/services/incoming-files';
import type { Unsubscribe } from '@/services/subscription';

export class FakeIncomingFiles implements IncomingFiles {
  private listener: ((file: ExternalFile) => void) | null = null;
  private launchFile: ExternalFile | null = null;

  subscribeToFiles(listener: (file: ExternalFile) => void): Unsubscribe {
    this.listener = listener;
    if (this.launchFile) {
      void Promise.resolve(this.launchFile).then(listener);
      this.launchFile = null;
    }
    return () => {
      this.listener = null;
    };
  }

  /** While the app is not running, `file` is the one that launches it. */
  openFile(file: ExternalFile): void {
    if (this.listener) {
      this.listener(file);
    } else {
      this.launchFile = file;
    }
  }
}
