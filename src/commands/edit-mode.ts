import type { Overlay, Setup, VideoOverlay } from '@/setup/schema';
import type { EditTarget } from '@/stores/ui';

import type { AppInstance } from './app-instance';

const MAX_UNDO_COUNT = 50;

export type OverlayPlacement = Pick<Overlay, 'x' | 'y' | 'scale' | 'rotation'>;
export type VideoPlacement = Pick<VideoOverlay, 'x' | 'y' | 'sizePct'>;

/** Ends blackout and shows hidden markers, or there would be nothing to move. */
export function startEditing(app: AppInstance, editTarget: EditTarget): void {
  app.stores.setup.setState(({ markersHidden }) => ({
    blackout: false,
    markersHidden: markersHidden && editTarget.kind !== 'markers',
  }));
  app.stores.ui.setState({ editTarget, undoHistory: [] });
}

export function changeEditTarget(
  app: AppInstance,
  editTarget: EditTarget,
): void {
  app.stores.ui.setState({ editTarget });
}

export function stopEditing(app: AppInstance): void {
  app.stores.ui.setState({ editTarget: null });
}

export function applyUndoableChange(
  app: AppInstance,
  changes: Partial<Setup>,
): void {
  const { setup, ui } = app.stores;
  ui.setState(({ undoHistory }) => ({
    undoHistory: [...undoHistory, setup.getState()].slice(-MAX_UNDO_COUNT),
  }));
  setup.setState(changes);
}

export function placeOverlay(
  app: AppInstance,
  overlayId: string,
  placement: OverlayPlacement,
): void {
  const { overlays } = app.stores.setup.getState();
  applyUndoableChange(app, {
    overlays: overlays.map(overlay =>
      overlay.id === overlayId ? { ...overlay, ...placement } : overlay,
    ),
  });
}

export function placeVideo(app: AppInstance, placement: VideoPlacement): void {
  const { video } = app.stores.setup.getState();
  applyUndoableChange(app, { video: video && { ...video, ...placement } });
}

function restoreOverlayPlacement(overlay: Overlay, snapshot: Setup): Overlay {
  const { x, y, scale, rotation } =
    snapshot.overlays.find(({ id }) => id === overlay.id) ?? overlay;
  return { ...overlay, x, y, scale, rotation };
}

function restoreVideoPlacement(
  video: VideoOverlay,
  snapshot: Setup,
): VideoOverlay {
  const { x, y, sizePct } =
    snapshot.video?.fileUri === video.fileUri ? snapshot.video : video;
  return { ...video, x, y, sizePct };
}

/** Restores markers and placement only: deleted media files may be gone. */
export function undoEdit(app: AppInstance): void {
  const { setup, ui } = app.stores;
  const { undoHistory } = ui.getState();
  const snapshot = undoHistory.at(-1);
  if (!snapshot) {
    return;
  }
  ui.setState({ undoHistory: undoHistory.slice(0, -1) });
  setup.setState(({ overlays, video }) => ({
    markers: snapshot.markers,
    overlays: overlays.map(overlay =>
      restoreOverlayPlacement(overlay, snapshot),
    ),
    video: video && restoreVideoPlacement(video, snapshot),
  }));
}
