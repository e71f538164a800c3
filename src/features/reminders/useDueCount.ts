import { useOwnerSetup } from '@/hooks/useApp';
import { useLiveRead } from '@/hooks/useLiveRead';
import { countDue } from '@/repositories/reminders/listing';

export function useDueCount(): number {
  const { today } = useOwnerSetup().scope;
  const options = { background: true, keepPrevious: true };
  return useLiveRead(countDue, [today], options).data ?? 0;
}
