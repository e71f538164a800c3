import { use } from 'react';

import type { AppContext } from '@/actions/context';
import { OwnerSetupContext, OpenAppContext, type OwnerSetup } from '@/providers/contexts';

function provided<T>(value: T | null): T {
  if (value === null) throw new Error('This screen is outside the readiness gate.');
  return value;
}

/** What actions take as their first argument. */
export const useApp = (): AppContext => provided(use(OpenAppContext));

/** Settings, Premium, formats, and in `scope` today and the categories, locations and properties. */
export const useOwnerSetup = (): OwnerSetup => provided(use(OwnerSetupContext));
