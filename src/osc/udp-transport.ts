import type { OscTransport } from '@/services/osc-transport';
import type { OpenUdpSocket, UdpSocket } from '@/services/udp-socket';

import { decodePacket, encodeMessage } from './codec';

const ANY_FREE_PORT = 0;

/**
 * Sends from a second socket. On iOS a failed send, such as one to a host that
 * left the network, closes its socket without an event: the next send reopens
 * it, but it would never receive again.
 */
export function createUdpOscTransport(openSocket: OpenUdpSocket): OscTransport {
  let receiveSocket: UdpSocket | null = null;
  let sendSocket: UdpSocket | null = null;

  async function close(): Promise<void> {
    const sockets = [receiveSocket, sendSocket];
    receiveSocket = null;
    sendSocket = null;
    await Promise.all(sockets.map(socket => socket?.close()));
  }

  return {
    async listen(port, onMessage, onError) {
      sendSocket = await openSocket(ANY_FREE_PORT, {
        onDatagram() {},
        onError() {},
      });
      try {
        receiveSocket = await openSocket(port, {
          onDatagram(bytes, senderHost) {
            for (const message of decodePacket(bytes)) {
              onMessage(message, senderHost);
            }
          },
          onError,
        });
      } catch (error) {
        await close();
        throw error;
      }
    },
    send(host, port, address, args) {
      sendSocket?.send(encodeMessage(address, args), host, port);
    },
    close,
  };
}
