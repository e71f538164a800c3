import type { AxiosRequestConfig, AxiosResponse } from 'axios';

import { readReply } from './reply';
import type { ProductLookup } from './types';

export const OPEN_FOOD_FACTS_URL = 'https://world.openfoodfacts.org';
const LARGEST_PICTURE_BYTES = 5 * 1024 * 1024;
const BUSY_STATUSES = [429, 503];

interface Options {
  baseUrl: string;
  /** Null in a browser, where any added header makes an unknown code fail its preflight. */
  userAgent: string | null;
  timeoutMs?: number;
}

export function createOpenFoodFacts({
  baseUrl,
  userAgent,
  timeoutMs = 8000,
}: Options): ProductLookup {
  const headers = userAgent ? { 'User-Agent': userAgent } : {};
  const get = <T>(url: string, request: AxiosRequestConfig): Promise<AxiosResponse<T> | null> =>
    import('axios')
      .then(({ default: axios }) =>
        axios.get<T>(url, { baseURL: baseUrl, timeout: timeoutMs, headers, ...request }),
      )
      .catch(() => null);
  return {
    isStandIn: false,

    async find(code, signal) {
      const reply = await get<unknown>(`/api/v2/product/${code}.json`, {
        // `all` also finds cosmetics, pet food and other goods, through a redirect.
        params: { fields: 'product_name,brands,image_url', product_type: 'all' },
        validateStatus: null,
        signal,
      });
      if (!reply) return { outcome: 'noAnswer' };
      if (reply.status === 404) return { outcome: 'unknown' };
      return BUSY_STATUSES.includes(reply.status) ? { outcome: 'busy' } : readReply(reply.data);
    },

    async image(url, signal) {
      if (!url.startsWith('https://') && !url.startsWith(`${baseUrl}/`)) return null;
      const reply = await get<ArrayBuffer>(url, { responseType: 'arraybuffer', signal });
      return reply && reply.data.byteLength <= LARGEST_PICTURE_BYTES
        ? new Uint8Array(reply.data)
        : null;
    },
  };
}
