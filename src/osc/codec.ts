import OSC from 'osc-js';

import type { OscArgument, OscMessage } from '@/services/osc-transport';

const WORD_BYTE_COUNT = 4;
const BUNDLE_TAG = new TextEncoder().encode('#bundle\0');
/** The bundle tag and a time tag. */
const BUNDLE_HEADER_BYTE_COUNT = 16;
const MAX_BUNDLE_DEPTH = 32;
const TYPE_TAG_PREFIX = ','.charCodeAt(0);
const SUPPORTED_TYPE_TAGS = /^,[ihtfdsTFNI]*$/;
const FLOAT32_DIGIT_COUNT = 7;

function describeUndecodablePacket(bytes: Uint8Array): OscMessage {
  const [address = '', typeTags = ''] = new TextDecoder()
    .decode(bytes)
    .split(/\0+/, 2);
  const hasUnsupportedType =
    typeTags.startsWith(',') && !SUPPORTED_TYPE_TAGS.test(typeTags);
  return {
    address: address.startsWith('/') ? address : '',
    args: [],
    typeTags: '',
    decodeError: hasUnsupportedType ? 'unsupportedType' : 'malformed',
  };
}

function convertArgument(value: unknown, typeTag: string): OscArgument {
  switch (typeTag) {
    case 's':
      return String(value);
    case 'I':
      return 1;
    case 'f':
      // Restores the decimal that was sent: 0.4, not 0.4000000059604645.
      return Number(Number(value).toPrecision(FLOAT32_DIGIT_COUNT));
    default:
      return Number(value);
  }
}

/** Throws unless `bytes` holds a complete message of supported types. */
function unpackMessage(bytes: Uint8Array): OscMessage {
  // osc-js ends a string at the end of its buffer. With a spare zero word, a
  // truncated string ends past `bytes.length` instead and can be detected.
  const buffer = new Uint8Array(bytes.length + WORD_BYTE_COUNT);
  buffer.set(bytes);

  const typeTagOffset =
    (Math.floor(buffer.indexOf(0) / WORD_BYTE_COUNT) + 1) * WORD_BYTE_COUNT;
  let maxEndOffset = bytes.length;
  if (typeTagOffset === bytes.length) {
    // Older senders omit the type tag string, which osc-js requires.
    buffer[typeTagOffset] = TYPE_TAG_PREFIX;
    maxEndOffset = buffer.length;
  }

  const message = new OSC.Message('/');
  const endOffset = message.unpack(new DataView(buffer.buffer));
  if (endOffset > maxEndOffset || !SUPPORTED_TYPE_TAGS.test(message.types)) {
    throw new Error('message is truncated or has an unsupported type tag');
  }

  const typeTags = message.types.slice(1).replaceAll('N', '');
  const args = message.args
    .filter(value => value !== null)
    .map((value, index) => convertArgument(value, typeTags.charAt(index)));
  return { address: message.address, args, typeTags };
}

function isBundle(bytes: Uint8Array): boolean {
  return (
    bytes.length >= BUNDLE_HEADER_BYTE_COUNT &&
    BUNDLE_TAG.every((byte, index) => bytes[index] === byte)
  );
}

/**
 * osc-js ignores element sizes, so it would lose a whole bundle to one bad
 * message. An invalid size makes the remaining bytes one empty element.
 */
function splitBundle(bytes: Uint8Array): Uint8Array[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const elements: Uint8Array[] = [];
  let offset = BUNDLE_HEADER_BYTE_COUNT;
  while (offset < bytes.length) {
    const start = offset + WORD_BYTE_COUNT;
    const byteCount = start <= bytes.length ? view.getUint32(offset) : 0;
    if (byteCount === 0 || start + byteCount > bytes.length) {
      return [...elements, new Uint8Array()];
    }
    offset = start + byteCount;
    elements.push(bytes.subarray(start, offset));
  }
  return elements;
}

/** Returns the packet's messages in order, ignoring time tags. Never throws. */
export function decodePacket(bytes: Uint8Array, depth = 0): OscMessage[] {
  if (isBundle(bytes) && depth < MAX_BUNDLE_DEPTH) {
    return splitBundle(bytes).flatMap(element =>
      decodePacket(element, depth + 1),
    );
  }
  try {
    return [unpackMessage(bytes)];
  } catch {
    return [describeUndecodablePacket(bytes)];
  }
}

/** osc-js writes one byte for each UTF-16 code unit, so it is given UTF-8. */
function convertToByteString(text: string): string {
  return String.fromCharCode(...new TextEncoder().encode(text));
}

/** Whole numbers are encoded as int32 and other numbers as float32. */
export function encodeMessage(
  address: string,
  args: OscArgument[],
): Uint8Array {
  const values = args.map(value =>
    typeof value === 'string' ? convertToByteString(value) : value,
  );
  return new OSC.Message(address, ...values).pack();
}
