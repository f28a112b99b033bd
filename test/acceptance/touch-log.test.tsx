import { act, screen } from '@testing-library/react-native';

import type { AppInstance } from '@/commands/app-instance';
import { recordTouch, startTake, stopTake } from '@/commands/takes';

import { createFakeServices } from '../fakes/fake-services';
import { openExportTab } from '../support/export';
import { touchStage } from '../support/gestures';
import { seedStore, type LaunchedApp } from '../support/launch-app';
import {
  advanceTime,
  LANDSCAPE_DISPLAY,
  openTab,
  press,
  renderApp,
  setDisplay,
} from '../support/render-app';

const HEADER =
  'time_ms,pointer,phase,x_px,y_px,scroll_x_px,scroll_y_px,screen_width_px,screen_height_px';

function logTouch(app: AppInstance, phase: 'down' | 'move' | 'up' = 'down') {
  recordTouch(app, {
    phase,
    pointerId: 0,
    x: 100,
    y: 200,
    scrollX: 0,
    scrollY: -30,
  });
}

async function startRecording(): Promise<LaunchedApp> {
  const launched = await openExportTab();
  await press('Record');
  return launched;
}

async function shareFirstTake({ services }: LaunchedApp): Promise<string[]> {
  await press('Share take 1');
  return Buffer.from(services.fileSharing.sharedFiles[0].bytes)
    .toString()
    .trimEnd()
    .split('\n');
}

test('starts without takes', async () => {
  await openExportTab();

  expect(screen.getByText(/^No takes yet/)).toBeOnTheScreen();
});

test('shares a take as CSV in screen pixels', async () => {
  const launched = await startRecording();

  await advanceTime(1000);
  logTouch(launched.app, 'down');
  await advanceTime(80);
  logTouch(launched.app, 'up');
  await press('Stop');

  expect(await shareFirstTake(launched)).toEqual([
    HEADER,
    '1000,0,down,200,400,0,-60,780,1688',
    '1080,0,up,200,400,0,-60,780,1688',
  ]);
});

test('records between /take/start and /take/stop', async () => {
  const services = createFakeServices();
  seedStore(services, 'osc', { enabled: true });
  const launched = await renderApp({ services, setup: {} });

  await act(async () => services.oscTransport.receiveMessage('/take/start'));
  await touchStage([{ x: 100, y: 300 }]);
  await act(async () => services.oscTransport.receiveMessage('/take/stop'));
  await touchStage([{ x: 100, y: 300 }]);
  await openTab(launched, 'Export');

  expect((await shareFirstTake(launched)).slice(1)).toHaveLength(2);
});

test('logs the new screen size after a rotation', async () => {
  const launched = await startRecording();

  setDisplay(LANDSCAPE_DISPLAY);
  logTouch(launched.app);
  await press('Stop');

  expect((await shareFirstTake(launched))[1]).toMatch(/,1688,780$/);
});

test('logs a touch on the locked Stage', async () => {
  const launched = await startRecording();
  act(() =>
    launched.app.stores.ui.setState({ isMenuOpen: false, isLocked: true }),
  );

  await touchStage([{ x: 100, y: 300 }], 50);
  await openTab(launched, 'Export');
  await press('Stop');

  expect((await shareFirstTake(launched)).slice(1)).toEqual([
    '0,0,down,200,600,0,0,780,1688',
    '50,0,up,200,600,0,0,780,1688',
  ]);
});

test('drops none of 1,200 touches at 120 a second', async () => {
  const launched = await startRecording();

  for (let index = 0; index < 1200; index += 1) {
    logTouch(launched.app, 'move');
    act(() => jest.advanceTimersByTime(1000 / 120));
  }
  await press('Stop');

  expect((await shareFirstTake(launched)).slice(1)).toHaveLength(1200);
});

test('logs no touch from before the take', async () => {
  const launched = await openExportTab();

  logTouch(launched.app);
  await press('Record');
  await press('Stop');

  expect(await shareFirstTake(launched)).toEqual([HEADER]);
});

test('never logs typed text', async () => {
  const launched = await startRecording();

  act(() =>
    launched.app.stores.setup.setState(({ typedText }) => ({
      typedText: { ...typedText, enabled: true, content: 'secret' },
    })),
  );
  await press('Stop');

  expect(await shareFirstTake(launched)).toEqual([HEADER]);
});

test('draws the same Stage while recording', async () => {
  const { app } = await renderApp({ setup: {} });
  const idleTree = JSON.stringify(screen.toJSON());

  startTake(app);
  logTouch(app);
  await advanceTime(1000);

  expect(JSON.stringify(screen.toJSON())).toBe(idleTree);
});

test('continues the take on a second start', async () => {
  const launched = await startRecording();

  logTouch(launched.app);
  startTake(launched.app);
  logTouch(launched.app);
  await press('Stop');

  expect(await shareFirstTake(launched)).toHaveLength(3);
});

test('lists only the finished take when the next starts in the same cue', async () => {
  const { app } = await startRecording();

  await act(async () => {
    stopTake(app);
    startTake(app);
  });
  await advanceTime(0);

  expect(screen.getAllByText(/^Take \d/)).toHaveLength(1);
});

test('keeps a take over a relaunch', async () => {
  const launched = await startRecording();
  await advanceTime(42_000);
  logTouch(launched.app);
  await press('Stop');

  await openExportTab({ services: launched.forceQuit() });

  expect(screen.getByText(/ · 0:42$/)).toBeOnTheScreen();
});

test('keeps the touches up to 250 ms before a kill', async () => {
  const launched = await startRecording();
  logTouch(launched.app);
  await advanceTime(250);

  const relaunched = await openExportTab({ services: launched.forceQuit() });

  expect(await shareFirstTake(relaunched)).toHaveLength(2);
});

test('keeps every touch when the app is killed in the background', async () => {
  const launched = await startRecording();
  logTouch(launched.app);
  await act(async () => launched.services.lifecycle.setForeground(false));

  const relaunched = await openExportTab({ services: launched.forceQuit() });

  expect(await shareFirstTake(relaunched)).toHaveLength(2);
});

test('says in the menu that a full disk stopped the take', async () => {
  const launched = await renderApp();
  launched.services.fileStorage.capacityByteCount = 0;

  startTake(launched.app);
  await advanceTime(250);
  await openTab(launched, 'Export');

  expect(screen.getByText(/^The take stopped early/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Record' })).toBeOnTheScreen();
});

describe('deleting a take', () => {
  async function answerDeleteDialog(buttonName: string) {
    const { services } = await startRecording();
    await press('Stop');
    await press('Delete take 1');
    await press(buttonName);
    return services.fileStorage.listDirectory('takes');
  }

  test('removes its file and its row', async () => {
    expect(await answerDeleteDialog('Delete')).toEqual([]);
    expect(screen.queryByText('Take 1')).toBeNull();
  });

  test('can be cancelled', async () => {
    expect(await answerDeleteDialog('Cancel')).toHaveLength(1);
  });
});
