import NetInfo from '@react-native-community/netinfo';

import type { Network } from './types';

export function createNetwork(): Network {
  // The reachability check would call a Google address on the owner's behalf.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return { isOnline: async () => (await NetInfo.refresh()).isConnected !== false };
}
