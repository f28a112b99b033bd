import { Buffer } from 'node:buffer';

import { LOOPBACK_HOST, openLoopbackUdpSocket } from './loopback-udp-socket';

/** An OSC controller on loopback: it sends packets and records the replies. */
export interface UdpController {
  port: number;
  receivedPackets: Buffer[];
  send(packet: Uint8Array, port: number): void;
  close(): Promise<void>;
}

export async function openUdpController(): Promise<UdpController> {
  const receivedPackets: Buffer[] = [];
  const socket = await openLoopbackUdpSocket(0, {
    onDatagram: bytes => receivedPackets.push(Buffer.from(bytes)),
    onError() {
      throw new Error('controller socket failed');
    },
  });
  return {
    port: socket.port,
    receivedPackets,
    send: (packet, port) => socket.send(packet, LOOPBACK_HOST, port),
    close: socket.close,
  };
}

export async function findFreeUdpPort(): Promise<number> {
  const controller = await openUdpController();
  await controller.close();
  return controller.port;
}
