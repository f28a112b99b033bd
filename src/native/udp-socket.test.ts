/** Runs react-native-udp's own JavaScript over a mock of its native module. */
import { DeviceEventEmitter, NativeModules } from 'react-native';

type Callback = (error?: unknown, result?: unknown) => void;

const nativeModule = {
  createSocket: jest.fn(),
  bind: jest.fn(),
  send: jest.fn(),
  close: jest.fn(),
};
const handlers = { onDatagram: jest.fn(), onError: jest.fn() };

function respondWith(error?: unknown, result?: unknown) {
  return (...args: unknown[]) => {
    setTimeout(args.at(-1) as Callback, 0, error, result);
  };
}

async function openSocket() {
  // The library reads its native module on import.
  NativeModules.UdpSockets = nativeModule;
  const { openUdpSocket } = await import('./udp-socket');
  return openUdpSocket(8000, handlers);
}

beforeEach(() => {
  jest.clearAllMocks();
  // The library logs each bind and close in development.
  jest.spyOn(console, 'log').mockImplementation(() => {});
  nativeModule.bind.mockImplementation(
    respondWith(null, { address: '0.0.0.0', port: 8000 }),
  );
  nativeModule.close.mockImplementation(respondWith());
});

it('delivers the bytes and the sender of a datagram', async () => {
  await openSocket();
  const [socketId] = nativeModule.createSocket.mock.calls[0];

  DeviceEventEmitter.emit(`udp-${socketId}-data`, {
    data: 'AQID',
    address: '192.168.1.10',
  });

  const [bytes, senderHost] = handlers.onDatagram.mock.calls[0];
  expect([[...bytes], senderHost]).toEqual([[1, 2, 3], '192.168.1.10']);
});

it('sends every byte to the target', async () => {
  const socket = await openSocket();

  socket.send(new Uint8Array([1, 2, 3]), '192.168.1.10', 9000);

  expect(nativeModule.send.mock.calls[0].slice(1, 4)).toEqual([
    'AQID',
    9000,
    '192.168.1.10',
  ]);
});

it('reports no error for a failed send', async () => {
  nativeModule.send.mockImplementationOnce((...args) =>
    args.at(-1)({ key: 'sendError', message: 'ENETUNREACH' }),
  );
  const socket = await openSocket();

  socket.send(new Uint8Array([1]), '192.168.1.10', 9000);

  expect(handlers.onError).not.toHaveBeenCalled();
});

it.each([
  ['iOS', 'Error in bind() function'],
  ['Android', { key: 'socketAlreadyBoundError', message: 'EADDRINUSE' }],
])('rejects and releases the socket on an %s bind error', async (_, error) => {
  nativeModule.bind.mockImplementation(respondWith(error));

  await expect(openSocket()).rejects.toThrow('UDP port 8000 cannot be bound');
  expect(nativeModule.close).toHaveBeenCalledTimes(1);
});

it('resolves close when the native close fails', async () => {
  nativeModule.close.mockImplementation(respondWith('no client found'));
  const socket = await openSocket();

  await expect(socket.close()).resolves.toBeUndefined();
});
