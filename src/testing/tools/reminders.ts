import type { AppContext } from '@/actions/context';

export function remindersTools(_context: AppContext) {
  return {};
}
