import type { Persistence } from './persistence';

export type ExportStores = object;

export async function loadExportStores(
  _persistence: Persistence,
): Promise<ExportStores> {
  return {};
}
