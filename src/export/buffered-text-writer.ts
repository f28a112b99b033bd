import type { FileWriter } from '@/services/file-storage';

/** Bounds both the buffer and what a killed process loses. */
const FLUSH_DELAY_MS = 250;

export interface BufferedTextWriter {
  /** Synchronous, and usable before the file has opened. */
  append(text: string): void;
  flush(): Promise<void>;
  close(): Promise<void>;
}

/**
 * Appends to a file in order. No method rejects: the first failure goes to
 * `onError` and later text is discarded, so the file never has a gap. A timer
 * runs only while text is buffered.
 */
export function createBufferedTextWriter(
  pendingWriter: Promise<FileWriter>,
  onError: (error: unknown) => void,
): BufferedTextWriter {
  let bufferedTexts: string[] = [];
  let flushTimer: ReturnType<typeof setTimeout> | undefined;
  let hasFailed = false;

  function reportFailure(error: unknown): void {
    if (!hasFailed) {
      hasFailed = true;
      onError(error);
    }
  }

  let queue: Promise<unknown> = pendingWriter.catch(reportFailure);

  async function enqueue(
    operation: (writer: FileWriter) => Promise<void>,
  ): Promise<void> {
    queue = queue
      .then(() => pendingWriter)
      .then(operation)
      .catch(reportFailure);
    await queue;
  }

  function flush(): Promise<void> {
    clearTimeout(flushTimer);
    flushTimer = undefined;
    const bytes = new TextEncoder().encode(bufferedTexts.join(''));
    bufferedTexts = [];
    return enqueue(async writer => {
      if (!hasFailed && bytes.length > 0) {
        await writer.write(bytes);
      }
    });
  }

  return {
    append(text) {
      bufferedTexts.push(text);
      flushTimer ??= setTimeout(flush, FLUSH_DELAY_MS);
    },
    flush,
    async close() {
      await flush();
      await enqueue(writer => writer.close());
    },
  };
}
