import type { Drive } from '@/services/drive/types';

export function createDriveStandIn(): Drive {
  return {};
}
