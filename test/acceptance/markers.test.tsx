import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DEFAULT_SETUP } from '@/setup/defaults';

import { createFakeServices } from '../fakes/fake-services';
import {
  dragInEditMode,
  playGesture,
  STAGE_CENTER,
  THREE_FINGERS,
  touchStage,
} from '../support/gestures';
import { CORNERS_AND_CENTER, TWELVE_MARKERS } from '../support/marker-fixtures';
import {
  LANDSCAPE_DISPLAY,
  openTab,
  PORTRAIT_DISPLAY,
  press,
  pressKey,
  renderApp,
  setDisplay,
} from '../support/render-app';

const TOP_LEFT_CORNER = { x: 44, y: 91 };

async function openMarkers(markers) {
  const launched = await renderApp({ setup: { markers } });
  await openTab(launched, 'Markers');
  return launched;
}

async function startEditMode() {
  const launched = await openMarkers(CORNERS_AND_CENTER);
  await press('Edit on stage');
  return launched;
}

function getMarkers({ app }) {
  return app.stores.setup.getState().markers;
}

test('adds a marker at the center of the safe area', async () => {
  await openMarkers([]);

  await press('Add marker');

  expect(screen.getByTestId('marker')).toHaveStyle({ left: 175, top: 408.5 });
});

test('refuses the 13th marker with the limit toast', async () => {
  await openMarkers(TWELVE_MARKERS);

  await press('Add marker');

  expect(screen.getByText('Marker limit reached (12)')).toBeOnTheScreen();
  expect(screen.getByText('12/12')).toBeOnTheScreen();
});

test('adds no corner marker unless all four fit', async () => {
  await openMarkers(TWELVE_MARKERS.slice(0, 9));

  await press('Corner markers');

  expect(screen.getByText('9/12')).toBeOnTheScreen();
});

test('warns when inverted markers vanish on mid gray', async () => {
  const bgColor = { r: 118, g: 118, b: 118 };
  await openTab(await renderApp({ setup: { bgColor } }), 'Markers');

  await press('Invert');

  expect(screen.getByText(/nearly invisible/)).toBeOnTheScreen();
});

test('replaces the markers with a layout', async () => {
  await openMarkers(CORNERS_AND_CENTER);

  await press('Layout');
  await press('3 × 3');

  expect(screen.getAllByTestId(/marker$/i)).toHaveLength(9);
});

test('undoes a layout', async () => {
  const launched = await openMarkers(CORNERS_AND_CENTER);
  await press('Layout');
  await press('3 × 4');

  await press('Undo');

  expect(getMarkers(launched)).toEqual(CORNERS_AND_CENTER);
});

test('hides markers on H without deleting them', async () => {
  const launched = await openMarkers(CORNERS_AND_CENTER);

  await pressKey(launched, 'h');

  expect(screen.queryAllByTestId(/marker$/i)).toEqual([]);
  expect(screen.getByText('5/12')).toBeOnTheScreen();
});

test("keeps markers still when Android's keyboard brings back the navigation bar", async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const typedText = { ...DEFAULT_SETUP.typedText, enabled: true };
  await renderApp({ setup: { markers: CORNERS_AND_CENTER, typedText } });

  setDisplay({
    ...PORTRAIT_DISPLAY,
    insets: { ...PORTRAIT_DISPLAY.insets, bottom: 82 },
  });
  platform.restore();

  expect(screen.getByTestId('marker')).toHaveStyle({ top: 408.5 });
});

describe('edit mode', () => {
  test('stores where a marker was dragged', async () => {
    const launched = await startEditMode();

    await dragInEditMode(STAGE_CENTER, { x: 97.5, y: 237.75 });

    expect(getMarkers(launched)[4]).toMatchObject({ x: 0.25, y: 0.25 });
  });

  test('makes a dragged corner marker an ordinary one', async () => {
    const launched = await startEditMode();

    await dragInEditMode(TOP_LEFT_CORNER, { x: 100, y: 200 });

    expect(getMarkers(launched)[0].isCorner).toBe(false);
  });

  test('ticks once when a marker snaps to a line', async () => {
    const services = createFakeServices();
    const playTick = jest.spyOn(services.haptics, 'playTick');
    const markers = [{ id: 'a', x: 0.25, y: 0.25, isCorner: false }];
    await openTab(await renderApp({ services, setup: { markers } }), 'Markers');
    await press('Edit on stage');
    playTick.mockClear();

    await dragInEditMode({ x: 97.5, y: 237.75 }, { x: 192, y: 300 });

    expect(playTick).toHaveBeenCalledTimes(1);
  });

  test('undoes a drag', async () => {
    const launched = await startEditMode();
    await dragInEditMode(TOP_LEFT_CORNER, { x: 100, y: 200 });

    await press('Undo');

    expect(getMarkers(launched)).toEqual(CORNERS_AND_CENTER);
  });

  test('deletes a marker through a long press', async () => {
    const launched = await startEditMode();

    await playGesture('edit-long-press', STAGE_CENTER);
    await press('Delete');

    expect(getMarkers(launched)).toEqual(CORNERS_AND_CENTER.slice(0, 4));
  });

  test('ignores menu gestures', async () => {
    await startEditMode();

    await touchStage(THREE_FINGERS);

    expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
  });

  test('returns to the Menu on Done', async () => {
    await startEditMode();

    await press('Done');

    expect(screen.getByRole('tab', { name: 'Markers' })).toBeSelected();
  });
});

describe('rotation', () => {
  test('keeps a marker at its relative position', async () => {
    await openMarkers([{ id: 'a', x: 0.25, y: 0.75, isCorner: false }]);

    setDisplay(LANDSCAPE_DISPLAY);

    expect(screen.getByTestId('marker')).toHaveStyle({
      left: 214.5,
      top: 256.75,
    });
  });

  test('keeps a corner marker inside the safe area', async () => {
    await openMarkers([{ id: 'a', x: 1, y: 1, isCorner: true }]);

    setDisplay(LANDSCAPE_DISPLAY);

    expect(screen.getByTestId('cornerMarker')).toHaveStyle({
      left: 733,
      top: 305,
    });
  });
});
