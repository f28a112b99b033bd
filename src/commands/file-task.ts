import type { FileTask } from '@/stores/ui';

import type { AppInstance } from './app-instance';

const PROGRESS_INTERVAL_MS = 100;

export interface FileTaskControls {
  signal: AbortSignal;
  reportProgress: (completedByteCount: number, totalByteCount: number) => void;
  setTitle: (title: string) => void;
}

/** Runs `task` in the file queue, with progress and Cancel in a Menu tab. */
export function runFileTask<Result>(
  app: AppInstance,
  { tab, title }: Pick<FileTask, 'tab' | 'title'>,
  task: (controls: FileTaskControls) => Promise<Result>,
): Promise<Result> {
  const { ui } = app.stores;
  const controller = new AbortController();
  let lastReportTime = 0;

  function updateFileTask(changes: Partial<FileTask>): void {
    ui.setState(({ fileTask }) => ({
      fileTask: fileTask && { ...fileTask, ...changes },
    }));
  }

  return app.fileQueue.run(async () => {
    ui.setState({
      fileTask: {
        tab,
        title,
        completedByteCount: 0,
        totalByteCount: null,
        cancel: () => controller.abort(),
      },
    });
    try {
      return await task({
        signal: controller.signal,
        setTitle: nextTitle => updateFileTask({ title: nextTitle }),
        reportProgress: (completedByteCount, totalByteCount) => {
          if (Date.now() - lastReportTime >= PROGRESS_INTERVAL_MS) {
            lastReportTime = Date.now();
            updateFileTask({ completedByteCount, totalByteCount });
          }
        },
      });
    } finally {
      ui.setState({ fileTask: null });
    }
  });
}
