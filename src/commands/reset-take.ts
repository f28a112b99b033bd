import type { AppInstance } from './app-instance';
import { clearTypedText } from './typing';
import { pauseVideo, rewindVideo } from './video';

/** Returns everything an actor can change to the start of the take. */
export function resetTake(app: AppInstance): void {
  pauseVideo(app);
  rewindVideo(app);
  clearTypedText(app);
  app.stores.ui.setState(({ swipeResetCount }) => ({
    swipeResetCount: swipeResetCount + 1,
  }));
}
