import type { Setup } from '@/setup/schema';

/** Resets what cues and actors change during a take. */
function clearTakeState(setup: Setup): Setup {
  return {
    ...setup,
    blackout: false,
    markersHidden: false,
    video: setup.video && { ...setup.video, playing: false, positionMs: 0 },
    typedText: { ...setup.typedText, content: '' },
  };
}

/**
 * Whether two setups differ in take state at most. Running a take is not unsaved
 * work, or each scene change would displace the operator's previous setup.
 */
export function isSameConfiguration(first: Setup, second: Setup): boolean {
  return (
    JSON.stringify(clearTakeState(first)) ===
    JSON.stringify(clearTakeState(second))
  );
}
