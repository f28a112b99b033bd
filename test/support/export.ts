import { fireEvent, screen, within } from '@testing-library/react-native';

import { getPngSize } from '@/media/media-type';

import { createFakeServices } from '../fakes/fake-services';
import { SAMPLE_SETUP, writeSampleFiles } from '../fixtures/presets';
import type { LaunchedApp, LaunchOptions } from './launch-app';
import { advanceTime, openTab, renderApp } from './render-app';

export const INCLUDE_HIDDEN = { includeHiddenElements: true };

const CAPTURE_DURATION_MS = 100;

export async function openExportTab(
  options?: LaunchOptions,
): Promise<LaunchedApp> {
  const launched = await renderApp(options);
  await openTab(launched, 'Export');
  return launched;
}

/** With a background, an overlay, a video and two markers. */
export function openExportTabWithMedia(
  setup: LaunchOptions['setup'] = {},
): Promise<LaunchedApp> {
  const services = createFakeServices();
  writeSampleFiles(services.fileStorage);
  return openExportTab({ services, setup: { ...SAMPLE_SETUP, ...setup } });
}

export function getCaptureView() {
  return screen.getByTestId('capture', INCLUDE_HIDDEN);
}

export function listCaptureImages() {
  return getCaptureView().findAll(
    node =>
      String(node.type).includes('ExpoImage') && typeof node.type === 'string',
  );
}

export function countInCapture(testID: string): number {
  return within(getCaptureView()).queryAllByTestId(testID, INCLUDE_HIDDEN)
    .length;
}

/** Reports each image as displayed, as its native view would, and lets the capture end. */
export async function finishCapture(
  images = listCaptureImages(),
): Promise<void> {
  images.forEach(
    image => image.props.onDisplay && fireEvent(image.parent!, 'display'),
  );
  await advanceTime(CAPTURE_DURATION_MS);
}

/** By role, because the tab is named Export too. */
export async function pressButton(name: string): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(0);
}

export async function pressExportButton(buttonName: string): Promise<void> {
  await pressButton(buttonName);
  await finishCapture();
}

export function listSharedSizes({ services }: LaunchedApp) {
  return services.fileSharing.sharedFiles.map(file => getPngSize(file.bytes));
}

export function listTemporaryPaths({ services }: LaunchedApp): string[] {
  return [...services.fileStorage.files.keys()].filter(path =>
    path.startsWith('tmp/'),
  );
}
