import type { Sharing } from './types';

export function createSharing(): Sharing {
  return {};
}
