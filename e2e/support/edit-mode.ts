import type { Setup } from '@/setup/schema';

import { launchWithMedia } from './media';
import type { Preview } from './preview';

async function placeOnStage(preview: Preview): Promise<void> {
  await preview.tap(preview.t('media.place'));
  await preview.waitUntilSettled();
}

/** Enters edit mode on the first overlay of `setup`. */
export async function editOverlay(
  preview: Preview,
  setup: Partial<Setup>,
): Promise<void> {
  await launchWithMedia(preview, setup);
  await preview.openTab('overlays');
  await preview.page
    .getByText(setup.overlays?.[0]?.fileName ?? '', { exact: true })
    .tap();
  await placeOnStage(preview);
}

export async function editVideo(
  preview: Preview,
  setup: Partial<Setup>,
): Promise<void> {
  await launchWithMedia(preview, setup);
  await preview.openTab('video');
  await placeOnStage(preview);
}
