/**
 * zip.js, set up for Hermes. Expo supplies the stream classes and TextDecoder
 * that this path through it needs. Its Blob and Response helpers (TextWriter,
 * `entry.arrayBuffer`) do not work with React Native's versions of those.
 */
import { configure, Reader } from '@zip.js/zip.js/lib/zip-core-native.js';
import { Inflate } from 'pako';

import type { FileReader } from '@/services/file-storage';

export {
  Uint8ArrayReader,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js/lib/zip-core-native.js';

/** The CRC runs in JavaScript, so a larger chunk would hold up cues. */
const CRC_CHUNK_BYTE_COUNT = 256 * 2 ** 10;

/** The central directory is read at once, at a length the archive declares. */
const MAX_READ_BYTE_COUNT = 16 * 2 ** 20;

/** Deflate expands up to 1,032 times, so one slice yields at most 17 MB. */
const INFLATE_SLICE_BYTE_COUNT = 16 * 2 ** 10;

/**
 * Replaces the inflater of zip.js 2.8.34, which loops forever when a corrupt
 * deflate stream ends before its entry does.
 */
class InflateStream {
  readonly writable: WritableStream<Uint8Array>;
  readonly readable: ReadableStream<Uint8Array>;

  constructor() {
    const slicer = new TransformStream<Uint8Array, Uint8Array>({
      transform: (chunk, controller) => {
        const length = INFLATE_SLICE_BYTE_COUNT;
        for (let offset = 0; offset < chunk.length; offset += length) {
          controller.enqueue(chunk.subarray(offset, offset + length));
        }
      },
    });
    const inflater = new Inflate({ raw: true });
    this.writable = slicer.writable;
    this.readable = slicer.readable.pipeThrough(
      new TransformStream<Uint8Array, Uint8Array>({
        start: controller => {
          inflater.onData = chunk => controller.enqueue(chunk);
        },
        transform: slice => {
          if (!inflater.push(slice)) {
            throw new Error(`deflate stream is invalid: ${inflater.msg}`);
          }
        },
      }),
    );
  }
}

configure({
  useWebWorkers: false,
  useCompressionStream: false,
  chunkSize: CRC_CHUNK_BYTE_COUNT,
  DecompressionStreamZlib: InflateStream,
});

export class RandomAccessReader extends Reader<FileReader> {
  constructor(private readonly file: FileReader) {
    super(file);
    this.size = file.byteCount;
  }

  override async readUint8Array(
    offset: number,
    length: number,
  ): Promise<Uint8Array> {
    if (offset < 0 || length > MAX_READ_BYTE_COUNT) {
      throw new RangeError(
        `cannot read length ${length} at offset ${offset} of ${this.size} bytes`,
      );
    }
    // zip.js finds the end of a source file by reading past it.
    return offset < this.size
      ? this.file.read(offset, Math.min(length, this.size - offset))
      : new Uint8Array();
  }
}
