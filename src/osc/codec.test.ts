import { Buffer } from 'node:buffer';

import {
  packBundle,
  packInt,
  packMessage,
  packString,
} from '../../test/osc/packets';
import { decodePacket, encodeMessage } from './codec';

const SCREEN_OFF = packMessage('/screen/off');
const SCREEN_ON = packMessage('/screen/on');

function decodeAddresses(packet: Uint8Array) {
  return decodePacket(packet).map(
    message => message.decodeError ?? message.address,
  );
}

function nestInBundles(packet: Uint8Array, depth: number): Uint8Array {
  return depth === 0 ? packet : nestInBundles(packBundle(packet), depth - 1);
}

describe('decodePacket', () => {
  it('decodes a packet captured from liblo', () => {
    const packet = Buffer.from(
      '2f636f6c6f7200002c696673000000000000000c3ecccccd4bc3bc6368650000',
      'hex',
    );

    expect(decodePacket(packet)).toEqual([
      { address: '/color', args: [12, 0.4, 'Küche'], typeTags: 'ifs' },
    ]);
  });

  it('decodes a message that has no type tag string', () => {
    expect(decodePacket(packString('/screen/off'))).toEqual([
      { address: '/screen/off', args: [], typeTags: '' },
    ]);
  });

  it('decodes 64-bit numbers as plain numbers', () => {
    const [message] = decodePacket(packMessage('/a', 'hd', 255, 0.25));

    expect(message.args).toEqual([255, 0.25]);
  });

  it('decodes true, false and impulse as numbers and omits nil', () => {
    expect(decodePacket(packMessage('/a', 'TNFI'))).toEqual([
      { address: '/a', args: [1, 0, 1], typeTags: 'TFI' },
    ]);
  });

  it('decodes a datagram that is a view into a larger buffer', () => {
    const pool = Buffer.concat([Buffer.alloc(7, 1), packBundle(SCREEN_OFF)]);

    expect(decodeAddresses(pool.subarray(7))).toEqual(['/screen/off']);
  });

  it.each([
    ['an empty datagram', Buffer.alloc(0)],
    ['an address without a slash', packMessage('screen/off')],
    ['an unterminated address', Buffer.from('/menu/opened')],
    ['a missing number', packMessage('/color', 'iii', 1, 2)],
    ['a missing string', packMessage('/preset/load', 's')],
    ['a truncated string', packMessage('/a', 's', 'Night car').subarray(0, -4)],
    ['type tags without a comma', Buffer.from('/a\0\0i\0\0\0\0\0\0\x01')],
  ])('reports %s as malformed', (_, packet) => {
    expect(decodeAddresses(packet)).toEqual(['malformed']);
  });

  it.each(['b', 'c', 'm', 'r', 'S', '[i]'])(
    'reports type tag %s as unsupported and keeps the address',
    typeTags => {
      expect(decodePacket(packMessage('/color', typeTags, 0))).toMatchObject([
        { address: '/color', decodeError: 'unsupportedType' },
      ]);
    },
  );

  it('flattens nested bundles in order', () => {
    const packet = packBundle(
      SCREEN_OFF,
      packBundle(packMessage('/menu/open')),
      SCREEN_ON,
    );

    expect(decodeAddresses(packet)).toEqual([
      '/screen/off',
      '/menu/open',
      '/screen/on',
    ]);
  });

  it('continues after a bad message in a bundle', () => {
    const packet = packBundle(packMessage('/color', 'iii', 1), SCREEN_ON);

    expect(decodeAddresses(packet)).toEqual(['malformed', '/screen/on']);
  });

  it.each([-4, 0, 4096])(
    'keeps the messages before a bundle element of size %d',
    byteCount => {
      const packet = Buffer.concat([
        packBundle(SCREEN_OFF),
        packInt(byteCount),
        SCREEN_ON,
      ]);

      expect(decodeAddresses(packet)).toEqual(['/screen/off', 'malformed']);
    },
  );

  it.each([
    [32, '/screen/on'],
    [33, 'malformed'],
  ])('decodes a message in %d nested bundles as %s', (depth, expected) => {
    expect(decodeAddresses(nestInBundles(SCREEN_ON, depth))).toEqual([
      expected,
    ]);
  });
});

describe('encodeMessage', () => {
  it('encodes whole numbers as int32', () => {
    expect(Buffer.from(encodeMessage('/color/state', [0, 177, 64]))).toEqual(
      packMessage('/color/state', 'iii', 0, 177, 64),
    );
  });

  it('encodes text as UTF-8', () => {
    expect(Buffer.from(encodeMessage('/preset/state', ['夜 🎬']))).toEqual(
      packMessage('/preset/state', 's', '夜 🎬'),
    );
  });
});
