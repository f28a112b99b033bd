import type { LocalNetwork } from '@/services/local-network';

export class FakeLocalNetwork implements LocalNetwork {
  ipAddress: string | null = '192.168.1.24';

  async getIpAddress(): Promise<string | null> {
    return this.ipAddress;
  }
}
