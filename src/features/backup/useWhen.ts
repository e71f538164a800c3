import type { Instant } from '@/core/model';
import { timeFormats } from '@/core/reminders/formats';
import { localTimeAt } from '@/core/reminders/localTime';
import { useApp } from '@/hooks/useApp';

/** Shows a moment as a day and a time on this device's clock. */
export function useWhen(): (instant: Instant) => string {
  const { dayAndClock } = timeFormats(useApp().locale);
  return (instant) => dayAndClock(localTimeAt(Date.parse(instant)));
}
