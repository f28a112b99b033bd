import { packMessage } from '../../test/osc/packets';
import { openUdpController } from '../../test/osc/udp-controller';
import { defineState } from '../support/define-state';
import { launchListening } from '../support/remote';

const FEEDBACK_SETTINGS = { feedbackEnabled: true, feedbackHost: '127.0.0.1' };

defineState('remote-off', async preview => {
  await preview.launch({});
  await preview.openTab('remote');
});

defineState('remote-listening', async preview => {
  await launchListening(preview, FEEDBACK_SETTINGS);
});

defineState('remote-traffic', async preview => {
  const listenPort = await launchListening(preview);
  const controller = await openUdpController();
  for (const packet of [
    packMessage('/desk/page/1/label', 's', 'A very long label '.repeat(9)),
    new Uint8Array([1, 2, 3]),
    packMessage('/marker/add', 'ff', 0.5, 0.15),
    packMessage('/fader/1', 'f', 0.4),
    packMessage('/color', 'ii', 0, 177),
    packMessage('/screen/on'),
  ]) {
    controller.send(packet, listenPort);
  }
  await preview.page.getByText('/screen/on').waitFor();
  await preview.page.getByText('/desk/page').scrollIntoViewIfNeeded();
  await controller.close();
});

defineState('remote-port-taken', async preview => {
  const portOwner = await openUdpController();
  await preview.seedStore('osc', { listenPort: portOwner.port });
  await preview.launch({});
  await preview.openTab('remote');
  await preview.tap(preview.t('remote.enabled'));
  await preview.page.getByRole('alert').waitFor();
  await portOwner.close();
});

defineState('remote-invalid-field', async preview => {
  await preview.launch({});
  await preview.openTab('remote');
  await preview.submitField(preview.t('remote.listenPort'), '80');
  await preview.submitField(preview.t('remote.controllerAddress'), '192.168.1');
});

defineState('remote-missing-address', async preview => {
  await preview.launch({});
  await preview.openTab('remote');
  await preview.tap(preview.t('remote.feedback'));
});

defineState('remote-no-network', async preview => {
  await preview.page.addInitScript(() =>
    Object.defineProperty(navigator, 'onLine', { value: false }),
  );
  await launchListening(preview);
});
