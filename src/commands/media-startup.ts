import {
  combineSubscriptions,
  type Unsubscribe,
} from '@/services/subscription';

import type { AppInstance } from './app-instance';
import { startMissingFileCheck } from './media-missing-files';
import { startVideoSync } from './video-sync';

export function startMedia(app: AppInstance): Unsubscribe {
  return combineSubscriptions([
    startVideoSync(app),
    startMissingFileCheck(app),
  ]);
}
