import type { Services } from '@/services';

import {
  FakeHardwareInput,
  FakeLifecycle,
  FakeScreenControl,
} from './fake-device';
import { FakeFileSharing } from './fake-file-sharing';
import { FakeIncomingFiles } from './fake-incoming-files';
import { FakeLocalNetwork } from './fake-local-network';
import { FakeMediaDecoder } from './fake-media-decoder';
import { FakeMediaPicker } from './fake-media-picker';
import { FakeOscTransport } from './fake-osc-transport';
import { FakePhotoLibrary } from './fake-photo-library';
import { FakeSecondDisplay } from './fake-second-display';
import { FakeVideoPlayer } from './fake-video-player';
import { FakeViewCapture } from './fake-view-capture';
import { MemoryFileStorage } from './memory-file-storage';
import { MemoryKeyValueStorage } from './memory-key-value-storage';

/** What survives a relaunch. */
export interface FakeDisk {
  fileStorage: MemoryFileStorage;
  keyValueStorage: MemoryKeyValueStorage;
}

export function createFakeServices({
  fileStorage = new MemoryFileStorage(),
  keyValueStorage = new MemoryKeyValueStorage(),
}: Partial<FakeDisk> = {}) {
  return {
    fileSharing: new FakeFileSharing(fileStorage),
    fileStorage,
    haptics: { playTick: () => {} },
    hardwareInput: new FakeHardwareInput(),
    incomingFiles: new FakeIncomingFiles(),
    keyValueStorage,
    lifecycle: new FakeLifecycle(),
    localization: { getLanguageTags: () => ['en-US'] },
    localNetwork: new FakeLocalNetwork(),
    mediaDecoder: new FakeMediaDecoder(fileStorage),
    mediaPicker: new FakeMediaPicker(),
    oscTransport: new FakeOscTransport(),
    photoLibrary: new FakePhotoLibrary(fileStorage),
    screenControl: new FakeScreenControl(),
    secondDisplay: new FakeSecondDisplay(),
    videoPlayer: new FakeVideoPlayer(),
    viewCapture: new FakeViewCapture(),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
