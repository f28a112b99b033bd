import type { UdpSocket, UdpSocketHandlers } from '@/services/udp-socket';

import {
  BOUND_MESSAGE,
  getRelayPort,
  type RelayDatagram,
} from './udp-relay-protocol';

/** A browser has no UDP, so the relay binds the socket on its behalf. */
export async function openRelayUdpSocket(
  port: number,
  handlers: UdpSocketHandlers,
): Promise<UdpSocket> {
  const relayPort = getRelayPort(Number(location.port));
  const relay = new WebSocket(`ws://127.0.0.1:${relayPort}/${port}`);
  const relayClosed = new Promise<void>(resolve =>
    relay.addEventListener('close', () => resolve()),
  );

  await new Promise<void>((resolve, reject) => {
    relay.onclose = () => reject(new Error(`UDP port ${port} cannot be bound`));
    relay.onmessage = ({ data }: MessageEvent<string>) => {
      if (data === BOUND_MESSAGE) {
        relay.onclose = handlers.onError;
        resolve();
      } else {
        const batch: RelayDatagram[] = JSON.parse(data);
        for (const { bytes, host } of batch) {
          handlers.onDatagram(new Uint8Array(bytes), host);
        }
      }
    };
  });

  return {
    send(bytes, host, targetPort) {
      const datagram: RelayDatagram = {
        bytes: [...bytes],
        host,
        port: targetPort,
      };
      relay.send(JSON.stringify(datagram));
    },
    close() {
      relay.onclose = null;
      relay.close();
      return relayClosed;
    },
  };
}
