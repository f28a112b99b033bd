import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Setup } from '@/setup/schema';

import { SAMPLE_SETUP } from '../../test/fixtures/presets';
import { launchRemote } from '../../test/osc/launch-remote';
import { packMessage } from '../../test/osc/packets';
import { launchApp } from '../../test/support/launch-app';
import { OSC_COMMANDS } from './address-table';
import { STATE_READERS } from './feedback';

/** The sample has two markers and a video that is paused at 400 ms. */
async function runCommands(addresses: string[], changes?: Partial<Setup>) {
  const remote = await launchRemote({ setup: { ...SAMPLE_SETUP, ...changes } });
  await remote.receive(...addresses.map(address => packMessage(address)));
  return remote;
}

it.each([
  ['/screen/off', [], ['/screen/state', 0]],
  ['/screen/on', ['/screen/off'], ['/screen/state', 1]],
  ['/screen/toggle', ['/screen/off'], ['/screen/state', 1]],
  ['/screen/lock', [], ['/lock/state', 1]],
  ['/screen/unlock', ['/screen/lock'], ['/lock/state', 0]],
  ['/marker/add', [], ['/marker/state', 3]],
  ['/marker/clear', [], ['/marker/state', 0]],
  ['/marker/hide', [], ['/marker/visible/state', 0]],
  ['/marker/show', ['/marker/hide'], ['/marker/visible/state', 1]],
  ['/video/play', [], ['/video/state', 1]],
  ['/video/pause', ['/video/play'], ['/video/state', 0]],
  ['/video/toggle', [], ['/video/state', 1]],
  ['/video/rewind', ['/video/play'], ['/video/state', 1]],
  ['/take/start', [], ['/take/state', 1]],
  ['/take/stop', ['/take/start'], ['/take/state', 0]],
  ['/take/reset', ['/video/play'], ['/video/state', 0]],
  ['/menu/open', [], ['/menu/state', 1]],
  ['/menu/close', ['/menu/open'], ['/menu/state', 0]],
])('answers %s after %j with %j', async (address, earlierAddresses, state) => {
  const remote = await runCommands([...earlierAddresses, address]);

  expect(remote.listFeedback().slice(-2)).toEqual([['/ack', address], state]);
});

it.each([
  ['/color', 'iii', [1, 2, 3], ['/color/state', 1, 2, 3]],
  ['/color/normalized', 'fff', [0, 1, 0], ['/color/state', 0, 255, 0]],
  ['/brightness', 'i', [40], ['/brightness/state', 40]],
])('answers %s %s %j with %j', async (address, typeTags, args, state) => {
  const remote = await launchRemote();

  await remote.receive(packMessage(address, typeTags, ...args));

  expect(remote.listFeedback()).toEqual([['/ack', address], state]);
});

it('starts the player on /video/play', async () => {
  const { services } = await runCommands(['/video/play']);

  expect(services.videoPlayer.isPlaying).toBe(true);
});

it.each(['/video/rewind', '/take/reset'])(
  'returns the player to 0 on %s',
  async address => {
    const { services } = await runCommands([address]);

    expect(services.videoPlayer.positionMs).toBe(0);
  },
);

it('clears the typed text on /take/reset', async () => {
  const typedText = { ...SAMPLE_SETUP.typedText, content: 'On my way' };

  const remote = await runCommands(['/take/reset'], { typedText });

  expect(remote.getSetup().typedText.content).toBe('');
});

it('keeps the markers on /marker/hide', async () => {
  const remote = await runCommands(['/marker/hide']);

  expect(remote.getSetup().markers).toHaveLength(2);
});

it('runs commands while the Stage is locked', async () => {
  const remote = await runCommands(['/screen/lock', '/screen/off']);

  expect(remote.getSetup().blackout).toBe(true);
});

it('unlocks on /menu/open', async () => {
  const { app } = await runCommands(['/screen/lock', '/menu/open']);

  expect(app.stores.ui.getState().isLocked).toBe(false);
});

describe('docs/osc.md', () => {
  /** The rows of every table that start with an address, without backticks. */
  const documentedRows = readFileSync(
    path.join(__dirname, '../../docs/osc.md'),
    'utf8',
  )
    .split('\n')
    .filter(line => /^\| `\/[^`]+` +\|/.test(line))
    .map(line =>
      line
        .replaceAll('`', '')
        .split('|')
        .slice(1, -1)
        .map(cell => cell.trim()),
    );

  it('lists every command with its description and state message', async () => {
    const { app } = await launchApp();

    expect(documentedRows.filter(row => row.length === 3)).toEqual(
      OSC_COMMANDS.map(({ address, parameters, descriptionKey, feedback }) => [
        `${address} ${parameters}`.trim(),
        app.i18n.t(descriptionKey),
        feedback,
      ]),
    );
  });

  it('lists every state message', () => {
    const stateRows = documentedRows.filter(row => row.length === 2);

    expect(stateRows.map(([address]) => address)).toEqual(
      Object.keys(STATE_READERS),
    );
  });
});
