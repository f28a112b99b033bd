import type { AppInstance } from '@/commands/app-instance';
import type { OscArgument } from '@/services/osc-transport';
import type { Stores } from '@/stores';

export const STATE_READERS = {
  '/screen/state': ({ setup }) => [Number(!setup.getState().blackout)],
  '/color/state': ({ setup }) => {
    const { r, g, b } = setup.getState().bgColor;
    return [r, g, b];
  },
  '/brightness/state': ({ setup }) => [setup.getState().brightness],
  '/video/state': ({ setup }) => [setup.getState().video?.playing ? 1 : 0],
  '/menu/state': ({ ui }) => [Number(ui.getState().isMenuOpen)],
  '/marker/state': ({ setup }) => [setup.getState().markers.length],
  '/marker/visible/state': ({ setup }) => [
    Number(!setup.getState().markersHidden),
  ],
  '/preset/state': ({ presetIndex }) => {
    const { presets, baseline } = presetIndex.getState();
    return [presets.find(({ id }) => id === baseline?.presetId)?.name ?? ''];
  },
  '/lock/state': ({ ui }) => [Number(ui.getState().isLocked)],
  '/take/state': ({ takes }) => [takes.getState().recording ? 1 : 0],
} satisfies Record<string, (stores: Stores) => OscArgument[]>;

export type StateAddress = keyof typeof STATE_READERS;

function sendFeedback(
  app: AppInstance,
  address: string,
  args: OscArgument[],
): void {
  const { feedbackEnabled, feedbackHost, feedbackPort } =
    app.stores.oscSettings.getState();
  if (feedbackEnabled && feedbackHost !== '') {
    app.services.oscTransport.send(feedbackHost, feedbackPort, address, args);
  }
}

export function sendAcknowledgement(
  app: AppInstance,
  commandAddress: string,
  stateAddress: StateAddress,
): void {
  sendFeedback(app, '/ack', [commandAddress]);
  sendFeedback(app, stateAddress, STATE_READERS[stateAddress](app.stores));
}

export function sendError(app: AppInstance, errorCode: string): void {
  sendFeedback(app, '/screen/error', [errorCode]);
}
