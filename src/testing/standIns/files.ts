import type { FileStore } from '@/services/files/types';

export function createFileStoreStandIn(): FileStore {
  return {};
}
