import UdpSockets from 'react-native-udp';

import type { UdpSocket, UdpSocketHandlers } from '@/services/udp-socket';

export async function openUdpSocket(
  port: number,
  handlers: UdpSocketHandlers,
): Promise<UdpSocket> {
  // `reusePort` is omitted because the iOS module reads `false` as true.
  const socket = UdpSockets.createSocket({ type: 'udp4' });

  function close(): Promise<void> {
    return new Promise(resolve => {
      // A failed close emits `error` and never calls its callback.
      socket.removeAllListeners().on('error', () => resolve());
      socket.close(resolve);
    });
  }

  try {
    await new Promise((resolve, reject) => {
      socket.once('listening', resolve).once('error', reject).bind(port);
    });
  } catch (cause) {
    // The native client exists from createSocket on, also when it is unbound.
    await close();
    throw new Error(`UDP port ${port} cannot be bound`, { cause });
  }

  socket.on('error', handlers.onError);
  socket.on('message', (bytes: Uint8Array, sender: { address: string }) =>
    handlers.onDatagram(bytes, sender.address),
  );

  return {
    send(bytes, host, targetPort) {
      // With a callback, a failed send does not emit `error`.
      socket.send(bytes, undefined, undefined, targetPort, host, () => {});
    },
    close,
  };
}
