import { createStore, type StoreApi } from 'zustand';

export interface MediaState {
  /** Files that a setup referred to and storage does not hold. */
  missingPaths: string[];
  /** The player gave up on the current video. The next Play reloads it. */
  hasPlaybackFailed: boolean;
  selectedOverlayId: string | null;
}

export interface MediaStores {
  media: StoreApi<MediaState>;
}

export function createMediaStores(): MediaStores {
  return {
    media: createStore<MediaState>(() => ({
      missingPaths: [],
      hasPlaybackFailed: false,
      selectedOverlayId: null,
    })),
  };
}
