import type { AppInstance } from '@/commands/app-instance';
import { runCue } from '@/commands/cue';
import type { OscMessage } from '@/services/osc-transport';

import {
  findOscCommand,
  type CommandResult,
  type OscCommand,
} from './address-table';
import { checkButtonArguments, isButtonRelease } from './arguments';
import { sendAcknowledgement, sendError } from './feedback';
import { logMessage } from './log';
import { OscRefusalError } from './refusal';
import type { ReplyLimiter } from './reply-limiter';

function hasRequiredParameters({ parameters }: OscCommand): boolean {
  return parameters !== '' && !parameters.startsWith('[');
}

/** Returns a promise only for an asynchronous command, which holds the queue. */
function runCommand(
  app: AppInstance,
  replies: ReplyLimiter,
  command: OscCommand,
  message: OscMessage,
): void | Promise<void> {
  const { address, parameters, feedback } = command;

  function reportResult(result: CommandResult): void {
    if (result && result !== 'ok') {
      logMessage(app, message, 'badArgs', { code: result });
      replies.submit(result, () => sendError(app, result));
    } else {
      logMessage(app, message, 'ok');
      replies.submit(address, () =>
        sendAcknowledgement(app, address, feedback),
      );
    }
  }

  try {
    if (parameters === '') {
      checkButtonArguments(message);
    }
    const result = command.run(app, message);
    return result instanceof Promise
      ? result.then(reportResult)
      : reportResult(result);
  } catch (error) {
    if (!(error instanceof OscRefusalError)) {
      throw error;
    }
    logMessage(app, message, 'badArgs', error.reason);
  }
}

/** Runs, logs and answers one received message. */
export function dispatchMessage(
  app: AppInstance,
  replies: ReplyLimiter,
  message: OscMessage,
  senderHost: string,
): void {
  const { isSenderRestricted, feedbackHost } =
    app.stores.oscSettings.getState();
  const command = findOscCommand(message.address);

  if (isSenderRestricted && senderHost !== feedbackHost) {
    logMessage(app, message, 'unknown', {
      code: 'otherSender',
      host: senderHost,
    });
  } else if (message.decodeError) {
    logMessage(app, message, 'badArgs', { code: message.decodeError });
  } else if (!command) {
    logMessage(app, message, 'unknown');
  } else if (!hasRequiredParameters(command) && isButtonRelease(message)) {
    logMessage(app, message, 'ok', { code: 'buttonRelease' });
  } else {
    runCue(app, () => runCommand(app, replies, command, message));
  }
}
