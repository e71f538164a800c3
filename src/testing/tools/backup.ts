import type { AppContext } from '@/actions/context';

export function backupTools(_context: AppContext) {
  return {};
}
