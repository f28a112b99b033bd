import type {
  DisplayMetrics,
  DisplayScene,
  SecondDisplay,
} from '@/services/second-display';

export interface FakeSecondDisplay extends SecondDisplay {
  /** Null while the display is absent, or present and still black. */
  visibleScene: DisplayScene | null;
  drawCount: number;
  /** Connects or resizes the display. Null disconnects it. */
  setMetrics(metrics: DisplayMetrics | null): void;
}

export function createFakeSecondDisplay(): FakeSecondDisplay {
  const listeners = new Set<(metrics: DisplayMetrics | null) => void>();
  let currentMetrics: DisplayMetrics | null = null;

  const display: FakeSecondDisplay = {
    visibleScene: null,
    drawCount: 0,

    setMetrics(metrics) {
      currentMetrics = metrics;
      if (!metrics) {
        display.visibleScene = null;
      }
      listeners.forEach(listener => listener(metrics));
    },

    subscribeToMetrics(listener) {
      listeners.add(listener);
      if (currentMetrics) {
        listener(currentMetrics);
      }
      return () => listeners.delete(listener);
    },

    drawScene(scene) {
      display.drawCount += 1;
      display.visibleScene = currentMetrics ? scene : null;
    },
  };
  return display;
}
