import type { Size } from '@/setup/stage-geometry';

export const IMAGE_TYPES = [
  'png',
  'jpg',
  'gif',
  'webp',
  'bmp',
  'tiff',
  'heic',
  'avif',
] as const;
export const VIDEO_TYPES = ['mp4', 'mov'] as const;

export type ImageType = (typeof IMAGE_TYPES)[number];
export type VideoType = (typeof VIDEO_TYPES)[number];
/** Also the extension that a stored file gets. */
export type MediaType = ImageType | VideoType;

/** Enough of a file's start for `detectMediaType` and `getPngSize`. */
export const HEADER_BYTE_COUNT = 32;

export const MAX_IMAGE_PIXEL_COUNT = 100_000_000;

/** Tested in order against the header, read as one character per byte. */
const SIGNATURES: [RegExp, MediaType | null][] = [
  [/^\x89PNG\r\n\x1a\n/, 'png'],
  [/^\xff\xd8\xff/, 'jpg'],
  [/^GIF8[79]a/, 'gif'],
  [/^RIFF[^]{4}WEBP/, 'webp'],
  [/^BM[^]{4}\0{4}/, 'bmp'],
  [/^(II\*\0|MM\0\*)/, 'tiff'],
  [/^[^]{4}ftyp([^]{4})*avi[fs]/, 'avif'],
  [/^[^]{4}ftyp(hei[cmsx]|hev[cx]|m[is]f1)/, 'heic'],
  // Audio and Canon raw photos use the MP4 container too.
  [/^[^]{4}ftyp(M4[ABP] |crx )/, null],
  [/^[^]{4}ftypqt {2}/, 'mov'],
  [/^[^]{4}ftyp/, 'mp4'],
  // QuickTime files from before the `ftyp` box.
  [/^[^]{4}(moov|mdat|wide|free|skip)/, 'mov'],
];

export function decodeLatin1(bytes: Uint8Array): string {
  return String.fromCharCode(...bytes);
}

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Returns null when `header`, a file's first bytes, is of no supported type. */
export function detectMediaType(header: Uint8Array): MediaType | null {
  const text = decodeLatin1(header.subarray(0, HEADER_BYTE_COUNT));
  return SIGNATURES.find(([pattern]) => pattern.test(text))?.[1] ?? null;
}

export function isVideoType(type: MediaType | null): type is VideoType {
  return VIDEO_TYPES.some(videoType => videoType === type);
}

/** Returns null unless `header` starts with a PNG signature and IHDR chunk. */
export function getPngSize(header: Uint8Array): Size | null {
  if (
    header.length < 24 ||
    detectMediaType(header) !== 'png' ||
    decodeLatin1(header.subarray(12, 16)) !== 'IHDR'
  ) {
    return null;
  }
  const view = createDataView(header);
  return { width: view.getUint32(16), height: view.getUint32(20) };
}
