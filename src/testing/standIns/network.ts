import type { Connection, Network } from '@/services/network/types';

interface Controls {
  online: boolean;
  /** Also tells the listeners. */
  changeTo: (connection: Connection) => void;
}

export function createNetworkStandIn(): Network & Controls {
  const listeners = new Set<(connection: Connection) => void>();
  let metered = false;
  const network: Network & Controls = {
    online: true,
    isOnline: async () => network.online,
    isMetered: async () => metered,
    onChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    changeTo(connection) {
      network.online = connection !== 'none';
      metered = connection === 'metered';
      listeners.forEach((listener) => listener(connection));
    },
  };
  return network;
}
