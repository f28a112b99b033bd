import { fireEvent, screen } from '@testing-library/react-native';

import type { Setup } from '@/setup/schema';

import {
  createManyOverlays,
  MESSAGE_OVERLAY,
  SUNSET_BACKGROUND,
  THREE_OVERLAYS,
} from '../fixtures/media/setups';
import { createPickedFile, createServicesWithMedia } from '../support/media';
import { openTab, press, renderApp, submitField } from '../support/render-app';

async function openOverlaysTab(setup: Partial<Setup> = {}) {
  const services = createServicesWithMedia(
    'message.png',
    'status-bar.png',
    'call-button.png',
    'sunset.jpg',
  );
  const launched = await renderApp({ services, setup });
  await openTab(launched, 'Overlays');
  return {
    ...services,
    ...launched,
    getSetup: launched.app.stores.setup.getState,
  };
}

function listRowNames(): string[] {
  return screen
    .queryAllByText(/^[\w-]+\.png$/)
    .map(text => text.props.children);
}

function runRowAction(name: string, actionName: string): void {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

test('adds several PNGs at once, the last on top', async () => {
  const { mediaPicker } = await openOverlaysTab();
  mediaPicker.queueFiles(
    createPickedFile('message.png'),
    createPickedFile('call-button.png'),
  );

  await press('Add PNG');
  await press('Photo library');

  expect(listRowNames()).toEqual(['call-button.png', 'message.png']);
  expect(screen.getAllByTestId('overlay')).toHaveLength(2);
});

test('names a file that is not a PNG and still adds the others', async () => {
  const { mediaPicker } = await openOverlaysTab();
  mediaPicker.queueFiles(
    createPickedFile('sunset.jpg'),
    createPickedFile('message.png'),
  );

  await press('Add PNG');
  await press('Files');

  expect(screen.getByText(/“sunset.jpg” isn't a PNG image/)).toBeOnTheScreen();
  expect(screen.getAllByTestId('overlay')).toHaveLength(1);
});

test('changes nothing when the picker is dismissed', async () => {
  const { getSetup } = await openOverlaysTab();
  const setupBefore = getSetup();

  await press('Add PNG');
  await press('Files');

  expect(getSetup()).toBe(setupBefore);
  expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
});

test('offers the file picker when photo access is denied', async () => {
  const { mediaPicker } = await openOverlaysTab();
  mediaPicker.isLibraryDenied = true;
  mediaPicker.queueFiles(createPickedFile('message.png'));
  await press('Add PNG');
  await press('Photo library');
  expect(screen.getByText('No access to your photos')).toBeOnTheScreen();

  await press('Choose from Files');

  expect(listRowNames()).toEqual(['message.png']);
});

test('sets the opacity of the selected overlay', async () => {
  await openOverlaysTab({ overlays: [MESSAGE_OVERLAY] });

  await press('message.png');
  await submitField('Opacity value', '40');

  expect(screen.getByTestId('stage-image')).toHaveStyle({ opacity: 0.4 });
});

test('places the selected overlay on the Stage', async () => {
  const { app } = await openOverlaysTab({ overlays: THREE_OVERLAYS });

  await press('status-bar.png');
  await press('Place on stage');

  expect(app.stores.ui.getState().editTarget).toEqual({
    kind: 'overlay',
    id: 'status-bar',
  });
});

test.each([
  [
    'call-button.png',
    'moveUp',
    ['message.png', 'call-button.png', 'status-bar.png'],
  ],
  [
    'message.png',
    'moveDown',
    ['status-bar.png', 'message.png', 'call-button.png'],
  ],
  [
    'call-button.png',
    'moveToTop',
    ['call-button.png', 'message.png', 'status-bar.png'],
  ],
  [
    'message.png',
    'moveToBottom',
    ['status-bar.png', 'call-button.png', 'message.png'],
  ],
])(
  'reorders %s by the screen reader action %s',
  async (name, actionName, expectedNames) => {
    await openOverlaysTab({ overlays: THREE_OVERLAYS });

    runRowAction(name, actionName);

    expect(listRowNames()).toEqual(expectedNames);
  },
);

test('deletes an overlay and its file', async () => {
  const { fileStorage } = await openOverlaysTab({
    overlays: [MESSAGE_OVERLAY],
  });

  await press('message.png');
  await press('Delete');
  await press('Delete');

  expect(screen.queryByTestId('overlay')).toBeNull();
  expect(fileStorage.files.size).toBe(0);
});

test('mounts only the first rows of 100 overlays', async () => {
  await openOverlaysTab({ overlays: createManyOverlays(100) });

  expect(listRowNames()).toHaveLength(8);
});

test('covers the Stage with the background image', async () => {
  await openOverlaysTab({
    background: { ...SUNSET_BACKGROUND, width: 1688, height: 844 },
  });

  expect(screen.getByTestId('stage-image')).toHaveStyle({
    width: 1688,
    height: 844,
  });
});

test('replaces the background’s file and keeps its opacity', async () => {
  const { mediaPicker, fileStorage, getSetup } = await openOverlaysTab({
    background: { ...SUNSET_BACKGROUND, opacity: 0.3 },
  });
  mediaPicker.queueFiles(createPickedFile('message.png'));

  await press('Replace background image');
  await press('Files');

  expect(getSetup().background).toMatchObject({
    fileName: 'message.png',
    opacity: 0.3,
  });
  expect(fileStorage.files.has('media/sunset.jpg')).toBe(false);
});

test('removes the background', async () => {
  await openOverlaysTab({ background: SUNSET_BACKGROUND });

  await press('Remove background image');
  await press('Remove');

  expect(screen.queryByTestId('stage-image')).toBeNull();
});

test('draws a preloaded bitmap first and the file once that is displayed', async () => {
  const services = createServicesWithMedia('message.png');
  Object.assign(services.mediaDecoder, {
    getPreloadedImage: () => ({ uri: 'preloaded' }),
  });
  await renderApp({ services, setup: { overlays: [MESSAGE_OVERLAY] } });
  expect(screen.getByTestId('stage-image')).toHaveProp('source', [
    { uri: 'preloaded' },
  ]);

  fireEvent(screen.getByTestId('stage-image'), 'display');

  expect(screen.getByTestId('stage-image')).toHaveProp('source', [
    { uri: 'file:///app/media/message.png' },
  ]);
});
