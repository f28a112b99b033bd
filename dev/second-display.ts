import type { DisplayMetrics, SecondDisplay } from '@/services/second-display';

declare global {
  interface Window {
    /** The preview's second display. It is not attached to the page. */
    secondDisplay: {
      canvas: HTMLCanvasElement;
      /** Connects or resizes the display. Null disconnects it. */
      setMetrics(metrics: DisplayMetrics | null): void;
    };
  }
}

export function createBrowserSecondDisplay(): SecondDisplay {
  const canvas = document.createElement('canvas');
  const listeners = new Set<(metrics: DisplayMetrics | null) => void>();

  window.secondDisplay = {
    canvas,
    setMetrics(metrics) {
      canvas.width = metrics?.width ?? 0;
      canvas.height = metrics?.height ?? 0;
      listeners.forEach(listener => listener(metrics));
    },
  };

  return {
    subscribeToMetrics(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    drawScene({ backgroundColor, shapeColor, shapes }) {
      const context = canvas.getContext('2d');
      if (!context) {
        throw new Error('The canvas has no 2d context');
      }
      context.resetTransform();
      context.fillStyle = backgroundColor;
      context.fillRect(0, 0, canvas.width, canvas.height);
      context.fillStyle = shapeColor;
      context.strokeStyle = shapeColor;
      context.lineJoin = 'round';
      for (const { pathData, x, y, strokeWidth } of shapes) {
        context.setTransform(1, 0, 0, 1, x, y);
        if (strokeWidth > 0) {
          context.lineWidth = strokeWidth;
          context.stroke(new Path2D(pathData));
        } else {
          context.fill(new Path2D(pathData));
        }
      }
    },
  };
}
