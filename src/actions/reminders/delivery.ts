import { Refusal } from '@/core/refusal';
import { localTimeAt } from '@/core/reminders/localTime';
import { TEST_ID } from '@/core/reminders/notice';
import { deliveryCopy, noticeCopy } from '@/i18n/remindersDelivery';
import type { SystemPage } from '@/services/notifier/types';

import type { AppContext } from '../context';
import { syncNotifications } from './syncing';

export async function allowNotifications(context: AppContext): Promise<void> {
  await context.notifier.askPermission();
  await syncNotifications(context, { rearm: true });
}

/** Android makes no alarm exact when that is allowed, so all are armed again on the way back. */
export async function openSystemPage(context: AppContext, page: SystemPage): Promise<void> {
  await context.notifier.systemPages[page]?.();
  await syncNotifications(context, { rearm: true });
}

export async function sendTestNotification(context: AppContext): Promise<void> {
  const { access } = await syncNotifications(context);
  if (access !== 'granted') throw new Refusal(deliveryCopy.off[access]);
  const at = context.clock.now();
  const moment = localTimeAt(at);
  await context.notifier.schedule({ id: TEST_ID, at, moment, ...noticeCopy.test, subject: null });
}
