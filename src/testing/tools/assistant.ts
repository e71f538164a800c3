import type { AppContext } from '@/actions/context';

export function assistantTools(_context: AppContext) {
  return {};
}
