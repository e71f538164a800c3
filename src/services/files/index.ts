import { randomUUID } from 'expo-crypto';

import { disk } from './disk';
import { storeOn } from './store';
import type { FileStore } from './types';

// One for the process: a background task and the screens must see each other's holds.
const store = storeOn(disk, randomUUID);

export function createFileStore(): FileStore {
  return store;
}
