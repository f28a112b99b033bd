import type {
  DisplayMetrics,
  DisplayScene,
  SecondDisplay,
} from '@/services/second-display';
import type { Unsubscribe } from '@/services/subscription';

type MetricsListener = (metrics: DisplayMetrics | null) => void;

export class FakeSecondDisplay implements SecondDisplay {
  /** Null while the display is absent, or present and still black. */
  visibleScene: DisplayScene | null = null;
  drawCount = 0;

  private metrics: DisplayMetrics | null = null;
  private readonly listeners = new Set<MetricsListener>();

  /** Connects or resizes the display. Null disconnects it. */
  setMetrics(metrics: DisplayMetrics | null): void {
    this.metrics = metrics;
    if (!metrics) {
      this.visibleScene = null;
    }
    this.listeners.forEach(listener => listener(metrics));
  }

  subscribeToMetrics(listener: MetricsListener): Unsubscribe {
    this.listeners.add(listener);
    if (this.metrics) {
      listener(this.metrics);
    }
    return () => this.listeners.delete(listener);
  }

  drawScene(scene: DisplayScene): void {
    this.drawCount += 1;
    this.visibleScene = this.metrics ? scene : null;
  }
}
