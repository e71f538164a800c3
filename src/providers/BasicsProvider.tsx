import { useMemo, type ReactElement, type ReactNode } from 'react';

import { dayAt, dayFormatter } from '@/core/days';
import { moneyFor } from '@/core/money';
import { isPremiumAt } from '@/core/premium';
import { useApp } from '@/hooks/useApp';
import { useClock } from '@/hooks/useClock';
import { useLiveRead } from '@/hooks/useLiveRead';
import { readCatalog } from '@/repositories/catalog';
import { readEntitlement } from '@/repositories/entitlement';
import { readSettings } from '@/repositories/settings';

import { BasicsContext } from './contexts';
import { GateFailure } from './GateFailure';
import { Themed } from './Themed';

export function BasicsProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { locale } = useApp();
  const { data, error, refetch } = useLiveRead(['basics'], async (sql) => ({
    settings: await readSettings(sql),
    entitlement: await readEntitlement(sql),
    catalog: await readCatalog(sql),
  }));
  const today = useClock(dayAt);
  const premium = useClock((now) => data !== undefined && isPremiumAt(data.entitlement, now));

  const basics = useMemo(() => {
    if (!data) return null;
    const { settings, entitlement, catalog } = data;
    return {
      settings,
      entitlement,
      premium,
      scope: { today, catalog, currency: settings.currency },
      money: moneyFor(settings.currency, locale),
      formatDay: dayFormatter(locale.tag),
    };
  }, [data, locale, premium, today]);

  if (!basics) return error ? <GateFailure error={error} retry={refetch} /> : null;
  return (
    <BasicsContext value={basics}>
      <Themed settings={basics.settings}>{children}</Themed>
    </BasicsContext>
  );
}
