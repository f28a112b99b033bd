import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { getMarkerColor, getRenderedColor } from '@/setup/color';
import type { Setup } from '@/setup/schema';
import type { Viewport } from '@/setup/stage-geometry';

import { StaticFrame, type ItemFrame } from './item-frame';
import { BackgroundLayer } from './layers/background-layer';
import { FrameMarkerLayer } from './layers/frame-marker-layer';
import { MarkerLayer } from './layers/marker-layer';
import { OverlayLayer } from './layers/overlay-layer';
import type { ImageSettledListener } from './layers/stage-image';
import { TypedTextLayer } from './layers/typed-text-layer';
import { VideoLayer } from './layers/video-layer';

interface StageLayersProps {
  setup: Setup;
  viewport: Viewport;
  /** The player's surface on the live Stage, a still frame anywhere else. */
  videoElement: ReactNode;
  Frame?: ItemFrame;
  /** Called for the background and for each overlay. */
  onImageSettled?: ImageSettledListener;
  testID?: string;
}

/** The one renderer of a setup: live Stage, export, preview and thumbnail. */
export function StageLayers({
  setup,
  viewport,
  videoElement,
  Frame = StaticFrame,
  onImageSettled,
  testID,
}: StageLayersProps): ReactElement {
  const markerProps = {
    color: getMarkerColor(setup),
    markerStroke: setup.markerStroke,
    viewport,
  };
  return (
    <View
      testID={testID}
      className="pointer-events-none overflow-hidden"
      style={{
        width: viewport.width,
        height: viewport.height,
        backgroundColor: getRenderedColor(setup),
      }}>
      {/* The layers stay mounted in blackout, to return on the next frame. */}
      <View
        aria-hidden={setup.blackout}
        collapsable={false}
        className="absolute inset-0"
        style={{ opacity: setup.blackout ? 0 : 1 }}>
        {setup.background && (
          <BackgroundLayer
            background={setup.background}
            viewport={viewport}
            onImageSettled={onImageSettled}
          />
        )}
        <OverlayLayer
          overlays={setup.overlays}
          viewport={viewport}
          Frame={Frame}
          onImageSettled={onImageSettled}
        />
        {setup.video && (
          <VideoLayer
            video={setup.video}
            videoElement={videoElement}
            viewport={viewport}
            Frame={Frame}
          />
        )}
        {!setup.markersHidden && (
          <MarkerLayer
            {...markerProps}
            markers={setup.markers}
            markerStyle={setup.markerStyle}
            markerSize={setup.markerSize}
            Frame={Frame}
          />
        )}
        {!setup.markersHidden && setup.frame.enabled && (
          <FrameMarkerLayer {...markerProps} frame={setup.frame} />
        )}
        {setup.typedText.enabled && (
          <TypedTextLayer typedText={setup.typedText} viewport={viewport} />
        )}
      </View>
    </View>
  );
}
