import { findFreeUdpPort, openUdpController } from '../test/osc/udp-controller';
import { packMessage } from '../test/osc/packets';
import { TWELVE_MARKERS } from '../test/support/marker-fixtures';
import { expect, test } from './support/test';

const CENTER = { x: 150, y: 430 };

test('a take on a locked Stage shows nothing but the layers', async ({
  preview,
  page,
}) => {
  const controller = await openUdpController();
  const listenPort = await findFreeUdpPort();
  const sendCommand = (address: string): void =>
    controller.send(packMessage(address, ''), listenPort);
  await preview.seedStore('osc', {
    enabled: true,
    listenPort,
    feedbackEnabled: true,
    feedbackHost: '127.0.0.1',
    feedbackPort: controller.port,
  });
  await preview.launch({
    markers: TWELVE_MARKERS,
    gesture: { threeFinger: true, longPress: true, multiTapCount: 2 },
  });
  await preview.openTab('remote');
  await page.getByText('Listening for OSC').waitFor();
  sendCommand('/screen/lock');
  await expect(page.getByTestId('menu')).toHaveCount(0);
  const screenBefore = await page.screenshot();
  const changes = await page.evaluateHandle(() => {
    const descriptions: string[] = [];
    new MutationObserver(records =>
      descriptions.push(
        ...records.map(({ type, target }) => `${type} ${target.textContent}`),
      ),
    ).observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    return descriptions;
  });

  sendCommand('/take/start');
  await preview.hold([CENTER], 30);
  await preview.hold([CENTER], 30);
  await preview.hold([CENTER], 1200);
  await preview.drag([CENTER], [{ x: 150, y: 100 }]);
  await preview.hold(
    [120, 195, 270].map(x => ({ x, y: 400 })),
    100,
  );
  await page.keyboard.down('Shift');
  await page.mouse.click(CENTER.x, CENTER.y);
  sendCommand('/marker/add');
  await expect
    .poll(() => controller.receivedPackets)
    .toContainEqual(packMessage('/screen/error', 's', 'markers_full'));
  sendCommand('/take/stop');
  await preview.waitUntilSettled();
  await controller.close();

  expect(await changes.jsonValue()).toEqual([]);
  expect(await page.screenshot()).toEqual(screenBefore);
});
