export type MediaStores = object;

export function createMediaStores(): MediaStores {
  return {};
}
