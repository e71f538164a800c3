import { randomUUID } from 'expo-crypto';

import { createLocalBilling } from './localBilling';
import type { Billing } from './types';

export function createBilling(): Billing {
  return createLocalBilling(randomUUID);
}
