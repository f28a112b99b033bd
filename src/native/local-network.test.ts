import { getIpAddressAsync } from 'expo-network';

import { localNetwork } from './local-network';

jest.mock('expo-network', () => ({ getIpAddressAsync: jest.fn() }));

it.each([
  ['192.168.1.24', '192.168.1.24'],
  ['0.0.0.0', null],
])('reports the native address %s as %s', async (nativeAddress, expected) => {
  jest.mocked(getIpAddressAsync).mockResolvedValue(nativeAddress);

  expect(await localNetwork.getIpAddress()).toBe(expected);
});

it('reports no address when the native call fails', async () => {
  jest.mocked(getIpAddressAsync).mockRejectedValue(new Error('no Wi-Fi'));

  expect(await localNetwork.getIpAddress()).toBeNull();
});
