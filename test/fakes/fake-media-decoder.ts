import { readBytesFile } from '@/media/file-io';
import { getPngSize } from '@/media/media-type';
import type { FileStorage } from '@/services/file-storage';
import type {
  MediaDecoder,
  VideoFrame,
  VideoInfo,
} from '@/services/media-decoder';
import type { Size } from '@/setup/stage-geometry';

import { readMediaFixture, type MediaFixtureName } from '../fixtures/media';

const VIDEO_FIXTURES: [MediaFixtureName, VideoInfo][] = [
  ['clip.mp4', { width: 640, height: 360, durationMs: 6000, isHdr: false }],
  ['rotated.mov', { width: 180, height: 320, durationMs: 1000, isHdr: false }],
  ['hdr.mp4', { width: 320, height: 180, durationMs: 2000, isHdr: true }],
];

function startsWithFixture(bytes: Uint8Array, name: MediaFixtureName): boolean {
  return readMediaFixture(name).every((byte, index) => byte === bytes[index]);
}

/** Decodes any PNG header and the playable fixtures, and rejects the rest. */
export class FakeMediaDecoder implements MediaDecoder {
  readonly preloadedUris: string[] = [];
  /** Frames that were handed out and not yet released. */
  readonly openFrames = new Set<VideoFrame>();

  constructor(private readonly storage: FileStorage) {}

  async getImageSize(uri: string): Promise<Size> {
    const bytes = await this.readUri(uri);
    const size = startsWithFixture(bytes, 'sunset.jpg')
      ? { width: 1280, height: 720 }
      : getPngSize(bytes);
    if (!size) {
      throw new Error(`failed to decode ${uri}`);
    }
    return size;
  }

  async preloadImages(uris: string[]): Promise<void> {
    this.preloadedUris.push(...uris);
  }

  getPreloadedImage(): undefined {
    return undefined;
  }

  async probeVideo(uri: string): Promise<VideoInfo> {
    const bytes = await this.readUri(uri);
    const fixture = VIDEO_FIXTURES.find(([name]) =>
      startsWithFixture(bytes, name),
    );
    if (!fixture) {
      throw new Error(`no supported video track in ${uri}`);
    }
    return fixture[1];
  }

  /** The frame's URI is the video's, followed by `#t=<positionMs>`. */
  async getVideoFrame(uri: string, positionMs: number): Promise<VideoFrame> {
    await this.readUri(uri);
    const frame: VideoFrame = {
      source: { uri: `${uri}#t=${positionMs}` },
      release: () => this.openFrames.delete(frame),
    };
    this.openFrames.add(frame);
    return frame;
  }

  private readUri(uri: string): Promise<Uint8Array> {
    const path = uri.slice(this.storage.getUri('').length).replace(/^\//, '');
    return readBytesFile(this.storage, path);
  }
}
