import type { Persistence } from './persistence';

export type OscStores = object;

export async function loadOscStores(
  _persistence: Persistence,
): Promise<OscStores> {
  return {};
}
