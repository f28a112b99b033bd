import {
  combineSubscriptions,
  type Unsubscribe,
} from '@/services/subscription';
import { getDisplayScene } from '@/setup/display-scene';

import type { AppInstance } from './app-instance';

/** Keeps a second display, while there is one, in step with the setup. */
export function startSecondDisplay(app: AppInstance): Unsubscribe {
  const { services, stores } = app;
  let drawnSceneJson: string | null = null;

  function drawSceneIfChanged(): void {
    const { metrics } = stores.secondDisplay.getState();
    if (!metrics) {
      drawnSceneJson = null;
      return;
    }
    const scene = getDisplayScene(stores.setup.getState(), metrics);
    const sceneJson = JSON.stringify(scene);
    if (sceneJson !== drawnSceneJson) {
      drawnSceneJson = sceneJson;
      services.secondDisplay.drawScene(scene);
    }
  }

  return combineSubscriptions([
    stores.setup.subscribe(drawSceneIfChanged),
    stores.secondDisplay.subscribe(drawSceneIfChanged),
    services.secondDisplay.subscribeToMetrics(metrics =>
      stores.secondDisplay.setState({ metrics }),
    ),
  ]);
}
