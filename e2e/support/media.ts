import { listMediaFiles } from '@/setup/media-files';
import { DEFAULT_SETUP } from '@/setup/defaults';
import type { Setup } from '@/setup/schema';
import { getBaseName } from '@/media/directories';

import {
  getMediaFixturePath,
  readMediaFixture,
  type MediaFixtureName,
} from '../../test/fixtures/media';
import type { Preview } from './preview';
import { seedFiles } from './seed-files';

/** Launches with the fixture behind each file of `setup` already in storage. */
export async function launchWithMedia(
  preview: Preview,
  setup: Partial<Setup>,
  missingNames: MediaFixtureName[] = [],
): Promise<void> {
  const paths = new Set(
    listMediaFiles({ ...DEFAULT_SETUP, ...setup }).map(file => file.fileUri),
  );
  const files = [...paths]
    .map(path => ({ path, name: getBaseName(path) as MediaFixtureName }))
    .filter(({ name }) => !missingNames.includes(name))
    .map(({ path, name }) => ({ path, bytes: [...readMediaFixture(name)] }));
  await seedFiles(preview, files);
  await preview.launch(setup);
}

/** Taps the button that opens a picker, and chooses `paths` in it. */
export async function pickPaths(
  preview: Preview,
  buttonName: string,
  paths: string[],
): Promise<void> {
  const pendingChooser = preview.page.waitForEvent('filechooser');
  await preview.tap(buttonName);
  await (await pendingChooser).setFiles(paths);
}

export async function pickVideo(
  preview: Preview,
  name: MediaFixtureName,
): Promise<void> {
  await pickPaths(preview, preview.t('media.chooseFile'), [
    getMediaFixturePath(name),
  ]);
}

export async function pickOverlays(
  preview: Preview,
  ...names: MediaFixtureName[]
): Promise<void> {
  await preview.tap(preview.t('overlays.add'));
  await pickPaths(
    preview,
    preview.t('media.files'),
    names.map(getMediaFixturePath),
  );
}
