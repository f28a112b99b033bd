import type { AppInstance } from '@/commands/app-instance';
import { importPreset } from '@/commands/preset-archives';
import { listPresets } from '@/commands/preset-index';
import type { PresetResult } from '@/commands/preset-result';
import { savePreset } from '@/commands/save-preset';
import type { Preset } from '@/presets/schema';

import { FakeExternalFile } from '../fakes/fake-media-picker';
import { createFakeServices, type FakeServices } from '../fakes/fake-services';
import {
  readVersion1Archive,
  SAMPLE_SETUP,
  writeSampleFiles,
} from '../fixtures/presets';
import { launchApp, type LaunchedApp, type LaunchOptions } from './launch-app';

/** A device whose live setup has a background, an overlay and a video. */
export function createSampleOptions(): LaunchOptions {
  const services = createFakeServices();
  writeSampleFiles(services.fileStorage);
  services.fileStorage.files.delete('thumbnail.png');
  return { services, setup: SAMPLE_SETUP };
}

/** Waits for file tasks and cleanup, then writes pending settings. */
export async function waitUntilStored(app: AppInstance): Promise<void> {
  await app.fileQueue.run(() => app.persistence.flush());
}

export async function relaunchApp(launched: LaunchedApp): Promise<LaunchedApp> {
  await waitUntilStored(launched.app);
  const relaunched = await launchApp({ services: launched.forceQuit() });
  await waitUntilStored(relaunched.app);
  return relaunched;
}

function getPreset(result: PresetResult): Preset {
  if (result.status !== 'ok') {
    throw new Error(`expected status ok, received ${result.status}`);
  }
  return result.preset;
}

/** Saves the live setup, overwriting any preset called `name`. */
export async function saveNamedPreset(
  app: AppInstance,
  name: string,
): Promise<Preset> {
  return getPreset(await savePreset(app, { name, canOverwrite: true }));
}

export function createArchiveFile(
  bytes = readVersion1Archive(),
): FakeExternalFile {
  return new FakeExternalFile('Scene 12.gspreset', bytes);
}

/** Imports the version 1 archive, overwriting any preset called `name`. */
export async function importNamedPreset(
  app: AppInstance,
  name: string,
): Promise<Preset> {
  return getPreset(
    await importPreset(app, createArchiveFile(), async () => ({
      name,
      canOverwrite: true,
    })),
  );
}

/** Returns services on a device that holds the presets "Scene 1" and up. */
export async function createServicesWithPresets(
  presetCount: number,
): Promise<FakeServices> {
  const { app, forceQuit } = await launchApp();
  for (let number = 1; number <= presetCount; number += 1) {
    app.stores.setup.setState({ brightness: number });
    await saveNamedPreset(app, `Scene ${number}`);
  }
  await waitUntilStored(app);
  return forceQuit();
}

export function listPresetNames(app: AppInstance): string[] {
  return listPresets(app)
    .map(preset => preset.name)
    .sort();
}

export function listStoredPaths({ fileStorage }: FakeServices): string[] {
  return [...fileStorage.files.keys()].sort();
}
