import { once } from 'node:events';
import { WebSocketServer, type WebSocket } from 'ws';
import { z } from 'zod';

import {
  LOOPBACK_HOST,
  openLoopbackUdpSocket,
} from '../test/osc/loopback-udp-socket';
import {
  BOUND_MESSAGE,
  getRelayPort,
  type RelayDatagram,
} from './udp-relay-protocol';

export interface UdpRelay {
  close(): Promise<void>;
}

/** A WebSocket message costs Chromium more than the app spends on a cue. */
const BATCH_MS = 3;

const portSchema = z.int().min(0).max(65535);
const outgoingDatagramSchema = z.object({
  bytes: z.array(z.number()),
  host: z.string(),
  port: portSchema.positive(),
});

async function relayConnection(client: WebSocket, path: string): Promise<void> {
  const clientClosed = new Promise(resolve => client.on('close', resolve));
  const port = portSchema.parse(Number(path.slice(1)));
  const batch: RelayDatagram[] = [];
  const socket = await openLoopbackUdpSocket(port, {
    onDatagram(bytes, host) {
      if (batch.length === 0) {
        setTimeout(
          () => client.send(JSON.stringify(batch.splice(0))),
          BATCH_MS,
        );
      }
      batch.push({ bytes: [...bytes], host });
    },
    onError: () => client.close(),
  });

  client.on('message', data => {
    try {
      const datagram = outgoingDatagramSchema.parse(JSON.parse(String(data)));
      socket.send(new Uint8Array(datagram.bytes), datagram.host, datagram.port);
    } catch {
      client.close();
    }
  });
  client.send(BOUND_MESSAGE);

  await clientClosed;
  await socket.close();
}

/** Gives the preview on `previewPort`, and no other page, loopback UDP. */
export async function startUdpRelay(previewPort: number): Promise<UdpRelay> {
  const allowedOrigins = ['localhost', LOOPBACK_HOST].map(
    host => `http://${host}:${previewPort}`,
  );
  const server = new WebSocketServer({
    host: LOOPBACK_HOST,
    port: getRelayPort(previewPort),
    verifyClient: ({ origin }: { origin: string }) =>
      allowedOrigins.includes(origin),
  });
  server.on('connection', (client, request) => {
    client.on('error', () => client.terminate());
    relayConnection(client, request.url ?? '').catch(() => client.close());
  });
  await once(server, 'listening');

  return {
    close() {
      server.clients.forEach(client => client.terminate());
      return new Promise(resolve => server.close(() => resolve()));
    },
  };
}
