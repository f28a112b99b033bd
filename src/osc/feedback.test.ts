import { launchRemote } from '../../test/osc/launch-remote';
import { packMessage } from '../../test/osc/packets';
import { createMarkers } from '../../test/osc/setups';

it('goes to the configured host and port, not to the sender', async () => {
  const remote = await launchRemote({
    settings: { feedbackHost: '192.168.1.77', feedbackPort: 53000 },
  });

  await remote.receive(packMessage('/screen/off'));

  expect(remote.services.oscTransport.sentMessages).toMatchObject([
    { host: '192.168.1.77', port: 53000 },
    { host: '192.168.1.77', port: 53000 },
  ]);
});

it.each([{ feedbackEnabled: false }, { feedbackHost: '' }])(
  'is not sent with %j',
  async settings => {
    const remote = await launchRemote({ settings });

    await remote.receive(packMessage('/screen/off'));

    expect(remote.listFeedback()).toEqual([]);
  },
);

it('answers a 13th marker with markers_full', async () => {
  const remote = await launchRemote({ setup: { markers: createMarkers(12) } });

  await remote.receive(packMessage('/marker/add'));

  expect(remote.listFeedback()).toEqual([['/screen/error', 'markers_full']]);
});

it.each(['/video/play', '/video/pause', '/video/toggle', '/video/rewind'])(
  'answers %s without a video with no_video',
  async address => {
    const remote = await launchRemote();

    await remote.receive(packMessage(address));

    expect(remote.listFeedback()).toEqual([['/screen/error', 'no_video']]);
    expect(remote.getLog()).toMatchObject([{ result: 'badArgs' }]);
  },
);

it('answers a flood with few messages that end on the final state', async () => {
  const remote = await launchRemote();

  await remote.receive(
    ...Array.from({ length: 256 }, (_, red) =>
      packMessage('/color', 'iii', red, 0, 0),
    ),
  );
  await jest.advanceTimersByTimeAsync(100);

  expect(remote.listFeedback()).toHaveLength(42);
  expect(remote.listFeedback().at(-1)).toEqual(['/color/state', 255, 0, 0]);
});
