import { useCallback, useSyncExternalStore } from 'react';

import { useApp } from '@/components/app/app-context';
import type { OscLogEntry } from '@/stores/osc';

const MIN_REFRESH_INTERVAL_MS = 250;

/**
 * Refreshes at most four times a second, so that a flood leaves the frames to
 * the Stage. A refresh shares the render of the message that causes it.
 */
export function useLogEntries(): OscLogEntry[] {
  const { oscLog } = useApp().stores;
  const subscribe = useCallback(
    (onChange: () => void) => {
      let refreshTimeMs = -Infinity;
      let finalRefreshTimer: ReturnType<typeof setTimeout> | undefined;

      function refresh(): void {
        clearTimeout(finalRefreshTimer);
        finalRefreshTimer = undefined;
        refreshTimeMs = performance.now();
        onChange();
      }

      const unsubscribe = oscLog.subscribe(({ entries }) => {
        const elapsedMs = performance.now() - refreshTimeMs;
        if (elapsedMs >= MIN_REFRESH_INTERVAL_MS || entries.length === 0) {
          refresh();
        } else {
          // Fires only if the traffic stops before the next refresh is due.
          finalRefreshTimer ??= setTimeout(
            refresh,
            2 * MIN_REFRESH_INTERVAL_MS,
          );
        }
      });
      return () => {
        unsubscribe();
        clearTimeout(finalRefreshTimer);
      };
    },
    [oscLog],
  );
  return useSyncExternalStore(subscribe, () => oscLog.getState().entries);
}
