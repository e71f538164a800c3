import type { AppContext } from '@/actions/context';

export function searchTools(_context: AppContext) {
  return {};
}
