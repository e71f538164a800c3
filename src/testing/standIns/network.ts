import type { Network } from '@/services/network/types';

export function createNetworkStandIn(): Network & { online: boolean } {
  const network = { online: true, isOnline: async (): Promise<boolean> => network.online };
  return network;
}
