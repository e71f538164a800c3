import { useMemo, type ReactElement, type ReactNode } from 'react';

import { dayAt, dayFormatter } from '@/core/days';
import type { Catalog, Entitlement, Settings } from '@/core/model';
import { moneyFor } from '@/core/money';
import { isPremiumAt } from '@/core/premium';
import type { Reader } from '@/db/types';
import { useApp } from '@/hooks/useApp';
import { useClock } from '@/hooks/useClock';
import { useLiveRead } from '@/hooks/useLiveRead';
import { readCatalog } from '@/repositories/catalog';
import { readEntitlement } from '@/repositories/entitlement';
import { readSettings } from '@/repositories/settings';

import { OwnerSetupContext } from './contexts';
import { GateFailure } from './GateFailure';
import { Themed } from './Themed';

async function readStoredSetup(
  sql: Reader,
): Promise<{ settings: Settings; entitlement: Entitlement; catalog: Catalog }> {
  return {
    settings: await readSettings(sql),
    entitlement: await readEntitlement(sql),
    catalog: await readCatalog(sql),
  };
}

export function OwnerSetupProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { locale } = useApp();
  const { data, error, refetch } = useLiveRead(readStoredSetup, []);
  const today = useClock(dayAt);
  const premium = useClock((now) => data !== undefined && isPremiumAt(data.entitlement, now));

  // Apart from the rest, because every query reruns when its scope is a new one.
  const catalog = data?.catalog;
  const currency = data?.settings.currency;
  const scope = useMemo(
    () => (catalog && currency ? { today, catalog, currency } : null),
    [today, catalog, currency],
  );

  const setup = useMemo(() => {
    if (!data || !scope) return null;
    const { settings, entitlement } = data;
    return {
      settings,
      entitlement,
      premium,
      scope,
      money: moneyFor(settings.currency, locale),
      formatDay: dayFormatter(locale.tag),
    };
  }, [data, locale, premium, scope]);

  if (!setup) return error ? <GateFailure error={error} retry={refetch} /> : null;
  return (
    <OwnerSetupContext value={setup}>
      <Themed settings={setup.settings}>{children}</Themed>
    </OwnerSetupContext>
  );
}
