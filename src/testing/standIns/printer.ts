import type { Printer } from '@/services/printer/types';

export function createPrinterStandIn(): Printer {
  return {};
}
