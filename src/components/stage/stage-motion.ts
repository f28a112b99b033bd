import { createContext, use } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { StageItem } from '@/setup/edit-geometry';
import type { Point } from '@/setup/stage-geometry';

/** What moves on the UI thread, without a React commit. */
export interface StageMotion {
  /** The item selected in edit mode, where the finger has it now. */
  selection: SharedValue<StageItem | null>;
  swipeOffset: SharedValue<Point>;
}

export const StageMotionContext = createContext<StageMotion | null>(null);

export function useStageMotion(): StageMotion {
  const motion = use(StageMotionContext);
  if (!motion) {
    throw new Error('useStageMotion requires a StageMotionContext ancestor');
  }
  return motion;
}
