import { copyFileSync, mkdirSync, truncateSync } from 'node:fs';

import { getMediaFixturePath } from '../../test/fixtures/media';
import { CLIP_VIDEO } from '../../test/fixtures/media/setups';
import { defineState } from '../support/define-state';
import { launchWithMedia, pickPaths, pickVideo } from '../support/media';
import type { Preview } from '../support/preview';
import { test } from '../support/test';

async function openEmptyTab(preview: Preview): Promise<void> {
  await preview.launch({});
  await preview.openTab('video');
}

/** A sparse file: the clip, followed by zeros. */
function createLargeClip(): string {
  mkdirSync(test.info().outputDir, { recursive: true });
  const path = test.info().outputPath('caller-take3.mp4');
  copyFileSync(getMediaFixturePath('clip.mp4'), path);
  truncateSync(path, 48_000_000);
  return path;
}

defineState('video-empty', openEmptyTab);

defineState('video-preparing', async preview => {
  await openEmptyTab(preview);
  const pendingChooser = preview.page.waitForEvent('filechooser');
  await preview.tap(preview.t('video.chooseFromLibrary'));
  await pendingChooser;
});

defineState('video-importing', async preview => {
  await openEmptyTab(preview);
  // A slow source, which stalls after its 20th read.
  await preview.page.evaluate(() => {
    const { arrayBuffer } = Blob.prototype;
    let readCount = 0;
    Blob.prototype.arrayBuffer = async function () {
      readCount += 1;
      await new Promise(resolve => readCount <= 20 && setTimeout(resolve, 15));
      return arrayBuffer.call(this);
    };
  });
  await pickPaths(preview, preview.t('media.chooseFile'), [createLargeClip()]);
  await preview.waitUntilSettled();
});

defineState('video-ready', async preview => {
  await launchWithMedia(preview, {
    video: { ...CLIP_VIDEO, positionMs: 2000 },
  });
  await preview.openTab('video');
});

defineState('video-playing', async preview => {
  await launchWithMedia(preview, {
    video: { ...CLIP_VIDEO, loop: true, muted: false },
  });
  await preview.openTab('video');
  await preview.tap(preview.t('video.play'));
});

defineState('video-unsupported-codec', async preview => {
  await openEmptyTab(preview);
  await pickVideo(preview, 'prores.mov');
});

defineState('video-playback-failed', async preview => {
  await launchWithMedia(preview, {
    video: {
      ...CLIP_VIDEO,
      fileUri: 'media/prores.mov',
      fileName: 'prores.mov',
    },
  });
  await preview.openTab('video');
});

defineState('video-hdr', async preview => {
  await openEmptyTab(preview);
  await pickVideo(preview, 'hdr.mp4');
  await preview.page.getByText(preview.t('video.hdr')).waitFor();
});

defineState('video-storage-full', async preview => {
  await openEmptyTab(preview);
  await preview.page.evaluate(() => {
    navigator.storage.estimate = async () => ({ quota: 20_000_000, usage: 0 });
  });
  await pickPaths(preview, preview.t('media.chooseFile'), [createLargeClip()]);
});

defineState('video-missing', async preview => {
  await launchWithMedia(preview, { video: CLIP_VIDEO }, ['clip.mp4']);
  await preview.openTab('video');
});
