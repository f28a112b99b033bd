import type {
  AppLifecycle,
  Haptics,
  Localization,
  ScreenControl,
} from './device';
import type { FileSharing } from './file-sharing';
import type { FileStorage } from './file-storage';
import type { HardwareInput } from './hardware-input';
import type { IncomingFiles } from './incoming-files';
import type { KeyValueStorage } from './key-value-storage';
import type { LocalNetwork } from './local-network';
import type { MediaDecoder } from './media-decoder';
import type { MediaPicker } from './media-picker';
import type { OscTransport } from './osc-transport';
import type { PhotoLibrary } from './photo-library';
import type { SecondDisplay } from './second-display';
import type { VideoPlayer } from './video-player';
import type { ViewCapture } from './view-capture';

/** Everything the app asks of the device. An entry point hands these in. */
export interface Services {
  fileSharing: FileSharing;
  fileStorage: FileStorage;
  haptics: Haptics;
  hardwareInput: HardwareInput;
  incomingFiles: IncomingFiles;
  keyValueStorage: KeyValueStorage;
  lifecycle: AppLifecycle;
  localization: Localization;
  localNetwork: LocalNetwork;
  mediaDecoder: MediaDecoder;
  mediaPicker: MediaPicker;
  oscTransport: OscTransport;
  photoLibrary: PhotoLibrary;
  screenControl: ScreenControl;
  secondDisplay: SecondDisplay;
  videoPlayer: VideoPlayer;
  viewCapture: ViewCapture;
}
