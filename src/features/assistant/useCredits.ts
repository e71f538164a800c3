import { useEffect, useEffectEvent } from 'react';

import { refreshCredits, renewalTime } from '@/actions/assistant/ask';
import { useApp, useOwnerSetup } from '@/hooks/useApp';
import { useClock } from '@/hooks/useClock';
import { useLiveRead } from '@/hooks/useLiveRead';
import { useOnForeground } from '@/hooks/useOnForeground';
import { readCredits } from '@/repositories/credits';

/** The mirrored balance, refreshed from the server. Null while this month's is unknown. */
export function useCredits(): { remaining: number; renewsOn: string } | null {
  const app = useApp();
  const { premium } = useOwnerSetup();
  const { data: balance } = useLiveRead(readCredits, []);
  const isPast = useClock((now) => Boolean(balance && Date.parse(balance.periodEnd) <= now));

  // Nobody asked for this call, so a failure only leaves the last balance showing.
  const refresh = (): void => void refreshCredits(app).catch(() => undefined);
  const onAllowanceChange = useEffectEvent(refresh);
  useEffect(() => onAllowanceChange(), [premium, isPast]);
  useOnForeground(refresh);

  if (!balance || isPast) return null;
  return { remaining: balance.remaining, renewsOn: renewalTime(app, balance) };
}
