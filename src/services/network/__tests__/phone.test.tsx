import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from '..';

test.each([
  ['cellular', { isConnectionExpensive: true }, true],
  ['wifi', { ipAddress: '172.20.10.2', subnet: '255.255.255.240' }, true],
  ['wifi', { ipAddress: '172.20.10.2', subnet: '255.255.0.0' }, false],
  ['wifi', { ipAddress: null, subnet: null }, false],
])('%s with %j is metered: %s', async (type, details, isMetered) => {
  jest.mocked(NetInfo.refresh).mockResolvedValue({ type, isConnected: true, details } as never);
  expect(await createNetwork().isMetered()).toBe(isMetered);
});
