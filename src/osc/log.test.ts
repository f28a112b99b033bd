import { launchRemote } from '../../test/osc/launch-remote';
import { packMessage } from '../../test/osc/packets';

it('records the time, address, arguments and result', async () => {
  const remote = await launchRemote();

  await remote.receive(packMessage('/color', 'ifs', 0, 177.5, '64'));

  expect(remote.getLog()).toEqual([
    {
      at: expect.stringMatching(/^\d{4}-\d\d-\d\dT[\d:.]+Z$/),
      address: '/color',
      args: [0, 177.5, '64'],
      result: 'ok',
    },
  ]);
});

it('keeps the last 20 messages, newest first', async () => {
  const remote = await launchRemote();

  await remote.receive(
    ...Array.from({ length: 25 }, (_, index) => packMessage(`/${index + 1}`)),
  );

  const addresses = remote.getLog().map(entry => entry.address);
  expect([addresses.length, addresses[0], addresses[19]]).toEqual([
    20,
    '/25',
    '/6',
  ]);
});

it('cuts long text to 60 characters', async () => {
  const remote = await launchRemote();

  await remote.receive(packMessage('/'.repeat(5000), 's', 'a'.repeat(5000)));

  expect(remote.getLog()).toMatchObject([
    { address: `${'/'.repeat(60)}…`, args: [`${'a'.repeat(60)}…`] },
  ]);
});

it('writes nothing to storage', async () => {
  const remote = await launchRemote();
  await remote.app.persistence.flush();
  remote.services.keyValueStorage.writeCount = 0;

  await remote.receive(packMessage('/fader/1'));
  await remote.app.persistence.flush();

  expect(remote.services.keyValueStorage.writeCount).toBe(0);
});
