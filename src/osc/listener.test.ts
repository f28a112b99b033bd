import fc from 'fast-check';

import { setRemoteEnabled, updateOscEndpoints } from '@/commands/remote';

import { launchRemote, waitForFrame } from '../../test/osc/launch-remote';
import { packMessage } from '../../test/osc/packets';
import { launchApp } from '../../test/support/launch-app';

it('does not listen on a fresh install', async () => {
  const { services } = await launchApp();

  expect(services.oscTransport.boundPorts).toEqual([]);
});

it('listens on port 8000 at launch when it was left on', async () => {
  const { services } = await launchRemote();

  expect(services.oscTransport.boundPorts).toEqual([8000]);
});

it('closes when switched off', async () => {
  const { app, services } = await launchRemote();

  setRemoteEnabled(app, false);
  await waitForFrame();

  expect(services.oscTransport.boundPorts).toEqual([]);
});

it('moves to a new port', async () => {
  const { app, services } = await launchRemote();

  updateOscEndpoints(app, { listenPort: 8001 });
  await waitForFrame();

  expect(services.oscTransport.boundPorts).toEqual([8001]);
});

it('keeps its socket when a feedback setting changes', async () => {
  const { app, services } = await launchRemote();
  const close = jest.spyOn(services.oscTransport, 'close');

  updateOscEndpoints(app, { feedbackPort: 9001 });
  await waitForFrame();

  expect(close).not.toHaveBeenCalled();
});

it('closes in the background', async () => {
  const { services } = await launchRemote();

  services.lifecycle.setForeground(false);
  await waitForFrame();

  expect(services.oscTransport.boundPorts).toEqual([]);
});

it('reopens in the foreground', async () => {
  const remote = await launchRemote();
  remote.services.lifecycle.setForeground(false);
  await waitForFrame();

  remote.services.lifecycle.setForeground(true);
  await waitForFrame();
  await remote.receive(packMessage('/screen/off'));

  expect(remote.getSetup().blackout).toBe(true);
});

it('runs a received cue before the background stops its frames', async () => {
  const remote = await launchRemote();

  remote.services.oscTransport.receiveMessage('/screen/off');
  remote.services.lifecycle.setForeground(false);

  expect(remote.getSetup().blackout).toBe(true);
});

it('stays on when a taken port is replaced before its bind fails', async () => {
  const { app, services } = await launchRemote({
    settings: { enabled: false },
  });
  services.oscTransport.takenPorts.add(8000);

  setRemoteEnabled(app, true);
  updateOscEndpoints(app, { listenPort: 8001 });
  await waitForFrame();

  expect(services.oscTransport.boundPorts).toEqual([8001]);
});

it('ends with exactly the right socket after any rapid changes', async () => {
  const changeArbitrary = fc.record({
    enabled: fc.boolean(),
    listenPort: fc.constantFrom(8000, 8001),
    isInForeground: fc.boolean(),
    microtaskCount: fc.nat(8),
  });
  const { app, services } = await launchRemote();

  await fc.assert(
    fc.asyncProperty(
      fc.array(changeArbitrary, { minLength: 1 }),
      async changes => {
        for (const change of changes) {
          setRemoteEnabled(app, change.enabled);
          updateOscEndpoints(app, { listenPort: change.listenPort });
          services.lifecycle.setForeground(change.isInForeground);
          for (let count = 0; count < change.microtaskCount; count += 1) {
            await Promise.resolve();
          }
        }
        await waitForFrame();

        const { enabled, isInForeground, listenPort } = changes.at(-1)!;
        expect(services.oscTransport.boundPorts).toEqual(
          enabled && isInForeground ? [listenPort] : [],
        );
      },
    ),
  );
});
