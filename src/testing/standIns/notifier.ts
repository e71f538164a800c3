import type { Notifier } from '@/services/notifier/types';

export function createNotifierStandIn(): Notifier {
  return {};
}
