import { decodePacket } from '@/osc/codec';
import type {
  OscArgument,
  OscMessageListener,
  OscTransport,
} from '@/services/osc-transport';

import { packMessage } from '../osc/packets';

export const CONTROLLER_HOST = '192.168.1.10';

interface SentMessage {
  host: string;
  port: number;
  address: string;
  args: OscArgument[];
}

interface Binding {
  port: number;
  onMessage: OscMessageListener;
  onError: () => void;
}

function getTypeTag(value: OscArgument): string {
  if (typeof value === 'string') {
    return 's';
  }
  return Number.isInteger(value) ? 'i' : 'f';
}

/** Feeds scripted messages and records sent ones. It opens no socket. */
export class FakeOscTransport implements OscTransport {
  readonly takenPorts = new Set<number>();
  readonly sentMessages: SentMessage[] = [];
  private readonly bindings: Binding[] = [];

  /** More than one port means that a socket leaked. */
  get boundPorts(): number[] {
    return this.bindings.map(binding => binding.port);
  }

  async listen(
    port: number,
    onMessage: OscMessageListener,
    onError: () => void,
  ): Promise<void> {
    // A real socket binds and closes asynchronously.
    await Promise.resolve();
    if (this.takenPorts.has(port) || this.boundPorts.includes(port)) {
      throw new Error(`UDP port ${port} cannot be bound`);
    }
    this.bindings.push({ port, onMessage, onError });
  }

  send(host: string, port: number, address: string, args: OscArgument[]): void {
    if (this.bindings.length > 0) {
      this.sentMessages.push({ host, port, address, args });
    }
  }

  async close(): Promise<void> {
    await Promise.resolve();
    this.bindings.pop();
  }

  receiveMessage(address: string, ...args: OscArgument[]): void {
    this.receivePacket(
      packMessage(address, args.map(getTypeTag).join(''), ...args),
    );
  }

  receivePacket(packet: Uint8Array, senderHost = CONTROLLER_HOST): void {
    for (const { onMessage } of this.bindings) {
      decodePacket(packet).forEach(message => onMessage(message, senderHost));
    }
  }

  failSocket(): void {
    this.bindings.forEach(binding => binding.onError());
  }
}
