import { requireScreenStateModule } from '../../modules/hardware-input';

/**
 * The native stack's `orientation` values, one counterclockwise quarter turn
 * apart. react-native-screens gives them the same meaning on both platforms.
 */
const ORIENTATIONS = [
  'portrait_up',
  'landscape_right',
  'portrait_down',
  'landscape_left',
] as const;

/** Resolves to the `orientation` option that holds the current orientation. */
export async function getScreenOrientation(): Promise<
  (typeof ORIENTATIONS)[number]
> {
  const { quarterTurnCount, isLandscape } =
    await requireScreenStateModule().getRotation();
  // Many Android tablets count from landscape, one quarter turn ahead.
  const isNaturalLandscape = isLandscape === (quarterTurnCount % 2 === 0);
  const index = isNaturalLandscape ? quarterTurnCount + 1 : quarterTurnCount;
  return ORIENTATIONS[index % ORIENTATIONS.length] ?? 'portrait_up';
}

/** Resolves to the current backlight level, 0-1. */
export async function getScreenBrightness(): Promise<number> {
  const level = await requireScreenStateModule().getBrightness();
  return Math.min(1, Math.max(0, level));
}
