import type { Images } from '@/services/images/types';

export function createImagesStandIn(): Images {
  return {};
}
