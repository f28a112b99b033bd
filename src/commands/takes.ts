import type { TouchSample } from '@/export/touch-log';

import type { AppInstance } from './app-instance';

export function recordTouch(_app: AppInstance, _sample: TouchSample): void {}
