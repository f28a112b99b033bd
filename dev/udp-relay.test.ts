import { waitFor } from '@testing-library/react-native';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { WebSocket } from 'ws';

import {
  findFreeUdpPort,
  openUdpController,
  type UdpController,
} from '../test/osc/udp-controller';
import { startUdpRelay, type UdpRelay } from './udp-relay';

let previewPort: number;
let relay: UdpRelay;
let controller: UdpController;

async function findFreeTcpPort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

function connect(udpPort: number, origin = `http://localhost:${previewPort}`) {
  return new WebSocket(`ws://127.0.0.1:${previewPort + 1}/${udpPort}`, {
    origin,
  });
}

async function readMessage(client: WebSocket) {
  return String((await once(client, 'message'))[0]);
}

beforeEach(async () => {
  previewPort = (await findFreeTcpPort()) - 1;
  relay = await startUdpRelay(previewPort);
  controller = await openUdpController();
});

afterEach(() => Promise.all([relay.close(), controller.close()]));

it.each(['localhost', '127.0.0.1'])('accepts the preview at %s', async host => {
  const client = connect(0, `http://${host}:${previewPort}`);

  expect(await readMessage(client)).toBe('bound');
});

it.each(['http://localhost:1', 'https://example.test', ''])(
  'refuses the origin "%s"',
  async origin => {
    await expect(readMessage(connect(0, origin))).rejects.toMatchObject({
      message: 'Unexpected server response: 401',
    });
  },
);

it('forwards a datagram to the preview', async () => {
  const udpPort = await findFreeUdpPort();
  const client = connect(udpPort);
  await readMessage(client);

  controller.send(new Uint8Array([1, 2]), udpPort);

  expect(await readMessage(client)).toBe(
    '[{"bytes":[1,2],"host":"127.0.0.1"}]',
  );
});

it('sends only to a numeric loopback address', async () => {
  const client = connect(0);
  await readMessage(client);
  const { port } = controller;

  client.send(JSON.stringify({ bytes: [1], host: 'localhost', port }));
  client.send(JSON.stringify({ bytes: [2], host: '127.0.0.1', port }));

  await waitFor(() =>
    expect(controller.receivedPackets.map(packet => packet[0])).toEqual([2]),
  );
});

it('closes the connection when the UDP port is taken', async () => {
  const client = connect(controller.port);
  const onMessage = jest.fn();

  await once(client.on('message', onMessage), 'close');

  expect(onMessage).not.toHaveBeenCalled();
});

it('frees the UDP port when the preview disconnects', async () => {
  const udpPort = await findFreeUdpPort();
  const client = connect(udpPort);
  await readMessage(client);

  client.close();
  await once(client, 'close');

  expect(await readMessage(connect(udpPort))).toBe('bound');
});
