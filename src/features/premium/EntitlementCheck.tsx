import { useEffect } from 'react';

import { checkEntitlement } from '@/actions/premium';
import { useApp } from '@/hooks/useApp';
import { useOnForeground } from '@/hooks/useOnForeground';
import { showError } from '@/ui/toast';

export function EntitlementCheck(): null {
  const app = useApp();
  useEffect(() => void checkEntitlement(app).catch(showError), [app]);
  useOnForeground(() => void checkEntitlement(app).catch(showError));
  return null;
}
