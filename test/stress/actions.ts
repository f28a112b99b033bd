import fc from 'fast-check';

import type { AppInstance } from '@/commands/app-instance';
import { importBackground, removeBackground } from '@/commands/background';
import { runCue } from '@/commands/cue';
import { undoEdit } from '@/commands/edit-mode';
import { loadPreset, restorePreviousSetup } from '@/commands/load-preset';
import { addOverlays, deleteOverlay, moveOverlay } from '@/commands/overlays';
import { exportPreset, importPreset } from '@/commands/preset-archives';
import { listPresets } from '@/commands/preset-index';
import { resetToDefaults } from '@/commands/settings';
import { deletePreset, renamePreset } from '@/commands/edit-preset';
import { savePreset } from '@/commands/save-preset';
import { typeText } from '@/commands/typing';
import { importVideo, removeVideo } from '@/commands/video-file';
import { OSC_COMMANDS } from '@/osc/address-table';
import { dispatchMessage } from '@/osc/dispatch';

import type { FakeServices } from '../fakes/fake-services';
import type { MediaFixtureName } from '../fixtures/media';
import { createPickedFile } from '../support/media';
import { createArchiveFile } from '../support/presets';

const STAGE_SIZE = { width: 1170, height: 2532 };
const KEYS = ['Tab', 'Space', 'Backspace', 'Escape', 'm', 'h', 'r'];
const OSC_ARGUMENTS = [[], [1], [0], [0.2, 0.7], [0, 71, 187], [300], [NaN]];

export interface Step {
  app: AppInstance;
  services: FakeServices;
  /** A random number that chooses the action's operands. */
  seed: number;
}

function pickItem<Item>(
  items: readonly Item[],
  seed: number,
): Item | undefined {
  return items[seed % items.length];
}

/** Few names, so that saves and imports often overwrite. */
function getPresetName({ seed }: Step): string {
  return `Scene ${seed % 6}`;
}

function getPresetId({ app, seed }: Step): string {
  return pickItem(listPresets(app), seed)?.id ?? 'absent';
}

function getOverlayId({ app, seed }: Step): string {
  return pickItem(app.stores.setup.getState().overlays, seed)?.id ?? 'absent';
}

/** One pick in five is a file that must be refused. */
function queuePick({ services, seed }: Step, name: MediaFixtureName): void {
  services.mediaPicker.queueFiles(
    createPickedFile(seed % 5 ? name : 'truncated.png'),
  );
}

function sendOscMessage({ app, seed }: Step): void {
  const { address } = pickItem(OSC_COMMANDS, seed) ?? { address: '/unknown' };
  const args = pickItem(OSC_ARGUMENTS, seed >> 8) ?? [];
  const replies = { submit: () => {}, cancel: () => {} };
  dispatchMessage(
    app,
    replies,
    { address, args, typeTags: 'f'.repeat(args.length) },
    '127.0.0.1',
  );
}

export const ACTIONS = {
  sendOscMessage,
  pressKey: ({ services, seed }) =>
    services.hardwareInput.pressKey(pickItem(KEYS, seed) ?? 'Tab'),
  typeText: ({ app }) => typeText(app, '👩‍🎤'),
  undoEdit: ({ app }) => undoEdit(app),
  reset: ({ app }) => runCue(app, () => resetToDefaults(app)),
  importBackground: step => {
    queuePick(step, 'sunset.jpg');
    return importBackground(step.app, 'files');
  },
  addOverlay: step => {
    queuePick(step, 'call-button.png');
    return addOverlays(step.app, 'files', STAGE_SIZE);
  },
  importVideo: step => {
    queuePick(step, 'rotated.mov');
    return importVideo(step.app, 'files', STAGE_SIZE);
  },
  removeBackground: ({ app }) => removeBackground(app),
  removeVideo: ({ app }) => removeVideo(app),
  deleteOverlay: step => deleteOverlay(step.app, getOverlayId(step)),
  moveOverlay: step => moveOverlay(step.app, getOverlayId(step), 0),
  savePreset: step =>
    savePreset(step.app, { name: getPresetName(step), canOverwrite: true }),
  loadPreset: step =>
    runCue(step.app, () => loadPreset(step.app, getPresetId(step))),
  restorePreviousSetup: ({ app }) =>
    runCue(app, () => restorePreviousSetup(app)),
  renamePreset: step =>
    renamePreset(
      step.app,
      getPresetId(step),
      getPresetName({ ...step, seed: step.seed >> 8 }),
    ),
  deletePreset: step => deletePreset(step.app, getPresetId(step)),
  exportPreset: step => exportPreset(step.app, getPresetId(step)),
  importPreset: step =>
    importPreset(step.app, createArchiveFile(), async () => ({
      name: getPresetName(step),
      canOverwrite: true,
    })),
} satisfies Record<string, (step: Step) => unknown>;

export const actionNameArbitrary = fc.oneof(
  { weight: 1, arbitrary: fc.constant('sendOscMessage' as const) },
  {
    weight: 4,
    arbitrary: fc.constantFrom(
      ...(Object.keys(ACTIONS) as (keyof typeof ACTIONS)[]),
    ),
  },
);
