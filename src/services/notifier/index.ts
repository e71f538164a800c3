import type { Notifier } from './types';

export function createNotifier(): Notifier {
  return {};
}
