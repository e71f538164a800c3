import { useCallback, useSyncExternalStore } from 'react';

import type { NotificationStatus } from '@/actions/reminders/pass';
import { notificationStatus, onNotificationStatus } from '@/actions/reminders/syncing';
import { timeFormats, type TimeFormats } from '@/core/reminders/formats';
import { localTimeAt } from '@/core/reminders/localTime';
import type { LocalTime } from '@/core/reminders/model';
import { useApp } from '@/hooks/useApp';
import { useClock } from '@/hooks/useClock';

export const useLocalTime = (): LocalTime => useClock(localTimeAt);

export const useTimeFormats = (): TimeFormats => timeFormats(useApp().locale);

export function useNotificationStatus(): NotificationStatus | null {
  const app = useApp();
  const subscribe = useCallback((redraw: () => void) => onNotificationStatus(app, redraw), [app]);
  return useSyncExternalStore(subscribe, () => notificationStatus(app));
}
