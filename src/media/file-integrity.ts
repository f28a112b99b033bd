/**
 * Decoders show the part of a truncated file that exists and report success, so
 * each container's own end marker is checked before an import.
 */
import type { FileReader } from '@/services/file-storage';

import { createTimeSlicer } from './copy-file';
import { createDataView, decodeLatin1, type MediaType } from './media-type';

const SEARCH_BYTE_COUNT = 64 * 2 ** 10;

/** Real files have a few dozen; the bound keeps a damaged one from stalling. */
const MAX_SEGMENT_COUNT = 4096;

/** The IEND chunk's type and CRC. */
const PNG_END = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82] as const;
const JPEG_END = [0xff, 0xd9] as const;
const JPEG_START_OF_SCAN = 0xffda;

function includesSequence(
  bytes: Uint8Array,
  sequence: readonly number[],
): boolean {
  return bytes.some(
    (byte, start) =>
      byte === sequence[0] &&
      sequence.every((expected, index) => bytes[start + index] === expected),
  );
}

/** Searches backward: cameras and editors append data after the end marker. */
async function hasEndMarker(
  reader: FileReader,
  marker: readonly number[],
  minOffset: number,
): Promise<boolean> {
  const yieldIfDue = createTimeSlicer();
  for (let end = reader.byteCount; end > minOffset; end -= SEARCH_BYTE_COUNT) {
    const start = Math.max(minOffset, end - SEARCH_BYTE_COUNT);
    const bytes = await reader.read(start, end - start + marker.length);
    if (includesSequence(bytes, marker)) {
      return true;
    }
    await yieldIfDue();
  }
  return false;
}

/** Skips the metadata segments, whose thumbnail has an end marker of its own. */
async function findJpegScanOffset(reader: FileReader): Promise<number> {
  let offset = 2;
  for (let index = 0; index < MAX_SEGMENT_COUNT; index += 1) {
    const header = createDataView(await reader.read(offset, 4));
    if (
      header.byteLength < 4 ||
      header.getUint8(0) !== 0xff ||
      header.getUint16(0) === JPEG_START_OF_SCAN
    ) {
      break;
    }
    const isFillByte = header.getUint8(1) === 0xff;
    offset += isFillByte ? 1 : 2 + header.getUint16(2);
  }
  return offset;
}

function getBoxByteCount(header: DataView, remainingByteCount: number): number {
  const byteCount = header.getUint32(0);
  if (byteCount === 1 && header.byteLength === 16) {
    return header.getUint32(8) * 2 ** 32 + header.getUint32(12);
  }
  return byteCount === 0 ? remainingByteCount : byteCount;
}

/** An MP4 or MOV needs its whole index (`moov`) and its samples (`mdat`). */
async function hasMovieBoxes(reader: FileReader): Promise<boolean> {
  const missingBoxTypes = new Set(['moov', 'mdat']);
  let offset = 0;
  for (let index = 0; index < MAX_SEGMENT_COUNT; index += 1) {
    const remainingByteCount = reader.byteCount - offset;
    if (remainingByteCount < 8) {
      return false;
    }
    const header = await reader.read(offset, 16);
    const byteCount = getBoxByteCount(
      createDataView(header),
      remainingByteCount,
    );
    if (byteCount < 8 || byteCount > remainingByteCount) {
      return false;
    }
    missingBoxTypes.delete(decodeLatin1(header.subarray(4, 8)));
    if (missingBoxTypes.size === 0) {
      return true;
    }
    offset += byteCount;
  }
  return false;
}

/** Types other than PNG, JPEG, MP4 and MOV are left to the decoder. */
export async function isFileComplete(
  reader: FileReader,
  type: MediaType,
): Promise<boolean> {
  switch (type) {
    case 'png':
      return hasEndMarker(reader, PNG_END, 0);
    case 'jpg':
      return hasEndMarker(reader, JPEG_END, await findJpegScanOffset(reader));
    case 'mp4':
    case 'mov':
      return hasMovieBoxes(reader);
    default:
      return true;
  }
}
