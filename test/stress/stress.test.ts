/** STRESS_COMMAND_COUNT=10000 runs the long version, and STRESS_SEED another sequence. */
import fc from 'fast-check';

import { listReferencedPaths } from '@/commands/cleanup';
import { setupSchema } from '@/setup/schema';

import { createFakeServices } from '../fakes/fake-services';
import { FAULT_MODES, FaultInjector } from '../fakes/fault-injector';
import { launchApp } from '../support/launch-app';
import { waitUntilStored } from '../support/presets';
import { actionNameArbitrary, ACTIONS } from './actions';

const COMMAND_COUNT = Number(process.env.STRESS_COMMAND_COUNT ?? 400);
const SEED = Number(process.env.STRESS_SEED ?? 1);
const TIMEOUT_MS = 60_000 + 100 * COMMAND_COUNT;

/** What happens between two launches. */
const runArbitrary = fc.record({
  steps: fc.array(
    fc.record({
      name: actionNameArbitrary,
      seed: fc.nat(),
      overlapsNext: fc.boolean(),
    }),
    { minLength: 20, maxLength: 20 },
  ),
  fault: fc.option(
    fc.record({
      mode: fc.constantFrom(...FAULT_MODES),
      operationIndex: fc.nat(250),
    }),
    { freq: 3 },
  ),
});

async function playRun(disk, { steps, fault }) {
  const injector = new FaultInjector();
  if (fault) {
    injector.scheduleFault(fault.mode, fault.operationIndex);
  }
  const services = {
    ...createFakeServices(disk),
    fileStorage: injector.wrapFileStorage(disk.fileStorage),
    keyValueStorage: injector.wrapKeyValueStorage(disk.keyValueStorage),
  };
  const { app, forceQuit } = await launchApp({ services });
  const results = [];
  for (const { name, seed, overlapsNext } of steps) {
    results.push(ACTIONS[name]({ app, services, seed }));
    if (!overlapsNext) {
      await Promise.all(results);
    }
    setupSchema.parse(app.stores.setup.getState());
  }
  await Promise.all(results);
  // The queues drain, but settings that are still debounced are lost.
  await app.takeQueue.run(() => {});
  await app.fileQueue.run(() => {});
  forceQuit();
}

async function inspectDisk(disk) {
  const { app, forceQuit } = await launchApp({
    services: createFakeServices(disk),
  });
  await waitUntilStored(app);
  const referencedPaths = listReferencedPaths(app);
  const storedPaths = [...disk.fileStorage.files.keys()].filter(
    path => !path.startsWith('takes/'),
  );
  forceQuit();
  return {
    unreadableStores: app.persistence.unreadableNames,
    missingPaths: referencedPaths.filter(path => !storedPaths.includes(path)),
    orphanedPaths: storedPaths.filter(path => !referencedPaths.includes(path)),
  };
}

test(
  `${COMMAND_COUNT} random commands, with failures and relaunches, leave a valid setup and exactly its files`,
  async () => {
    const disk = createFakeServices();
    const runs = fc.sample(runArbitrary, {
      seed: SEED,
      numRuns: COMMAND_COUNT / 20,
      unbiased: true,
    });

    for (const [runIndex, run] of runs.entries()) {
      await playRun(disk, run);

      expect({ runIndex, ...(await inspectDisk(disk)) }).toEqual({
        runIndex,
        unreadableStores: [],
        missingPaths: [],
        orphanedPaths: [],
      });
    }
  },
  TIMEOUT_MS,
);
