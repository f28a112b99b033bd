import AsyncStorage from '@react-native-async-storage/async-storage';

import { createUdpOscTransport } from '@/osc/udp-transport';
import type { Services } from '@/services';

import { createNativeFileSharing } from './file-sharing';
import { createNativeFileStorage } from './file-storage';
import { haptics } from './haptics';
import { createNativeHardwareInput } from './hardware-input';
import { createNativeIncomingFiles } from './incoming-files';
import { lifecycle } from './lifecycle';
import { localNetwork } from './local-network';
import { localization } from './localization';
import { createNativeMediaDecoder } from './media-decoder';
import { createNativeMediaPicker } from './media-picker';
import { createNativePhotoLibrary } from './photo-library';
import { createNativeScreenControl } from './screen-control';
import { createNativeSecondDisplay } from './second-display';
import { openUdpSocket } from './udp-socket';
import { createNativeVideoPlayer } from './video-player';
import { createNativeViewCapture } from './view-capture';

export function createNativeServices(): Services {
  const fileStorage = createNativeFileStorage();
  return {
    fileSharing: createNativeFileSharing(fileStorage),
    fileStorage,
    haptics,
    hardwareInput: createNativeHardwareInput(),
    incomingFiles: createNativeIncomingFiles(),
    keyValueStorage: AsyncStorage,
    lifecycle,
    localization,
    localNetwork,
    mediaDecoder: createNativeMediaDecoder(),
    mediaPicker: createNativeMediaPicker(),
    oscTransport: createUdpOscTransport(openUdpSocket),
    photoLibrary: createNativePhotoLibrary(fileStorage),
    screenControl: createNativeScreenControl(),
    secondDisplay: createNativeSecondDisplay(),
    videoPlayer: createNativeVideoPlayer(),
    viewCapture: createNativeViewCapture(),
  };
}
