import { useEffect } from 'react';

import type { AppContext } from '@/actions/context';
import { applyResponse } from '@/actions/reminders/progress';
import { keepNotificationsInSync, syncNotifications } from '@/actions/reminders/syncing';
import { noteSeen } from '@/actions/reminders/unseen';
import { MINUTE } from '@/core/reminders/localTime';
import type { NoticeResponse } from '@/core/reminders/notice';
import { offsetAt } from '@/core/zone';
import { useApp, useOwnerSetup } from '@/hooks/useApp';
import { useClock } from '@/hooks/useClock';
import { useOnForeground } from '@/hooks/useOnForeground';
import { reminderCopy } from '@/i18n/reminders';
import { closeLayers } from '@/ui/layers/stack';
import { showError, showToast } from '@/ui/toast';

import { openItem } from '../items/links';
import { announceChange } from './announce';
import { useNotificationStatus } from './hooks';
import { openReminder, openReminderTab } from './links';

async function respond(app: AppContext, response: NoticeResponse): Promise<void> {
  const { reminder, change } = await applyResponse(app, response);
  if (response.action === 'open' && !(await closeLayers())) return;
  if (change) {
    announceChange(app, response.action === 'done' ? 'done' : 'snoozed', change);
  } else if (response.action !== 'open') {
    showToast(reminder ? reminderCopy.stale : reminderCopy.gone);
  } else if (!reminder) {
    openReminderTab();
    if (response.notice.subject) showToast(reminderCopy.gone);
  } else if (reminder.source !== 'custom' && reminder.itemId) {
    openItem(reminder.itemId);
  } else {
    openReminder(reminder.id);
  }
}

/** Keeps notifications armed while the app is open, and takes the responses to them. */
export function ReminderRuntime(): null {
  const app = useApp();
  const { premium, scope } = useOwnerSetup();
  const hasFailed = useNotificationStatus()?.failed;
  const zoneOffset = useClock(offsetAt);
  const retryMinute = useClock((now) => (hasFailed ? Math.floor(now / MINUTE) : 0));

  useEffect(() => keepNotificationsInSync(app), [app]);
  useEffect(
    () => void syncNotifications(app),
    [app, premium, scope.today, zoneOffset, retryMinute],
  );
  useOnForeground(() => void syncNotifications(app));
  useEffect(
    () =>
      app.notifier.listen({
        onResponse: (response) => void respond(app, response).catch(showError),
        onSeen: (notice) => void noteSeen(app, notice).catch(showError),
        onChange: () => void syncNotifications(app),
      }),
    [app],
  );
  return null;
}
