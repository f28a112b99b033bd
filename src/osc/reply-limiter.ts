const WINDOW_MS = 100;
const MAX_REPLY_COUNT_PER_WINDOW = 20;

export interface ReplyLimiter {
  /** Calls `sendReply` now, or holds it as the latest reply for `key`. */
  submit(key: string, sendReply: () => void): void;
  cancel(): void;
}

/**
 * Ordinary traffic is answered in full and at once. In a flood, only the latest
 * reply for each key is held until the window ends, so the controller still
 * learns the final state.
 */
export function createReplyLimiter(): ReplyLimiter {
  const heldReplies = new Map<string, () => void>();
  let replyCount = 0;
  let windowTimer: ReturnType<typeof setTimeout> | undefined;

  function cancel(): void {
    clearTimeout(windowTimer);
    windowTimer = undefined;
    replyCount = 0;
    heldReplies.clear();
  }

  function endWindow(): void {
    heldReplies.forEach(sendReply => sendReply());
    cancel();
  }

  return {
    submit(key, sendReply) {
      windowTimer ??= setTimeout(endWindow, WINDOW_MS);
      replyCount += 1;
      if (replyCount <= MAX_REPLY_COUNT_PER_WINDOW) {
        sendReply();
      } else {
        // Deleting first moves the key to the end, which keeps arrival order.
        heldReplies.delete(key);
        heldReplies.set(key, sendReply);
      }
    },
    cancel,
  };
}
