import { Buffer } from 'node:buffer';

import { DEFAULT_SETUP } from '@/setup/defaults';

import { launchRemote } from '../../test/osc/launch-remote';
import { packBundle, packMessage, packString } from '../../test/osc/packets';

describe('a command without parameters', () => {
  it.each([
    ['no argument', packMessage('/screen/toggle')],
    ['no type tag string', packString('/screen/toggle')],
    ['an int', packMessage('/screen/toggle', 'i', 127)],
    ['a float', packMessage('/screen/toggle', 'f', 1)],
    ['T', packMessage('/screen/toggle', 'T')],
    ['another case', packMessage('/Screen/TOGGLE')],
    ['a trailing slash', packMessage('/screen/toggle/')],
  ])('runs once when sent with %s', async (_, packet) => {
    const remote = await launchRemote();

    await remote.receive(packet);

    expect(remote.listFeedback()).toEqual([
      ['/ack', '/screen/toggle'],
      ['/screen/state', 0],
    ]);
  });

  it.each([
    ['0', packMessage('/screen/toggle', 'i', 0)],
    ['0.0', packMessage('/screen/toggle', 'f', 0)],
    ['F', packMessage('/screen/toggle', 'F')],
    ['0 to /marker/add', packMessage('/marker/add', 'f', 0)],
  ])('only logs a button release sent as %s', async (_, packet) => {
    const remote = await launchRemote();

    await remote.receive(packet);

    expect(remote.getLog()).toMatchObject([{ result: 'ok' }]);
    expect(remote.getSetup()).toEqual(DEFAULT_SETUP);
    expect(remote.listFeedback()).toEqual([]);
  });
});

describe('a command with parameters', () => {
  it.each([
    ['/color', 'iii', [1, 0, 0], { r: 1, g: 0, b: 0 }],
    ['/color', 'fff', [10.4, 20.5, 255], { r: 10, g: 21, b: 255 }],
    ['/color', 'fff', [0, 0, 0], { r: 0, g: 0, b: 0 }],
    ['/color', 'sss', ['0', ' 71 ', '186.6'], { r: 0, g: 71, b: 187 }],
    ['/color', 'iiii', [1, 2, 3, 999], { r: 1, g: 2, b: 3 }],
    ['/color/normalized', 'iff', [0, 0.5, 1], { r: 0, g: 128, b: 255 }],
  ])('sets the color from %s %s %j', async (address, tags, args, expected) => {
    const remote = await launchRemote();

    await remote.receive(packMessage(address, tags, ...args));

    expect(remote.getSetup().bgColor).toEqual(expected);
  });

  it.each([
    [0, 0],
    [49.6, 50],
  ])('takes /brightness %d as %d', async (value, expectedBrightness) => {
    const remote = await launchRemote();

    await remote.receive(packMessage('/brightness', 'f', value));

    expect(remote.getSetup().brightness).toBe(expectedBrightness);
  });

  it.each([
    ['', [], { x: 0.5, y: 0.5 }],
    ['f', [1], { x: 0.5, y: 0.5 }],
    ['ff', [0.2, 1], { x: 0.2, y: 1 }],
    ['ii', [0, 0], { x: 0, y: 0 }],
  ])('adds a marker from "%s" %j at %j', async (tags, args, expected) => {
    const remote = await launchRemote();

    await remote.receive(packMessage('/marker/add', tags, ...args));

    expect(remote.getSetup().markers).toMatchObject([expected]);
  });
});

describe('a bad message', () => {
  it.each([
    ['/color', 'fff', [0, 0.69, 0.25], 'normalizedColor'],
    ['/color', 'fff', [1, 0, 0], 'normalizedColor'],
    ['/color', 'iif', [0, 1, 0.5], 'normalizedColor'],
    ['/color', 'sss', ['0', '0.5', '1'], 'normalizedColor'],
    ['/color', 'ii', [0, 177], 'tooFewArguments'],
    ['/color', 'i', [0], 'tooFewArguments'],
    ['/color', 'iii', [0, 256, 0], 'outOfRange'],
    ['/color', 'iii', [-1, 9, 9], 'outOfRange'],
    ['/color', 'fff', [9, Infinity, 9], 'outOfRange'],
    ['/color', 'fff', [9, NaN, 9], 'notANumber'],
    ['/color', 'sss', ['9', '', '0x10'], 'notANumber'],
    ['/color', 'iiiii', [9, 9, 9, 9, 9], 'unexpectedArguments'],
    ['/color', 'iii', [9, 9], 'malformed'],
    ['/color', 'r', [0], 'unsupportedType'],
    ['/color/normalized', 'iii', [0, 177, 64], 'outOfRange'],
    ['/brightness', '', [], 'tooFewArguments'],
    ['/brightness', 'i', [101], 'outOfRange'],
    ['/marker/add', 'ff', [0.5, 1.1], 'outOfRange'],
    ['/screen/off', 's', ['now'], 'unexpectedArguments'],
    ['/screen/off', 'f', [NaN], 'unexpectedArguments'],
  ])('%s "%s" %j is only logged, as %s', async (address, tags, args, code) => {
    const remote = await launchRemote();

    await remote.receive(packMessage(address, tags, ...args));

    expect(remote.getLog()).toMatchObject([
      { result: 'badArgs', reason: { code } },
    ]);
    expect(remote.getSetup()).toEqual(DEFAULT_SETUP);
    expect(remote.listFeedback()).toEqual([]);
  });

  it.each([
    '/fader/1',
    '/screen/*',
    '/screen/{on,off}',
    '/ack',
    '/screen/state',
    '/screen/error',
  ])('to %s is logged as unknown and never answered', async address => {
    const remote = await launchRemote();

    await remote.receive(packMessage(address));

    expect(remote.getLog()).toMatchObject([{ address, result: 'unknown' }]);
    expect(remote.listFeedback()).toEqual([]);
  });
});

it('runs a nested bundle in order, past a bad message', async () => {
  const remote = await launchRemote();

  await remote.receive(
    packBundle(
      packMessage('/marker/add', 'ff', 0.1, 0.1),
      packBundle(Buffer.from('junk'), packMessage('/marker/add', 'ff', 0.2, 0)),
      packMessage('/marker/add', 'ff', 0.3, 0.3),
    ),
  );

  expect(remote.getSetup().markers.map(({ x }) => x)).toEqual([0.1, 0.2, 0.3]);
});

describe('with only the controller accepted', () => {
  it('runs a command from the controller', async () => {
    const remote = await launchRemote({
      settings: { isSenderRestricted: true },
    });

    await remote.receive(packMessage('/screen/off'));

    expect(remote.getSetup().blackout).toBe(true);
  });

  it.each(['192.168.1.99', ''])(
    'ignores the command when the controller address is "%s"',
    async feedbackHost => {
      const remote = await launchRemote({
        settings: { isSenderRestricted: true, feedbackHost },
      });

      await remote.receive(packMessage('/screen/off'));

      expect(remote.getSetup().blackout).toBe(false);
    },
  );
});
