import { createId } from '@/setup/id';
import { MAX_MARKER_COUNT } from '@/setup/limits';
import {
  CENTER_POSITION,
  CORNER_POSITIONS,
  getLayoutPositions,
  isSamePosition,
  type MarkerLayout,
  type MarkerPosition,
} from '@/setup/marker-layouts';
import type { FrameMarker, Marker, MarkerTone, Setup } from '@/setup/schema';
import type { Point } from '@/setup/stage-geometry';

import type { AppInstance } from './app-instance';
import { applyUndoableChange } from './edit-mode';
import { showMarkerLimitToast } from './toasts';

export type AddMarkerResult = 'ok' | 'markers_full';

type MarkerSettings = Pick<
  Setup,
  'markerStyle' | 'markerSize' | 'markerStroke' | 'markerSwipeAxis'
>;

function getMarkers(app: AppInstance): Marker[] {
  return app.stores.setup.getState().markers;
}

function createMarker(position: MarkerPosition): Marker {
  return { id: createId(), ...position };
}

/** Every input gets the same toast at the limit, so it is shown from here. */
function appendMarkers(
  app: AppInstance,
  positions: MarkerPosition[],
): AddMarkerResult {
  const markers = [...getMarkers(app), ...positions.map(createMarker)];
  if (markers.length > MAX_MARKER_COUNT) {
    showMarkerLimitToast(app);
    return 'markers_full';
  }
  applyUndoableChange(app, { markers });
  return 'ok';
}

export function addMarker(
  app: AppInstance,
  { x, y }: Point = CENTER_POSITION,
): AddMarkerResult {
  return appendMarkers(app, [{ x, y, isCorner: false }]);
}

/** Fills the corners that have no corner marker: all of them or none. */
export function addCornerMarkers(app: AppInstance): AddMarkerResult {
  const emptyCorners = CORNER_POSITIONS.filter(
    corner => !getMarkers(app).some(marker => isSamePosition(marker, corner)),
  );
  return appendMarkers(app, emptyCorners);
}

export function removeCornerMarkers(app: AppInstance): void {
  const markers = getMarkers(app).filter(marker => !marker.isCorner);
  applyUndoableChange(app, { markers });
}

/** A moved corner marker becomes an ordinary marker. */
export function moveMarker(
  app: AppInstance,
  markerId: string,
  { x, y }: Point,
): void {
  const markers = getMarkers(app).map(marker =>
    marker.id === markerId ? { ...marker, x, y, isCorner: false } : marker,
  );
  applyUndoableChange(app, { markers });
}

export function deleteMarker(app: AppInstance, markerId: string): void {
  const markers = getMarkers(app).filter(marker => marker.id !== markerId);
  applyUndoableChange(app, { markers });
}

export function clearMarkers(app: AppInstance): void {
  applyUndoableChange(app, { markers: [] });
}

export function applyMarkerLayout(
  app: AppInstance,
  layout: MarkerLayout,
  isLandscape: boolean,
): void {
  const markers = getLayoutPositions(layout, isLandscape).map(createMarker);
  applyUndoableChange(app, { markers, markersHidden: false });
}

export function setMarkersHidden(app: AppInstance, isHidden: boolean): void {
  app.stores.setup.setState({ markersHidden: isHidden });
}

export function toggleMarkersHidden(app: AppInstance): void {
  setMarkersHidden(app, !app.stores.setup.getState().markersHidden);
}

export function updateMarkerSettings(
  app: AppInstance,
  changes: Partial<MarkerSettings>,
): void {
  app.stores.setup.setState(changes);
}

export function setMarkerColor(app: AppInstance, markerColor: string): void {
  app.stores.setup.setState({
    markerColor,
    markerTone: null,
    markersInverted: false,
  });
}

export function setMarkerTone(app: AppInstance, markerTone: MarkerTone): void {
  app.stores.setup.setState({ markerTone, markersInverted: false });
}

export function toggleMarkersInverted(app: AppInstance): void {
  app.stores.setup.setState(({ markersInverted }) => ({
    markersInverted: !markersInverted,
  }));
}

export function updateFrameMarker(
  app: AppInstance,
  changes: Partial<FrameMarker>,
): void {
  app.stores.setup.setState(({ frame }) => ({
    frame: { ...frame, ...changes },
  }));
}
