/** An OSC 1.0 encoder that shares no code with osc-js, to test against. */
import { Buffer } from 'node:buffer';

type Value = number | string;

export function packString(text: string): Buffer {
  const bytes = Buffer.from(text);
  return Buffer.concat([bytes, Buffer.alloc(4 - (bytes.length % 4))]);
}

export function packInt(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeInt32BE(value);
  return bytes;
}

function packValue(value: Value, typeTag: string | undefined): Buffer {
  const bytes = Buffer.alloc(8);
  switch (typeTag) {
    case 's':
      return packString(String(value));
    case 'f':
      return bytes.subarray(0, bytes.writeFloatBE(Number(value)));
    case 'd':
      return bytes.subarray(0, bytes.writeDoubleBE(Number(value)));
    case 'h':
      return bytes.subarray(0, bytes.writeBigInt64BE(BigInt(value)));
    default:
      return packInt(Number(value));
  }
}

/** Takes its arguments as `oscsend` does: `T`, `F`, `N` and `I` have no value. */
export function packMessage(
  address: string,
  typeTags = '',
  ...values: Value[]
): Buffer {
  const valueTags = typeTags.replace(/[TFNI]/g, '');
  return Buffer.concat([
    packString(address),
    packString(`,${typeTags}`),
    ...values.map((value, index) => packValue(value, valueTags[index])),
  ]);
}

/** The time tag is in 2036, so a receiver that honored it would run nothing. */
export function packBundle(...elements: Uint8Array[]): Buffer {
  return Buffer.concat([
    packString('#bundle'),
    Buffer.alloc(8, 0xff),
    ...elements.flatMap(element => [packInt(element.length), element]),
  ]);
}
