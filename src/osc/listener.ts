import type { AppInstance } from '@/commands/app-instance';
import { TaskQueue } from '@/commands/task-queue';
import type { OscMessage } from '@/services/osc-transport';
import {
  combineSubscriptions,
  type Unsubscribe,
} from '@/services/subscription';
import type { OscStatus } from '@/stores/osc';

import { dispatchMessage } from './dispatch';
import { createReplyLimiter } from './reply-limiter';

/** Keeps one socket bound while remote control is on and the app is in front. */
export function startOscListener(app: AppInstance): Unsubscribe {
  const { oscTransport, lifecycle } = app.services;
  const { oscSettings, oscStatus } = app.stores;
  const socketQueue = new TaskQueue();
  const replies = createReplyLimiter();
  const messageQueue: { message: OscMessage; senderHost: string }[] = [];
  let boundPort: number | null = null;
  let isStopped = false;

  function dispatchQueuedMessages(): void {
    for (const { message, senderHost } of messageQueue.splice(0)) {
      dispatchMessage(app, replies, message, senderHost);
    }
  }

  /** The messages of one frame run together, so React renders them once. */
  function receiveMessage(message: OscMessage, senderHost: string): void {
    if (messageQueue.length === 0) {
      requestAnimationFrame(dispatchQueuedMessages);
    }
    messageQueue.push({ message, senderHost });
  }

  function getTargetPort(): number | null {
    const { enabled, listenPort } = oscSettings.getState();
    return enabled && !isStopped && lifecycle.isInForeground()
      ? listenPort
      : null;
  }

  /** A failure of a port that is no longer the target is of no consequence. */
  function reportError(error: NonNullable<OscStatus['error']>): void {
    if (error.port === getTargetPort()) {
      oscStatus.setState({ error });
      oscSettings.setState({ enabled: false });
    }
  }

  async function closeSocket(): Promise<void> {
    // Frames stop in the background, and a cue must not run on return.
    dispatchQueuedMessages();
    replies.cancel();
    boundPort = null;
    oscStatus.setState({ isListening: false });
    await oscTransport.close();
  }

  async function openSocket(port: number): Promise<void> {
    try {
      await oscTransport.listen(port, receiveMessage, () =>
        reportError({ code: 'socketFailed', port }),
      );
      boundPort = port;
      oscStatus.setState({ isListening: true });
    } catch {
      reportError({ code: 'portUnavailable', port });
    }
  }

  async function syncSocket(): Promise<void> {
    if (boundPort !== null && boundPort !== getTargetPort()) {
      await closeSocket();
    }
    const targetPort = getTargetPort();
    if (boundPort === null && targetPort !== null) {
      await openSocket(targetPort);
    }
  }

  function scheduleSync(): void {
    socketQueue.run(syncSocket);
  }

  scheduleSync();
  return combineSubscriptions([
    oscSettings.subscribe(scheduleSync),
    lifecycle.subscribeToForeground(scheduleSync),
    () => {
      isStopped = true;
      scheduleSync();
    },
  ]);
}
