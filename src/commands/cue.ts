import type { AppInstance } from './app-instance';

/**
 * Runs a command from a key, OSC or a preset row. It runs at once, unless an
 * asynchronous cue such as a preset load is under way; then it runs after it.
 * Inputs call this. A command never does, or it would wait for itself.
 */
export function runCue<Result>(
  app: AppInstance,
  cue: () => Result,
): Result | Promise<Result> {
  return app.cueQueue.run(cue);
}
