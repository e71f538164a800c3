import type { FileStore } from './types';

export function createFileStore(): FileStore {
  return {};
}
