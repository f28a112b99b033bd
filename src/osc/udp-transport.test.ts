import { waitFor } from '@testing-library/react-native';

import {
  LOOPBACK_HOST,
  openLoopbackUdpSocket,
} from '../../test/osc/loopback-udp-socket';
import { packMessage } from '../../test/osc/packets';
import {
  findFreeUdpPort,
  openUdpController,
  type UdpController,
} from '../../test/osc/udp-controller';
import { createUdpOscTransport } from './udp-transport';

const transport = createUdpOscTransport(openLoopbackUdpSocket);
const onMessage = jest.fn();
const onError = jest.fn();
let controller: UdpController;
let listenPort: number;

beforeEach(async () => {
  jest.clearAllMocks();
  controller = await openUdpController();
  listenPort = await findFreeUdpPort();
});

afterEach(() => Promise.all([transport.close(), controller.close()]));

it('delivers a datagram as a message with its sender', async () => {
  await transport.listen(listenPort, onMessage, onError);

  controller.send(packMessage('/brightness', 'i', 50), listenPort);

  await waitFor(() =>
    expect(onMessage).toHaveBeenCalledWith(
      { address: '/brightness', args: [50], typeTags: 'i' },
      '127.0.0.1',
    ),
  );
});

it('sends a message as one datagram', async () => {
  await transport.listen(listenPort, onMessage, onError);

  transport.send(LOOPBACK_HOST, controller.port, '/screen/state', [0]);

  await waitFor(() =>
    expect(controller.receivedPackets).toEqual([
      packMessage('/screen/state', 'i', 0),
    ]),
  );
});

it('keeps listening, without an error, after a send to a closed port', async () => {
  await transport.listen(listenPort, onMessage, onError);

  transport.send(LOOPBACK_HOST, await findFreeUdpPort(), '/ack', ['/a']);
  controller.send(packMessage('/screen/off'), listenPort);

  await waitFor(() => expect(onMessage).toHaveBeenCalledTimes(1));
  expect(onError).not.toHaveBeenCalled();
});

it('rejects when the port is taken', async () => {
  await expect(
    transport.listen(controller.port, onMessage, onError),
  ).rejects.toMatchObject({ code: 'EADDRINUSE' });
});

it('frees the port on close', async () => {
  await transport.listen(listenPort, onMessage, onError);

  await transport.close();

  await expect(
    transport.listen(listenPort, onMessage, onError),
  ).resolves.toBeUndefined();
});

it('closes the send socket when the listen port cannot be bound', async () => {
  const sendSocket = { send: jest.fn(), close: jest.fn() };
  const openSocket = jest
    .fn()
    .mockResolvedValueOnce(sendSocket)
    .mockRejectedValueOnce(new Error('UDP port 8000 cannot be bound'));

  await createUdpOscTransport(openSocket)
    .listen(8000, onMessage, onError)
    .catch(() => {});

  expect(sendSocket.close).toHaveBeenCalledTimes(1);
});
