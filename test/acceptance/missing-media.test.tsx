import { act, screen } from '@testing-library/react-native';

import { replaceSetup } from '@/commands/replace-setup';
import { DEFAULT_SETUP } from '@/setup/defaults';

import {
  CLIP_VIDEO,
  MESSAGE_OVERLAY,
  SUNSET_BACKGROUND,
} from '../fixtures/media/setups';
import { createPickedFile } from '../support/media';
import { openTab, press, renderApp } from '../support/render-app';

const WARNING = '“message.png” is missing. Replace it to show it again.';

test('draws a placeholder for each missing file', async () => {
  await renderApp({
    setup: {
      background: SUNSET_BACKGROUND,
      overlays: [MESSAGE_OVERLAY],
      video: CLIP_VIDEO,
    },
  });

  expect(screen.getAllByTestId('missing-media')).toHaveLength(3);
});

test('holds the warning until the Menu opens', async () => {
  const launched = await renderApp({ setup: { overlays: [MESSAGE_OVERLAY] } });
  expect(screen.queryByText(WARNING)).toBeNull();

  await openTab(launched, 'Color');

  expect(screen.getByText(WARNING)).toBeOnTheScreen();
});

test('warns about a missing file in a loaded setup', async () => {
  const launched = await renderApp({ setup: {} });
  await openTab(launched, 'Color');

  await act(async () =>
    replaceSetup(launched.app, {
      ...DEFAULT_SETUP,
      overlays: [MESSAGE_OVERLAY],
    }),
  );

  expect(screen.getByText(WARNING)).toBeOnTheScreen();
});

test('replaces a missing overlay in its position', async () => {
  const launched = await renderApp({ setup: { overlays: [MESSAGE_OVERLAY] } });
  launched.services.mediaPicker.queueFiles(createPickedFile('status-bar.png'));
  await openTab(launched, 'Overlays');

  await press('Replace');
  await press('Files');

  expect(screen.queryByTestId('missing-media')).toBeNull();
  expect(launched.app.stores.setup.getState().overlays).toMatchObject([
    { fileName: 'status-bar.png', y: 0.18, scale: 0.88, z: 2 },
  ]);
});

test('replaces a missing video with its position and settings', async () => {
  const launched = await renderApp({
    setup: { video: { ...CLIP_VIDEO, loop: true } },
  });
  launched.services.mediaPicker.queueFiles(createPickedFile('rotated.mov'));
  await openTab(launched, 'Video');

  await press('Replace');
  await press('Files');

  expect(screen.getByTestId('video-surface')).toBeOnTheScreen();
  expect(launched.app.stores.setup.getState().video).toMatchObject({
    fileName: 'rotated.mov',
    y: 0.16,
    sizePct: 36,
    loop: true,
  });
});
