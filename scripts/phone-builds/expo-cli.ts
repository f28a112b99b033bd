import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_ROOT = path.join(__dirname, '../..');

function runExpoBinary(binaryName: string, args: string[]): string {
  return execFileSync(
    process.execPath,
    [require.resolve(`expo/bin/${binaryName}`), ...args],
    {
      cwd: PROJECT_ROOT,
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
}

/** Returns the standard output, and throws when the exit code is not 0. */
export function runExpo(args: string[]): string {
  return runExpoBinary('cli', args);
}

export function readAutolinkingResult<Result>(
  command: 'resolve' | 'react-native-config',
  platform: 'apple' | 'android',
): Result {
  return JSON.parse(
    runExpoBinary('autolinking', [command, '--platform', platform, '--json']),
  );
}
