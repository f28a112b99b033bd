import type { Persistence } from './persistence';

export type PresetStores = object;

export async function loadPresetStores(
  _persistence: Persistence,
): Promise<PresetStores> {
  return {};
}
