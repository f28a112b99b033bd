import type { AppInstance } from './app-instance';

export async function removeUnreferencedFiles(
  _app: AppInstance,
): Promise<void> {}
