import {
  decodeLatin1,
  getPngSize,
  HEADER_BYTE_COUNT,
} from '@/media/media-type';
import { type Size } from '@/setup/stage-geometry';
import type { FileReader } from '@/services/file-storage';

const BIT_DEPTH_OFFSET = 24;
const EXPECTED_BIT_DEPTH = 8;
/** The IEND chunk's type and its constant CRC. */
const TRAILER = 'IEND\xae\x42\x60\x82';

/** Rejects unless `reader` holds a complete 8-bit PNG of `expectedSize`. */
export async function assertExactPng(
  reader: FileReader,
  expectedSize: Size,
): Promise<void> {
  const header = await reader.read(0, HEADER_BYTE_COUNT);
  const size = getPngSize(header);
  if (!size) {
    throw new Error('capture does not start with a PNG header');
  }
  if (
    size.width !== expectedSize.width ||
    size.height !== expectedSize.height
  ) {
    throw new Error(
      `PNG size must be ${expectedSize.width}x${expectedSize.height}, received ${size.width}x${size.height}`,
    );
  }
  if (header[BIT_DEPTH_OFFSET] !== EXPECTED_BIT_DEPTH) {
    throw new Error(
      `PNG bit depth must be ${EXPECTED_BIT_DEPTH}, received ${header[BIT_DEPTH_OFFSET]}`,
    );
  }
  const trailerOffset = reader.byteCount - TRAILER.length;
  const trailer = await reader.read(trailerOffset, TRAILER.length);
  if (decodeLatin1(trailer) !== TRAILER) {
    throw new Error('PNG is truncated: it does not end with an IEND chunk');
  }
}
