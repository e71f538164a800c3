import type { Drive } from './types';

export function createDrive(): Drive {
  return {};
}
