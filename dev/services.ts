import AsyncStorage from '@react-native-async-storage/async-storage';

import { lifecycle } from '@/native/lifecycle';
import { localization } from '@/native/localization';
import { createUdpOscTransport } from '@/osc/udp-transport';
import type { Services } from '@/services';
import type { ScreenControl } from '@/services/device';

import { createBrowserFileSharing } from './file-sharing';
import { openBrowserFileStorage } from './file-storage';
import { createBrowserHardwareInput } from './hardware-input';
import { createBrowserMediaDecoder } from './media-decoder';
import { createBrowserMediaPicker } from './media-picker';
import { createBrowserPhotoLibrary } from './photo-library';
import { openRelayUdpSocket } from './relay-udp-socket';
import { createBrowserSecondDisplay } from './second-display';
import { createBrowserVideoPlayer } from './video-player';
import { createBrowserViewCapture } from './view-capture';

function doNothing(): void {}

/** A page controls no splash screen, backlight or orientation. */
const screenControl: ScreenControl = {
  hideSplash: doNothing,
  keepAwake: () => doNothing,
  getOrientation: async () => 'portrait_up',
  getBrightness: async () => 1,
  holdBrightness: doNothing,
};

export async function createBrowserServices(): Promise<Services> {
  const fileStorage = await openBrowserFileStorage();
  return {
    fileSharing: createBrowserFileSharing(fileStorage),
    fileStorage,
    haptics: { playTick: doNothing },
    hardwareInput: createBrowserHardwareInput(),
    incomingFiles: { subscribeToFiles: () => doNothing },
    keyValueStorage: AsyncStorage,
    lifecycle: { ...lifecycle, subscribeToBackButton: () => doNothing },
    localization,
    localNetwork: {
      // The relay's socket is on loopback.
      getIpAddress: async () => (navigator.onLine ? '127.0.0.1' : null),
    },
    mediaDecoder: createBrowserMediaDecoder(),
    mediaPicker: createBrowserMediaPicker(),
    oscTransport: createUdpOscTransport(openRelayUdpSocket),
    photoLibrary: createBrowserPhotoLibrary(fileStorage),
    screenControl,
    secondDisplay: createBrowserSecondDisplay(),
    videoPlayer: createBrowserVideoPlayer(),
    viewCapture: createBrowserViewCapture(),
  };
}
