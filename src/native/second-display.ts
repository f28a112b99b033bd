import type { SecondDisplay } from '@/services/second-display';

import {
  requireSecondDisplayModule,
  type SecondDisplayModule,
} from '../../modules/second-display';

export function createNativeSecondDisplay(
  nativeModule: SecondDisplayModule | null = requireSecondDisplayModule(),
): SecondDisplay {
  return {
    subscribeToMetrics(listener) {
      const subscription = nativeModule?.addListener('onMetricsChange', event =>
        listener(event.metrics),
      );
      return () => subscription?.remove();
    },

    drawScene(scene) {
      nativeModule?.drawScene(scene);
    },
  };
}
