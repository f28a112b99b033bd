/**
 * Serves the preview and its UDP relay. With --release it serves a production
 * build instead, for tests, benchmarks and screenshots.
 */
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { PREVIEW_PORT } from './preview-port';
import { startUdpRelay } from './udp-relay';

const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // No DevTools download and no Bonjour announcement.
  EXPO_UNSTABLE_HEADLESS: '1',
  // A lazy bundle cannot resolve an import() from outside dev/.
  EXPO_NO_METRO_LAZY: '1',
  BROWSER: 'none',
};

async function runExpo(...expoArguments: string[]): Promise<void> {
  const expo: ChildProcess = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...expoArguments],
    { stdio: 'inherit', env: { ...process.env, ...EXPO_ENVIRONMENT } },
  );
  process.once('SIGTERM', () => expo.kill());
  const [exitCode] = await once(expo, 'exit');
  if (exitCode !== 0) {
    process.exit(exitCode ?? 1);
  }
}

async function servePreview(): Promise<void> {
  const port = String(PREVIEW_PORT);
  await startUdpRelay(PREVIEW_PORT);
  if (process.argv.includes('--release')) {
    await runExpo('export', __dirname, '--platform', 'web');
    await runExpo('serve', path.join(__dirname, 'dist'), '--port', port);
  } else {
    await runExpo('start', __dirname, '--web', '--localhost', '--port', port);
  }
  process.exit();
}

servePreview();
