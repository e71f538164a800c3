import type { AppContext } from '@/actions/context';

export function reportsTools(_context: AppContext) {
  return {};
}
