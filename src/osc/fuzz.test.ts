import { Buffer } from 'node:buffer';

import fc from 'fast-check';

import { setupSchema } from '@/setup/schema';

import { launchRemote } from '../../test/osc/launch-remote';
import { packBundle, packMessage } from '../../test/osc/packets';
import { OSC_COMMANDS } from './address-table';

/** Set OSC_FUZZ_RUN_COUNT for a longer run. */
const RUN_COUNT = Number(process.env.OSC_FUZZ_RUN_COUNT ?? 1000);
const TIMEOUT_MS = 60_000 + 10 * RUN_COUNT;

const argumentArbitrary = fc.oneof(
  fc.tuple(fc.constantFrom('i', 'h'), fc.integer({ min: -2, max: 258 })),
  fc.tuple(fc.constantFrom('f', 'd'), fc.double({ min: 0, max: 1 })),
  fc.tuple(fc.constantFrom('f', 'd'), fc.double()),
  fc.tuple(fc.constantFrom('b', 'r', 't'), fc.integer()),
  fc.tuple(fc.constantFrom('T', 'F', 'N', 'I')),
  fc.tuple(fc.constant('s'), fc.string({ unit: 'binary' })),
  fc.tuple(fc.constant('s'), fc.double().map(String)),
);

const messageArbitrary = fc
  .tuple(
    fc.constantFrom(...OSC_COMMANDS.map(command => command.address)),
    fc.array(argumentArbitrary, { maxLength: 4 }),
  )
  .map(([address, args]) =>
    packMessage(
      address,
      args.map(([typeTag]) => typeTag).join(''),
      ...args.flatMap(([, ...values]) => values),
    ),
  );

const { packet: packetArbitrary } = fc.letrec<{ packet: Buffer }>(tie => ({
  packet: fc.oneof(
    { maxDepth: 3 },
    messageArbitrary,
    fc.array(tie('packet')).map(elements => packBundle(...elements)),
    fc.tuple(tie('packet'), fc.nat(64)).map(truncatePacket),
    fc.tuple(tie('packet'), fc.nat(), fc.nat(255)).map(replaceByte),
    fc.uint8Array({ maxLength: 64 }).map(bytes => Buffer.from(bytes)),
  ),
}));

function truncatePacket([packet, byteCount]: [Buffer, number]) {
  return packet.subarray(0, byteCount);
}

function replaceByte([packet, index, byte]: [Buffer, number, number]) {
  const copy = Buffer.from(packet);
  copy[index % copy.length] = byte;
  return copy;
}

it(
  'throws for no byte string and always leaves a valid setup',
  async () => {
    const remote = await launchRemote();

    await fc.assert(
      fc.asyncProperty(packetArbitrary, async packet => {
        await remote.receive(packet);

        expect(setupSchema.safeParse(remote.getSetup()).error).toBeUndefined();
      }),
      { numRuns: RUN_COUNT },
    );
  },
  TIMEOUT_MS,
);
