import { createContext } from 'react';

import type { AppContext } from '@/actions/context';
import type { Day, Entitlement, Settings } from '@/core/model';
import type { Money } from '@/core/money';
import type { QueryScope } from '@/repositories/query/scope';

/** What nearly every screen needs, read once and kept live. */
export interface OwnerSetup {
  settings: Settings;
  entitlement: Entitlement;
  premium: boolean;
  scope: QueryScope;
  money: Money;
  formatDay: (day: Day) => string;
}

export const OpenAppContext = createContext<AppContext | null>(null);
export const OwnerSetupContext = createContext<OwnerSetup | null>(null);
