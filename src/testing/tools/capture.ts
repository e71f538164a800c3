import type { AppContext } from '@/actions/context';

export function captureTools(_context: AppContext) {
  return {};
}
