import { packMessage } from '../test/osc/packets';
import {
  findFreeUdpPort,
  openUdpController,
  type UdpController,
} from '../test/osc/udp-controller';
import { launchListening } from './support/remote';
import { expect, test } from './support/test';

const STAGE_POINT = { x: 195, y: 120 };

let controller: UdpController;

test.beforeEach(async () => {
  controller = await openUdpController();
});

test.afterEach(() => controller.close());

test('goes black and answers when a controller sends /screen/off', async ({
  preview,
}) => {
  const listenPort = await findFreeUdpPort();
  await preview.launch({});
  await preview.openTab('remote');
  await preview.submitField('Listen port', String(listenPort));
  await preview.submitField('Controller address', '127.0.0.1');
  await preview.submitField('Feedback port', String(controller.port));
  await preview.tap('Send feedback');
  await preview.tap('Remote control');
  await expect(preview.page.getByText('Listening for OSC')).toBeVisible();
  await preview.closeMenu();

  controller.send(packMessage('/screen/off'), listenPort);

  await expect.poll(() => preview.listColors()).toEqual(['#000000']);
  await expect
    .poll(() => controller.receivedPackets)
    .toEqual([
      packMessage('/ack', 's', '/screen/off'),
      packMessage('/screen/state', 'i', 0),
    ]);
});

test('keeps running commands when the feedback port is closed', async ({
  preview,
}) => {
  const listenPort = await launchListening(preview, {
    feedbackEnabled: true,
    feedbackHost: '127.0.0.1',
    feedbackPort: await findFreeUdpPort(),
  });
  controller.send(packMessage('/brightness', 'i', 0), listenPort);
  await preview.expectPixel(STAGE_POINT, '#000000');

  controller.send(packMessage('/brightness', 'i', 100), listenPort);

  await preview.expectPixel(STAGE_POINT, '#00B140');
  await expect(preview.page.getByRole('alert')).toHaveCount(0);
});

test('turns the switch off when another program holds the port', async ({
  preview,
}) => {
  await launchListening(preview);

  await preview.submitField('Listen port', String(controller.port));

  await expect(preview.page.getByRole('alert')).toContainText(
    `Port ${controller.port} can’t be opened`,
  );
  await expect(
    preview.page.getByRole('switch', { name: 'Remote control' }),
  ).not.toBeChecked();
});

test('listens on the same port after a reload', async ({ preview }) => {
  await launchListening(preview);

  await preview.relaunch();
  await preview.openTab('remote');

  await expect(preview.page.getByText('Listening for OSC')).toBeVisible();
});

test('keeps the port and the feedback settings through a Reset', async ({
  preview,
}) => {
  const listenPort = await launchListening(preview, {
    feedbackEnabled: true,
    feedbackHost: '127.0.0.1',
    feedbackPort: controller.port,
  });
  await preview.openTab('settings');
  await preview.tap('Reset to defaults');
  await preview.tap('Reset');

  controller.send(packMessage('/screen/off', ''), listenPort);

  await expect
    .poll(() => controller.receivedPackets)
    .toContainEqual(packMessage('/screen/state', 'i', 0));
});
