import type { ExternalFile } from '@/services/file-storage';
import type {
  IncomingFileListener,
  IncomingFiles,
} from '@/services/incoming-files';
import type { Unsubscribe } from '@/services/subscription';

export class FakeIncomingFiles implements IncomingFiles {
  /** Reported at launch, like the files left in the iOS Inbox. */
  readonly pendingFiles: ExternalFile[] = [];
  private listener: IncomingFileListener | null = null;
  private launchFile: ExternalFile | null = null;

  subscribeToFiles(listener: IncomingFileListener): Unsubscribe {
    this.listener = listener;
    if (this.launchFile) {
      void Promise.resolve(this.launchFile).then(file =>
        listener(file, 'opened'),
      );
      this.launchFile = null;
    }
    void Promise.resolve().then(() =>
      this.pendingFiles.forEach(file => listener(file, 'pending')),
    );
    return () => {
      this.listener = null;
    };
  }

  /** While the app is not running, `file` is the one that launches it. */
  openFile(file: ExternalFile): void {
    if (this.listener) {
      this.listener(file, 'opened');
    } else {
      this.launchFile = file;
    }
  }
}
