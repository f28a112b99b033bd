export type SecondDisplayStores = object;

export function createSecondDisplayStores(): SecondDisplayStores {
  return {};
}
