import type { Sharing } from '@/services/sharing/types';

export function createSharingStandIn(): Sharing {
  return {};
}
