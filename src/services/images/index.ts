import type { Images } from './types';

export function createImages(): Images {
  return {};
}
