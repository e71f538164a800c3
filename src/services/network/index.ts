import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { Connection, Network } from './types';

/** On iOS, NetInfo calls only mobile data expensive. An iPhone's hotspot is 172.20.10.0/28. */
const isPersonalHotspot = ({ type, details }: NetInfoState): boolean =>
  type === 'wifi' &&
  details.subnet === '255.255.255.240' &&
  details.ipAddress?.startsWith('172.20.10.') === true;

function connectionOf(state: NetInfoState): Connection {
  if (state.isConnected === false) return 'none';
  return state.details?.isConnectionExpensive || isPersonalHotspot(state) ? 'metered' : 'unmetered';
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
