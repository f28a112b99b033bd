/**
 * One WebSocket stands for one UDP socket. The browser connects to `/<port>`;
 * the relay sends `BOUND_MESSAGE`, or closes the connection if the bind fails.
 * Each later message is JSON: one `RelayDatagram` from the browser, or an array
 * of them from the relay.
 */
export const BOUND_MESSAGE = 'bound';

export interface RelayDatagram {
  bytes: number[];
  /** The sender of a received datagram, or the target of one to send. */
  host: string;
  /** The target port of a datagram to send. */
  port?: number;
}

export function getRelayPort(previewPort: number): number {
  return previewPort + 1;
}
