import { getIpAddressAsync } from 'expo-network';

import type { LocalNetwork } from '@/services/local-network';

const UNSPECIFIED_ADDRESS = '0.0.0.0';

/** expo-network reads Wi-Fi on Android, and Wi-Fi or Ethernet on iOS. */
export const localNetwork: LocalNetwork = {
  async getIpAddress() {
    const address = await getIpAddressAsync().catch(() => UNSPECIFIED_ADDRESS);
    return address === UNSPECIFIED_ADDRESS ? null : address;
  },
};
