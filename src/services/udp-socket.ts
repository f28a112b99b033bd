export interface UdpSocketHandlers {
  onDatagram(bytes: Uint8Array, senderHost: string): void;
  /** The bound socket failed and may receive nothing more. */
  onError(): void;
}

export interface UdpSocket {
  /** Drops the datagram when the send fails. */
  send(bytes: Uint8Array, host: string, port: number): void;
  /** Resolves when the port can be bound again. Never rejects. */
  close(): Promise<void>;
}

/** Binds a new socket; port 0 takes any free port. Rejects if the bind fails. */
export type OpenUdpSocket = (
  port: number,
  handlers: UdpSocketHandlers,
) => Promise<UdpSocket>;
