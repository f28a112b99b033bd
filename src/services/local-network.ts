export interface LocalNetwork {
  /** Resolves to this device's IPv4 address, or to null when it is unknown. */
  getIpAddress(): Promise<string | null>;
}
