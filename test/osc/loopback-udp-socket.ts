import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { isIPv4 } from 'node:net';

import type { UdpSocket, UdpSocketHandlers } from '@/services/udp-socket';

export const LOOPBACK_HOST = '127.0.0.1';

/** A real UDP socket that binds to loopback and drops sends to other hosts. */
export async function openLoopbackUdpSocket(
  port: number,
  handlers: UdpSocketHandlers,
): Promise<UdpSocket & { port: number }> {
  const socket = createSocket('udp4');
  const close = () => new Promise<void>(resolve => socket.close(resolve));

  try {
    await once(socket.bind(port, LOOPBACK_HOST), 'listening');
  } catch (error) {
    await close();
    throw error;
  }

  socket.on('error', handlers.onError);
  socket.on('message', (bytes, sender) =>
    handlers.onDatagram(bytes, sender.address),
  );

  return {
    port: socket.address().port,
    send(bytes, host, targetPort) {
      if (isIPv4(host) && host.startsWith('127.')) {
        socket.send(bytes, targetPort, host, () => {});
      }
    },
    close,
  };
}
