import { LIMITS } from '@/core/limits';
import { useOwnerSetup } from '@/hooks/useApp';
import { useLiveRead } from '@/hooks/useLiveRead';
import { countItems } from '@/repositories/totals';

/** `count` is given for free users only. The saving transaction enforces the limit; this warns. */
export function useItemAllowance(): { count: number | undefined; isFull: boolean } {
  const { premium } = useOwnerSetup();
  const { data } = useLiveRead(countItems, [], { enabled: !premium });
  const count = premium ? undefined : data;
  return { count, isFull: (count ?? 0) >= LIMITS.freeItems };
}
