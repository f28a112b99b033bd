import type { View } from 'react-native';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { BufferedTextWriter } from '@/export/buffered-text-writer';
import {
  DEFAULT_EXPORT_OPTIONS,
  exportOptionsSchema,
  type ExportOptions,
} from '@/export/export-size';
import type { Take } from '@/export/take-files';
import type { VideoFrame } from '@/services/media-decoder';
import type { Setup } from '@/setup/schema';
import type { Viewport } from '@/setup/stage-geometry';

import type { Persistence } from './persistence';

const runningExportSchema = z.object({
  /** Set while a PNG renders. Found at launch, it means the app was killed. */
  pixelSize: z.object({ width: z.int(), height: z.int() }).nullable(),
});

export interface CaptureJob {
  id: string;
  setup: Setup;
  viewport: Viewport;
  /** Null without a video, or when its file is missing. */
  videoFrame: VideoFrame | null;
  /** Called once `view` shows every layer. */
  onDrawn: (view: View) => void;
}

interface CaptureState {
  /** The live Stage's viewport. Null while no CaptureHost is mounted. */
  stageViewport: Viewport | null;
  jobs: CaptureJob[];
}

export interface Recording {
  startedAt: Date;
  /** On the monotonic clock of `performance.now`. */
  startTimeMs: number;
  writer: BufferedTextWriter;
}

interface TakesState {
  recording: Recording | null;
  /** Finished takes, newest first. */
  takes: Take[];
}

export interface ExportStores {
  exportOptions: StoreApi<ExportOptions>;
  runningExport: StoreApi<z.infer<typeof runningExportSchema>>;
  /** Busy from the tap until the PNG is handed over. */
  exportStatus: StoreApi<{ isBusy: boolean }>;
  capture: StoreApi<CaptureState>;
  takes: StoreApi<TakesState>;
}

export async function loadExportStores(
  persistence: Persistence,
): Promise<ExportStores> {
  const [exportOptions, runningExport] = await Promise.all([
    persistence.loadStore(
      'exportOptions',
      exportOptionsSchema,
      DEFAULT_EXPORT_OPTIONS,
    ),
    persistence.loadStore('runningExport', runningExportSchema, {
      pixelSize: null,
    }),
  ]);
  return {
    exportOptions,
    runningExport,
    exportStatus: createStore<{ isBusy: boolean }>(() => ({ isBusy: false })),
    capture: createStore<CaptureState>(() => ({
      stageViewport: null,
      jobs: [],
    })),
    takes: createStore<TakesState>(() => ({ recording: null, takes: [] })),
  };
}
