export type OscArgument = number | string;

export interface OscMessage {
  /** Empty when the packet has no readable address. */
  address: string;
  /** `T` and `I` arrive as 1 and `F` as 0. `N` is omitted. */
  args: OscArgument[];
  /** One OSC type tag for each element of `args`, without the comma. */
  typeTags: string;
  /** Set when the packet could not be decoded; `args` is then empty. */
  decodeError?: 'malformed' | 'unsupportedType';
}

export type OscMessageListener = (
  message: OscMessage,
  senderHost: string,
) => void;

/** Callers await `listen` and `close` before they call either again. */
export interface OscTransport {
  /** Rejects when `port` cannot be bound. `onError` reports later failures. */
  listen(
    port: number,
    onMessage: OscMessageListener,
    onError: () => void,
  ): Promise<void>;
  /** Drops the message when the send fails or nothing is listening. */
  send(host: string, port: number, address: string, args: OscArgument[]): void;
  close(): Promise<void>;
}
