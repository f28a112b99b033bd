import type { AppInstance } from '@/commands/app-instance';
import {
  setBackdropColor,
  setBlackout,
  setBrightness,
  toggleBlackout,
} from '@/commands/backdrop';
import { loadPreset } from '@/commands/load-preset';
import { lockStage, unlockStage } from '@/commands/lock';
import { addMarker, clearMarkers, setMarkersHidden } from '@/commands/markers';
import { closeMenu, openMenu } from '@/commands/menu';
import { findPresetByName } from '@/commands/preset-index';
import { resetTake } from '@/commands/reset-take';
import { startTake, stopTake } from '@/commands/takes';
import {
  pauseVideo,
  playVideo,
  rewindVideo,
  toggleVideo,
} from '@/commands/video';
import type englishStrings from '@/locales/en/strings.json';
import type { OscMessage } from '@/services/osc-transport';

import {
  parseBrightness,
  parseColor,
  parseNameCandidates,
  parseNormalizedColor,
  parsePosition,
} from './arguments';
import type { StateAddress } from './feedback';

/** Anything but `ok` is sent as the argument of `/screen/error`. */
export type CommandResult =
  void | 'ok' | 'markers_full' | 'no_video' | 'preset_not_found';

export interface OscCommand {
  address: string;
  /** As documented: empty for none, and in brackets when optional. */
  parameters: string;
  descriptionKey: `remote.commands.${keyof typeof englishStrings.remote.commands}`;
  /** The state message that follows `/ack`. */
  feedback: StateAddress;
  run(
    app: AppInstance,
    message: OscMessage,
  ): CommandResult | Promise<CommandResult>;
}

function loadNamedPreset(
  app: AppInstance,
  message: OscMessage,
): CommandResult | Promise<CommandResult> {
  const preset = parseNameCandidates(message)
    .map(name => findPresetByName(app, name))
    .find(Boolean);
  if (!preset) {
    return 'preset_not_found';
  }
  return loadPreset(app, preset.id).then(result =>
    result === 'ok' ? result : 'preset_not_found',
  );
}

export const OSC_COMMANDS: readonly OscCommand[] = [
  {
    address: '/screen/on',
    parameters: '',
    descriptionKey: 'remote.commands.screenOn',
    feedback: '/screen/state',
    run: app => setBlackout(app, false),
  },
  {
    address: '/screen/off',
    parameters: '',
    descriptionKey: 'remote.commands.screenOff',
    feedback: '/screen/state',
    run: app => setBlackout(app, true),
  },
  {
    address: '/screen/toggle',
    parameters: '',
    descriptionKey: 'remote.commands.screenToggle',
    feedback: '/screen/state',
    run: toggleBlackout,
  },
  {
    address: '/screen/lock',
    parameters: '',
    descriptionKey: 'remote.commands.screenLock',
    feedback: '/lock/state',
    run: lockStage,
  },
  {
    address: '/screen/unlock',
    parameters: '',
    descriptionKey: 'remote.commands.screenUnlock',
    feedback: '/lock/state',
    run: unlockStage,
  },
  {
    address: '/color',
    parameters: 'r g b',
    descriptionKey: 'remote.commands.color',
    feedback: '/color/state',
    run: (app, message) => setBackdropColor(app, parseColor(message)),
  },
  {
    address: '/color/normalized',
    parameters: 'r g b',
    descriptionKey: 'remote.commands.colorNormalized',
    feedback: '/color/state',
    run: (app, message) => setBackdropColor(app, parseNormalizedColor(message)),
  },
  {
    address: '/brightness',
    parameters: 'percent',
    descriptionKey: 'remote.commands.brightness',
    feedback: '/brightness/state',
    run: (app, message) => setBrightness(app, parseBrightness(message)),
  },
  {
    address: '/marker/add',
    parameters: '[x y]',
    descriptionKey: 'remote.commands.markerAdd',
    feedback: '/marker/state',
    run: (app, message) => addMarker(app, parsePosition(message)),
  },
  {
    address: '/marker/clear',
    parameters: '',
    descriptionKey: 'remote.commands.markerClear',
    feedback: '/marker/state',
    run: clearMarkers,
  },
  {
    address: '/marker/hide',
    parameters: '',
    descriptionKey: 'remote.commands.markerHide',
    feedback: '/marker/visible/state',
    run: app => setMarkersHidden(app, true),
  },
  {
    address: '/marker/show',
    parameters: '',
    descriptionKey: 'remote.commands.markerShow',
    feedback: '/marker/visible/state',
    run: app => setMarkersHidden(app, false),
  },
  {
    address: '/video/play',
    parameters: '',
    descriptionKey: 'remote.commands.videoPlay',
    feedback: '/video/state',
    run: playVideo,
  },
  {
    address: '/video/pause',
    parameters: '',
    descriptionKey: 'remote.commands.videoPause',
    feedback: '/video/state',
    run: pauseVideo,
  },
  {
    address: '/video/toggle',
    parameters: '',
    descriptionKey: 'remote.commands.videoToggle',
    feedback: '/video/state',
    run: toggleVideo,
  },
  {
    address: '/video/rewind',
    parameters: '',
    descriptionKey: 'remote.commands.videoRewind',
    feedback: '/video/state',
    run: rewindVideo,
  },
  {
    address: '/preset/load',
    parameters: 'name',
    descriptionKey: 'remote.commands.presetLoad',
    feedback: '/preset/state',
    run: loadNamedPreset,
  },
  {
    address: '/take/start',
    parameters: '',
    descriptionKey: 'remote.commands.takeStart',
    feedback: '/take/state',
    run: startTake,
  },
  {
    address: '/take/stop',
    parameters: '',
    descriptionKey: 'remote.commands.takeStop',
    feedback: '/take/state',
    run: stopTake,
  },
  {
    address: '/take/reset',
    parameters: '',
    descriptionKey: 'remote.commands.takeReset',
    feedback: '/video/state',
    run: resetTake,
  },
  {
    address: '/menu/open',
    parameters: '',
    descriptionKey: 'remote.commands.menuOpen',
    feedback: '/menu/state',
    run: openMenu,
  },
  {
    address: '/menu/close',
    parameters: '',
    descriptionKey: 'remote.commands.menuClose',
    feedback: '/menu/state',
    run: closeMenu,
  },
];

const COMMANDS_BY_ADDRESS = new Map(
  OSC_COMMANDS.map(command => [command.address, command]),
);

/** Matches without regard to case or a trailing slash. */
export function findOscCommand(address: string): OscCommand | undefined {
  return COMMANDS_BY_ADDRESS.get(address.toLowerCase().replace(/\/$/, ''));
}
