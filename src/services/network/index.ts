import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { Connection, Network } from './types';

function connectionOf({ isConnected, details }: NetInfoState): Connection {
  if (isConnected === false) return 'none';
  return details?.isConnectionExpensive ? 'metered' : 'unmetered';
}

export function createNetwork(): Network {
  // The reachability check would call a Google address on the owner's behalf.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isOnline: async () => connectionOf(await NetInfo.refresh()) !== 'none',
    isMetered: async () => connectionOf(await NetInfo.refresh()) === 'metered',
    onChange(listener) {
      // NetInfo also reports at once, after each refresh, and as a signal's strength varies.
      let last: Connection | undefined;
      return NetInfo.addEventListener((state) => {
        const before = last;
        last = connectionOf(state);
        if (before && before !== last) listener(last);
      });
    },
  };
}
